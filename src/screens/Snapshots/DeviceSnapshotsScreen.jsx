import { DetailPage } from '../../components/layout/DetailPage';
import { PagedCardList } from '../../components/layout/PagedCardList';
import { NoSnapshots } from '../../components/snapshots/NoSnapshots';
import { SnapshotCard } from '../../components/snapshots/SnapshotCard';
import { useDeviceName } from '../../hooks/useDevices';
import { useDeviceSnapshotsInfiniteQuery } from '../../store/queries/snapshotQueries';

export function DeviceSnapshotsScreen({ route }) {
  const { deviceId } = route.params;
  const query = useDeviceSnapshotsInfiniteQuery(deviceId);
  const deviceName = useDeviceName(deviceId);
  return (
    <DetailPage title="Snapshots" subtitle={deviceName}>
      <PagedCardList
        query={query}
        renderCard={snapshot => <SnapshotCard snapshot={snapshot} />}
        emptyState={<NoSnapshots />}
      />
    </DetailPage>
  );
}
