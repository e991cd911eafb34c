import { getTransferProgress } from '../../domain/transfer/transferSteps';
import { Footnote } from '../common/Footnote';
import { ProgressTrack } from '../common/ProgressTrack';
import { SectionHeading } from '../common/SectionHeading';
import { TransferSteps } from './TransferSteps';

const TITLES_BY_STATE = {
  pending: 'Preparing',
  sending: 'Sending',
  verifying: 'Verifying',
  success: 'Verified',
};

export function TransferProgress({ log }) {
  return (
    <>
      <SectionHeading title={TITLES_BY_STATE[log?.state ?? 'pending']} />
      <ProgressTrack
        label="Transfer progress"
        progress={getTransferProgress(log)}
      />
      <TransferSteps log={log} />
      <Footnote
        icon="cellphone-wireless"
        text="Keep the app open and stay close to the battery."
      />
    </>
  );
}
