import { CodedError, ErrorCode } from '../../src/domain/errors';
import { createEmitter } from './emitter';

const CONNECT_LATENCY_MS = 200;
const NOTIFICATION_BYTES = 20;

/**
 * One connection to `peripheral`, from the attempt to its end. `established`
 * is the result of `ble.connect`, and `onEnd` is called once, whatever the cause.
 */
export function createSimulatedConnection(
  peripheral,
  { timeoutMs, onDisconnect, onEnd },
) {
  const notifications = createEmitter();
  let state = 'connecting';
  let attempt;
  const established = new Promise((resolve, reject) => {
    attempt = { resolve, reject };
  });
  const connectTimer = setTimeout(establishLink, CONNECT_LATENCY_MS);
  const timeoutTimer = setTimeout(
    () => close(ErrorCode.CONNECTION_TIMEOUT),
    timeoutMs,
  );

  function establishLink() {
    if (peripheral?.isConnectable()) {
      clearTimeout(timeoutTimer);
      state = 'connected';
      peripheral.attach({ notify, drop });
      attempt.resolve({ openChannel });
    }
  }

  function notify(bytes) {
    for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_BYTES) {
      notifications.emit(
        Uint8Array.from(bytes.slice(offset, offset + NOTIFICATION_BYTES)),
      );
    }
  }

  async function write(bytes) {
    if (state !== 'connected') {
      throw new CodedError(ErrorCode.CONNECTION_LOST, 'The link is down');
    }
    if (!ArrayBuffer.isView(bytes)) {
      throw new CodedError(
        ErrorCode.CONNECTION_FAILED,
        'bytes must be a Uint8Array',
      );
    }
    peripheral.receive(Uint8Array.from(bytes));
  }

  function openChannel(uuids, onData) {
    return peripheral.hasChannel(uuids)
      ? { write, close: notifications.subscribe(onData) }
      : null;
  }

  /** Ends the link silently, or rejects a pending attempt with `errorCode`. */
  function close(errorCode) {
    if (state === 'closed') {
      return;
    }
    clearTimeout(connectTimer);
    clearTimeout(timeoutTimer);
    if (state === 'connected') {
      peripheral.detach();
    } else {
      attempt.reject(
        new CodedError(errorCode, `Connection attempt ended: ${errorCode}`),
      );
    }
    state = 'closed';
    onEnd();
  }

  /** As `close`, but reports the loss of an established link to the app. */
  function drop(errorCode = ErrorCode.CONNECTION_FAILED) {
    const wasConnected = state === 'connected';
    close(errorCode);
    if (wasConnected) {
      onDisconnect();
    }
  }

  return { established, close, drop };
}
