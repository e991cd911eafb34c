import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/formatValue';
import { useDeviceName } from '../../hooks/useDevices';
import { ActionButton } from '../common/ActionButton';
import { SectionHeading } from '../common/SectionHeading';
import { SnapshotCard } from './SnapshotCard';

/** The latest snapshots of one device. */
export function SnapshotGroup({ group }) {
  const navigation = useNavigation();
  const { id: deviceId, snapshotCount, latestSnapshots } = group;
  const deviceName = useDeviceName(deviceId);
  return (
    <>
      <SectionHeading
        title={deviceName}
        detail={formatCount(snapshotCount, 'snapshot')}
      />
      {latestSnapshots.map(snapshot => (
        <SnapshotCard key={snapshot.id} snapshot={snapshot} />
      ))}
      {snapshotCount > latestSnapshots.length && (
        <ActionButton
          variant="text"
          label={`Show all ${snapshotCount}`}
          onPress={() => navigation.navigate('DeviceSnapshots', { deviceId })}
        />
      )}
    </>
  );
}
