import { isRestorable } from '../../domain/transfer/transferLog';
import { useProfile } from '../../hooks/useProfiles';
import { useLogSourceName } from '../../hooks/useTransferLogs';
import { listIdentityFields } from '../../utils/formatDevice';
import { getRestoreLabel } from '../../utils/formatText';
import { SectionHeading } from '../common/SectionHeading';
import { ValueTable } from '../common/ValueTable';
import { CounterTable } from '../diagnostics/CounterTable';
import { StoredReading } from '../status/StoredReading';
import { TransferOutcome } from '../transfer/TransferOutcome';
import { LogTransferButton } from './LogTransferButton';
import { LogValues } from './LogValues';

export function LogDetail({ log }) {
  const { device, deviceId, profileId, counters, statusAfter } = log;
  const sourceName = useLogSourceName(log);
  const profile = useProfile(profileId);
  const { isRestore } = log.targetSettings;
  const canResend =
    log.state === 'failed' && (isRestore || profile !== undefined);
  const resendRequest = isRestore
    ? { restoreLogId: log.id, isResend: true }
    : { profileId };
  return (
    <>
      <TransferOutcome log={log} summary={`${sourceName}\n${device.name}`} />
      {canResend && (
        <LogTransferButton
          log={log}
          request={resendRequest}
          icon="refresh"
          label="Review and re-send"
        />
      )}
      {isRestorable(log) && (
        <LogTransferButton
          log={log}
          request={{ restoreLogId: log.id }}
          icon="backup-restore"
          label={getRestoreLabel(log)}
        />
      )}
      <LogValues log={log} />
      {counters && <CounterTable counters={counters} detail="Before saving" />}
      {statusAfter && (
        <>
          <SectionHeading title="Readings after the transfer" />
          <StoredReading status={statusAfter} />
        </>
      )}
      <SectionHeading title="Device" />
      <ValueTable rows={listIdentityFields({ ...device, id: deviceId })} />
    </>
  );
}
