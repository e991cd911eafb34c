import { PendingQuery } from '../../components/common/PendingQuery';
import { DetailPage } from '../../components/layout/DetailPage';
import { RecordForm } from '../../components/transferLog/RecordForm';
import { useRecordLogs } from '../../hooks/useRecord';

const TITLE = 'Commissioning record';

export function RecordScreen({ route }) {
  const { query, logs, storedDetails } = useRecordLogs(route.params.logIds);
  return logs ? (
    <RecordForm title={TITLE} logs={logs} storedDetails={storedDetails} />
  ) : (
    <DetailPage title={TITLE}>
      <PendingQuery query={query} />
    </DetailPage>
  );
}
