import { isRestorable } from '../../domain/transfer/transferLog';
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
  return (
    <>
      <TransferOutcome log={log} summary={summarizeResult(log)} />
      {log.state === 'success' && isRestorable(log) && (
        <ActionButton
          variant="text"
          icon="backup-restore"
          label="Restore previous settings"
          onPress={onRestore}
        />
      )}
    </>
  );
}
