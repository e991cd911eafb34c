import { FailureMessage } from '../../components/common/FailureMessage';
import { StateMessage } from '../../components/common/StateMessage';
import { DetailPage } from '../../components/layout/DetailPage';
import { PageFooter } from '../../components/layout/PageFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ReconnectNotice } from '../../components/status/ReconnectNotice';
import { PlanReview } from '../../components/transfer/PlanReview';
import { ResultActions } from '../../components/transfer/ResultActions';
import { ReviewActions } from '../../components/transfer/ReviewActions';
import { TransferProgress } from '../../components/transfer/TransferProgress';
import { TransferResult } from '../../components/transfer/TransferResult';
import { TransferEndpoints } from '../../components/transfer/TransferEndpoints';
import { useTransfer } from '../../hooks/useTransfer';
import { getDeviceName } from '../../utils/formatDevice';

/** Returns the `content`, and the optional `subtitle` and `actions`, of the phase. */
function renderPhase(transfer) {
  const { phase, log, review } = transfer;
  if (phase === 'finished') {
    return {
      content: <TransferResult log={log} onRestore={transfer.reviewRestore} />,
      actions: <ResultActions transfer={transfer} />,
    };
  }
  if (phase === 'running') {
    return { content: <TransferProgress log={log} /> };
  }
  if (!transfer.isConnected) {
    return { content: <ReconnectNotice /> };
  }
  if (phase === 'error') {
    return {
      content: (
        <FailureMessage error={transfer.error} onRetry={transfer.reviewAgain} />
      ),
    };
  }
  if (phase === 'review') {
    return {
      subtitle: review.plan.opensWrite && 'Review before sending',
      content: <PlanReview review={review} />,
      actions: <ReviewActions transfer={transfer} />,
    };
  }
  return { content: <StateMessage body="Reading the device’s settings" /> };
}

export function TransferScreen() {
  const transfer = useTransfer();
  const { subtitle, content, actions } = renderPhase(transfer);
  return (
    <DetailPage
      title="Transfer"
      subtitle={subtitle}
      footer={actions && <PageFooter>{actions}</PageFooter>}
    >
      <ScrollContent key={transfer.phase}>
        {transfer.phase !== 'finished' && (
          <TransferEndpoints
            profile={transfer.profile}
            deviceName={getDeviceName(transfer.device)}
          />
        )}
        {content}
      </ScrollContent>
    </DetailPage>
  );
}
