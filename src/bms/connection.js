import { CodedError, ErrorCode } from '../domain/errors';
import { openChannel } from './channel';
import { detectDriver } from './detection';
import { createScheduler } from './scheduler';
import { createSession } from './session';

const CONNECTION_TIMEOUT_MS = 10000;
const LAST_WRITE_TIMEOUT_MS = 500;

async function waitForLastWrite(writePromise) {
  let timeoutId;
  await new Promise(resolve => {
    timeoutId = setTimeout(resolve, LAST_WRITE_TIMEOUT_MS);
    writePromise.then(resolve, resolve);
  });
  clearTimeout(timeoutId);
}

/**
 * One connection to one device, never reused. Only `deviceRecord` outlives it,
 * so buffers, pauses and passcodes cannot reach the next connection.
 */
export function createConnection(ble, deviceRecord, callbacks) {
  const scheduler = createScheduler();
  const channelsByService = new Map();
  let session = null;
  let closePromise = null;

  function releaseResources(code, message) {
    scheduler.close(new CodedError(code, message));
    channelsByService.forEach(channel => channel?.close());
    channelsByService.clear();
    session = null;
  }

  function handleLinkLoss() {
    const wasEstablished = session !== null;
    releaseResources(ErrorCode.CONNECTION_LOST, 'The link dropped');
    closePromise ??= Promise.resolve();
    if (wasEstablished) {
      callbacks.onDisconnect();
    }
  }

  async function closeLink() {
    const lastWritePromise = session?.prepareDisconnect();
    releaseResources(
      ErrorCode.CONNECTION_CANCELLED,
      'The app closed the connection',
    );
    if (lastWritePromise) {
      await waitForLastWrite(lastWritePromise);
    }
    // A failure to disconnect must not hide an earlier error or block a retry.
    await Promise.allSettled([ble.disconnect(deviceRecord.id)]);
  }

  function close() {
    closePromise ??= closeLink();
    return closePromise;
  }

  /** Prompts until `submitPasscode` resolves true, and resolves that passcode. */
  async function promptForPasscode(scope, submitPasscode) {
    for (let isRetry = false; ; isRetry = true) {
      scheduler.assertOpen();
      const passcode = await scheduler.waitForPromise(
        callbacks.requestPasscode({ scope, isRetry }),
      );
      if (passcode === null) {
        throw new CodedError(
          ErrorCode.PASSCODE_CANCELLED,
          `The ${scope} passcode prompt was cancelled`,
        );
      }
      if (await submitPasscode(passcode)) {
        return passcode;
      }
    }
  }

  function getChannel(peripheral, gattLayout) {
    scheduler.assertOpen();
    const { serviceUuid } = gattLayout;
    if (!channelsByService.has(serviceUuid)) {
      channelsByService.set(
        serviceUuid,
        openChannel(peripheral, gattLayout, scheduler),
      );
    }
    return channelsByService.get(serviceUuid);
  }

  async function open(makerHint) {
    try {
      scheduler.assertOpen();
      const peripheral = await scheduler.waitForPromise(
        ble.connect(deviceRecord.id, {
          timeoutMs: CONNECTION_TIMEOUT_MS,
          onDisconnect: handleLinkLoss,
        }),
      );
      const { maker, driver } = await detectDriver(
        makerHint,
        gattLayout => getChannel(peripheral, gattLayout),
        { deviceRecord, promptForPasscode },
      );
      scheduler.assertOpen();
      session = createSession(driver, scheduler);
      return { maker, isWritable: driver.isWritable() };
    } catch (error) {
      await close();
      throw error;
    }
  }

  return { open, close, getActiveSession: () => session };
}
