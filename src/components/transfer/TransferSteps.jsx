import { ActivityIndicator } from 'react-native-paper';
import { ErrorCode } from '../../domain/errors';
import { getStepStates } from '../../domain/transfer/transferSteps';
import { formatTime } from '../../utils/formatDate';
import { Caption } from '../common/Caption';
import { RowPanel } from '../common/RowPanel';
import { ThemedIcon } from '../common/ThemedIcon';
import { ValueRow } from '../common/ValueRow';

const ICONS_BY_STATE = {
  waiting: <ThemedIcon icon="circle-outline" color="secondaryText" />,
  active: <ActivityIndicator size={22} />,
  done: <ThemedIcon icon="check-circle" color="success" />,
  failed: <ThemedIcon icon="close-circle" color="error" />,
};

function describeSentCount({ sentCount, changedParams, error }) {
  if (changedParams.length === 0) {
    return 'none needed';
  }
  // The count is stored per state, so a terminated app leaves a lower bound.
  const isUnknown =
    error === ErrorCode.APP_TERMINATED && sentCount < changedParams.length;
  return isUnknown ? 'unknown' : `${sentCount} of ${changedParams.length}`;
}

export function TransferSteps({ log }) {
  const states = getStepStates(log);
  const steps = [
    [
      'Previous settings saved',
      states.backup,
      log && formatTime(log.startedAt),
    ],
    ['Changes sent', states.send, log && describeSentCount(log)],
    [
      'Read back and verified',
      states.verify,
      { success: 'all match', failed: 'not verified' }[log?.state],
    ],
  ];
  return (
    <RowPanel>
      {steps.map(([label, state, detail]) => (
        <ValueRow key={label} leading={ICONS_BY_STATE[state]} label={label}>
          <Caption>{detail}</Caption>
        </ValueRow>
      ))}
    </RowPanel>
  );
}
