import { ErrorCode } from '../../domain/errors';
import { useConnection } from '../../hooks/useConnection';
import { describeError } from '../../utils/errorMessages';
import { Notice } from '../common/Notice';

/** Shows nothing while connected. */
export function ReconnectNotice() {
  const { phase, error, reconnect } = useConnection();
  if (phase === 'connecting') {
    return (
      <Notice
        icon="bluetooth-connect"
        title="Reconnecting"
        body="Stay close to the battery."
      />
    );
  }
  return (
    phase === 'disconnected' && (
      <Notice
        tone="error"
        icon="bluetooth-off"
        {...describeError(error ?? { code: ErrorCode.CONNECTION_CANCELLED })}
        actions={[{ label: 'Reconnect', icon: 'refresh', onPress: reconnect }]}
      />
    )
  );
}
