import { CodedError, ErrorCode } from '../../domain/errors';
import { runIgnoringErrors } from '../nativeErrors';
import { isConnectTimeout, toConnectError } from './bleErrors';
import { openChannel } from './channel';
import { subscribeRadioState, waitForRadio } from './radioState';

const DEFAULT_MTU = 23;
// Lets modules that do not split their replies send each one as a single notification.
const REQUESTED_MTU = 512;

async function discoverCharacteristics(device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(
    services.map(service => service.characteristics()),
  );
  return characteristics.flat();
}

// As an option of connectToDevice, a refused MTU request would fail the connection.
async function negotiateMtu(device) {
  const updatedDevice = await runIgnoringErrors(() =>
    device.requestMTU(REQUESTED_MTU),
  );
  return Math.max(updatedDevice?.mtu ?? 0, DEFAULT_MTU);
}

/**
 * One connection attempt and the link that results from it; not reusable once closed.
 * `isSuperseded()` tells whether a newer attempt for `deviceId` is open.
 */
export function createConnection(
  manager,
  deviceId,
  { timeoutMs, onDisconnect, isSuperseded },
) {
  let state = 'connecting';
  let timer = null;
  let rejectAttempt = null;
  let disconnectSubscription = null;
  let unsubscribeRadio = null;

  // The library rejects when the device is already disconnected.
  function cancelNativeConnection() {
    return runIgnoringErrors(() => manager.cancelDeviceConnection(deviceId));
  }

  /** Releases the link. A pending attempt rejects with `error` at once. */
  async function closeWithError(error) {
    if (state === 'closed') {
      return;
    }
    state = 'closed';
    clearTimeout(timer);
    // Removed first, because the event also fires for the app's own disconnect.
    disconnectSubscription?.remove();
    unsubscribeRadio?.();
    rejectAttempt(error);
    await cancelNativeConnection();
  }

  function createError(code, outcome) {
    return new CodedError(code, `Connection to ${deviceId} ${outcome}`);
  }

  function createTimeoutError() {
    return createError(
      ErrorCode.CONNECTION_TIMEOUT,
      `timed out after ${timeoutMs} ms`,
    );
  }

  function handleLinkLoss() {
    const wasConnected = state === 'connected';
    closeWithError(createError(ErrorCode.CONNECTION_FAILED, 'dropped'));
    if (wasConnected) {
      onDisconnect();
    }
  }

  function subscribeLinkLoss() {
    disconnectSubscription = manager.onDeviceDisconnected(
      deviceId,
      handleLinkLoss,
    );
    // Core Bluetooth has no disconnect callback for a radio that is switched off.
    unsubscribeRadio = subscribeRadioState(manager, radioState => {
      if (radioState !== 'on') {
        handleLinkLoss();
      }
    });
  }

  function assertNotClosed() {
    if (state === 'closed') {
      throw createError(ErrorCode.CONNECTION_CANCELLED, 'is closed');
    }
  }

  async function connectDevice() {
    try {
      // Unlike `timer`, the native timeout also runs while the Android Activity is paused.
      const device = await manager.connectToDevice(deviceId, {
        timeout: timeoutMs,
      });
      // On Android the library starts the native attempt asynchronously, so an early
      // cancellation misses it. The link would keep the board from advertising.
      if (state === 'closed' && !isSuperseded()) {
        await cancelNativeConnection();
      }
      return device;
    } catch (error) {
      throw isConnectTimeout(error) ? createTimeoutError() : error;
    }
  }

  async function establishLink() {
    await waitForRadio(manager);
    assertNotClosed();
    const device = await connectDevice();
    assertNotClosed();
    subscribeLinkLoss();
    const characteristics = await discoverCharacteristics(device);
    assertNotClosed();
    const mtu = await negotiateMtu(device);
    assertNotClosed();

    state = 'connected';
    clearTimeout(timer);
    const link = {
      characteristics,
      mtu,
      isConnected: () => state === 'connected',
    };
    return { openChannel: (uuids, onData) => openChannel(link, uuids, onData) };
  }

  return {
    open: () =>
      new Promise((resolve, reject) => {
        rejectAttempt = reject;
        // The native timeout does not cover service discovery.
        timer = setTimeout(
          () => closeWithError(createTimeoutError()),
          timeoutMs,
        );
        establishLink().then(resolve, error =>
          closeWithError(toConnectError(error)),
        );
      }),
    close: () =>
      closeWithError(
        createError(ErrorCode.CONNECTION_CANCELLED, 'was cancelled'),
      ),
    isClosed: () => state === 'closed',
  };
}
