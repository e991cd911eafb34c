import { describeError } from '../../utils/errorMessages';
import { StateMessage } from './StateMessage';

export function FailureMessage({ error, onRetry }) {
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      {...describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
