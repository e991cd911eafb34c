import { ActionButton } from '../../components/common/ActionButton';
import { PendingQuery } from '../../components/common/PendingQuery';
import { DetailPage } from '../../components/layout/DetailPage';
import { PageFooter } from '../../components/layout/PageFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LogDetail } from '../../components/transferLog/LogDetail';
import { useTransferLogsQuery } from '../../store/queries/transferLogQueries';
import { formatDayAndTime } from '../../utils/formatDate';

export function TransferDetailScreen({ navigation, route }) {
  const logIds = [route.params.logId];
  const query = useTransferLogsQuery(logIds);
  const log = query.data?.[0];

  const footer = log && (
    <PageFooter>
      <ActionButton
        icon="file-document-outline"
        label="Share commissioning record"
        onPress={() => navigation.navigate('Record', { logIds })}
      />
    </PageFooter>
  );

  return (
    <DetailPage
      title="Transfer log"
      subtitle={log && formatDayAndTime(log.startedAt)}
      footer={footer}
    >
      <ScrollContent>
        {log ? <LogDetail log={log} /> : <PendingQuery query={query} />}
      </ScrollContent>
    </DetailPage>
  );
}
