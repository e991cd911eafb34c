import { isRestorable } from '../../domain/transfer/transferLog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getRestoreLabel } from '../../utils/formatText';
import { ActionButton } from '../common/ActionButton';
import { TransferOutcome } from './TransferOutcome';

function summarizeResult({
  state,
  device,
  profileName,
  mayBePartial,
  targetSettings,
}) {
  if (state !== 'success') {
    return mayBePartial
      ? `${device.name} is not verified`
      : `Nothing was written to ${device.name}`;
  }
  if (targetSettings.isRestore) {
    return `${device.name} has its previous settings again`;
  }
  const exception =
    targetSettings.omittedKeys.length > 0
      ? ', apart from what you left out'
      : '';
  return `${device.name} now matches\n${profileName}${exception}`;
}

export function TransferResult({ log, onRestore }) {
  const summary = summarizeResult(log);
  useAnnouncement(summary);
  return (
    <>
      <TransferOutcome log={log} summary={summary} />
      {log.state === 'success' && isRestorable(log) && (
        <ActionButton
          variant="text"
          icon="backup-restore"
          label={getRestoreLabel(log)}
          onPress={onRestore}
        />
      )}
    </>
  );
}
