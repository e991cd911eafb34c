import { useNavigation } from '@react-navigation/native';
import { getAlarm } from '../../domain/alarms';
import { formatNumber } from '../../domain/formatValue';
import { formatDayAndTime } from '../../utils/formatDate';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';

export function SnapshotCard({ snapshot }) {
  const navigation = useNavigation();
  const { id, takenAt, socPct, packVoltageV, currentA, alarms, note } =
    snapshot;
  const fault = alarms
    .map(getAlarm)
    .find(({ severity }) => severity === 'fault');
  const lines = [
    `${formatNumber(socPct)} % · ${formatNumber(packVoltageV, 1)} V · ${formatNumber(currentA, 1)} A`,
    fault?.label,
    note,
  ];
  return (
    <ListCard
      leading={
        fault ? (
          <IconTile icon="battery-alert-variant-outline" tone="error" />
        ) : (
          <IconTile icon="camera-outline" />
        )
      }
      title={formatDayAndTime(takenAt)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('SnapshotDetail', { snapshotId: id })}
    />
  );
}
