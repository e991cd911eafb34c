import { Page } from '../../components/layout/Page';
import { PagedCardList } from '../../components/layout/PagedCardList';
import { TabHeader } from '../../components/layout/TabHeader';
import { NoSnapshots } from '../../components/snapshots/NoSnapshots';
import { SnapshotGroup } from '../../components/snapshots/SnapshotGroup';
import { useSnapshotGroupsInfiniteQuery } from '../../store/queries/snapshotQueries';

export function SnapshotListScreen() {
  const query = useSnapshotGroupsInfiniteQuery();
  return (
    <Page isBranded>
      <PagedCardList
        query={query}
        header={
          <TabHeader title="Snapshots" subtitle="Saved readings, by device" />
        }
        renderCard={group => <SnapshotGroup group={group} />}
        emptyState={<NoSnapshots />}
      />
    </Page>
  );
}
