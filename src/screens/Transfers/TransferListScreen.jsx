import { useState } from 'react';
import { StateMessage } from '../../components/common/StateMessage';
import { FloatingAction } from '../../components/layout/FloatingAction';
import { Page } from '../../components/layout/Page';
import { PagedCardList } from '../../components/layout/PagedCardList';
import { TabHeader } from '../../components/layout/TabHeader';
import { LogCard } from '../../components/transferLog/LogCard';
import { useLogSummariesInfiniteQuery } from '../../store/queries/transferLogQueries';
import { toggleItem } from '../../utils/toggleItem';

export function TransferListScreen({ navigation }) {
  const query = useLogSummariesInfiniteQuery();
  // Null unless the user is choosing logs for one record.
  const [selectedIds, setSelectedIds] = useState(null);
  const hasLogs = query.data?.pages[0].length > 0;

  function handleLogPress({ id }) {
    if (selectedIds) {
      setSelectedIds(toggleItem(selectedIds, id));
    } else {
      navigation.navigate('TransferDetail', { logId: id });
    }
  }

  function openRecord() {
    navigation.navigate('Record', { logIds: selectedIds });
    setSelectedIds(null);
  }

  const header = selectedIds ? (
    <TabHeader
      title="Transfers"
      subtitle="Choose the logs for one record"
      action={{ label: 'Cancel', onPress: () => setSelectedIds(null) }}
    />
  ) : (
    <TabHeader
      title="Transfers"
      subtitle="Every attempt, with its values"
      action={
        hasLogs && {
          label: 'Select',
          icon: 'checkbox-multiple-marked-outline',
          onPress: () => setSelectedIds([]),
        }
      }
    />
  );

  return (
    <Page
      isBranded
      floatingAction={
        selectedIds?.length > 0 && (
          <FloatingAction
            icon="file-document-outline"
            label={`Share record (${selectedIds.length})`}
            onPress={openRecord}
          />
        )
      }
    >
      <PagedCardList
        query={query}
        header={header}
        renderCard={log => (
          <LogCard
            log={log}
            isChecked={selectedIds?.includes(log.id)}
            onPress={() => handleLogPress(log)}
          />
        )}
        emptyState={
          <StateMessage
            icon="history"
            title="No transfers yet"
            body="Connect to a battery, open a profile and tap Transfer."
          />
        }
      />
    </Page>
  );
}
