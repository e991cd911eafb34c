import { createBleAdapter } from '../../../src/native/ble/bleAdapter';
import {
  BleErrorCode,
  createBleError,
  DEVICE_ID,
  installFakeManager,
  State,
} from './fakeBlePlx';

jest.mock('react-native-ble-plx', () => require('./fakeBlePlx'));
jest.useFakeTimers();

const TIMEOUT_MS = 10000;

let manager;
let ble;
let onDisconnect;

beforeEach(() => {
  jest.clearAllTimers();
  manager = installFakeManager();
  ble = createBleAdapter();
  onDisconnect = jest.fn();
});

/** Resolves 'connected' or the error code. */
function connectDevice() {
  return ble.connect(DEVICE_ID, { timeoutMs: TIMEOUT_MS, onDisconnect }).then(
    () => 'connected',
    error => error.code,
  );
}

/** Leaves the next call pending and returns a function that resolves it. */
function deferNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(
    new Promise(resolve => {
      resolveCall = resolve;
    }),
  );
  return () => resolveCall(manager.device);
}

async function cancelPendingAttempt() {
  const outcome = connectDevice();
  await jest.advanceTimersByTimeAsync(0);
  await ble.disconnect(DEVICE_ID);
  return outcome;
}

test('passes the timeout, and no MTU, as a connect option', async () => {
  await connectDevice();

  expect(manager.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, {
    timeout: TIMEOUT_MS,
  });
});

test('connects although the MTU request fails', async () => {
  manager.device.requestMTU.mockRejectedValue(
    createBleError(BleErrorCode.DeviceMTUChangeFailed),
  );

  expect(await connectDevice()).toBe('connected');
});

test('rejects with BLUETOOTH_OFF while the radio is off', async () => {
  manager.emitState(State.PoweredOff);

  expect(await connectDevice()).toBe('BLUETOOTH_OFF');
});

test.each([
  ['OperationTimedOut', 'CONNECTION_TIMEOUT'],
  ['OperationCancelled', 'CONNECTION_TIMEOUT'],
  ['BluetoothPoweredOff', 'BLUETOOTH_OFF'],
  ['BluetoothUnauthorized', 'PERMISSION_DENIED'],
  ['DeviceDisconnected', 'CONNECTION_FAILED'],
  ['DeviceNotFound', 'CONNECTION_FAILED'],
])('reports the connect error %s as %s', async (name, expected) => {
  manager.connectToDevice.mockRejectedValue(createBleError(BleErrorCode[name]));

  expect(await connectDevice()).toBe(expected);
});

test("does not mistake the app's own cancellation for a timeout", async () => {
  manager.connectToDevice.mockReturnValue(
    new Promise((resolve, reject) => {
      manager.cancelDeviceConnection.mockImplementation(async () =>
        reject(createBleError(BleErrorCode.OperationCancelled)),
      );
    }),
  );

  expect(await cancelPendingAttempt()).toBe('CONNECTION_CANCELLED');
});

describe.each([
  ['the native attempt', () => manager.connectToDevice],
  [
    'service discovery',
    () => manager.device.discoverAllServicesAndCharacteristics,
  ],
  ['the MTU request', () => manager.device.requestMTU],
])('while %s is pending', (_, getStep) => {
  beforeEach(() => {
    deferNextCall(getStep());
  });

  test('disconnect rejects the attempt with CONNECTION_CANCELLED', async () => {
    expect(await cancelPendingAttempt()).toBe('CONNECTION_CANCELLED');
  });

  test('the attempt times out', async () => {
    const outcome = connectDevice();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await outcome).toBe('CONNECTION_TIMEOUT');
  });

  test('a timeout cancels the native connection', async () => {
    connectDevice();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  test('a cancelled attempt can be retried', async () => {
    await cancelPendingAttempt();

    expect(await connectDevice()).toBe('connected');
  });
});

test('never connects after a cancellation while waiting for the radio', async () => {
  manager.emitState(State.Unknown);
  await cancelPendingAttempt();

  manager.emitState(State.PoweredOn);
  await jest.runAllTimersAsync();

  expect(manager.connectToDevice).not.toHaveBeenCalled();
});

describe('when a cancelled native attempt succeeds late', () => {
  let resolveAttempt;

  beforeEach(async () => {
    resolveAttempt = deferNextCall(manager.connectToDevice);
    await cancelPendingAttempt();
    manager.cancelDeviceConnection.mockClear();
  });

  test('closes its link', async () => {
    resolveAttempt();
    await jest.runAllTimersAsync();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test("keeps a newer attempt's link", async () => {
    await connectDevice();

    resolveAttempt();
    await jest.runAllTimersAsync();

    expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});

describe('when the link drops during service discovery', () => {
  let outcome;

  beforeEach(async () => {
    manager.device.discoverAllServicesAndCharacteristics.mockImplementation(
      async () => {
        manager.emitDisconnect();
        throw createBleError(BleErrorCode.OperationCancelled);
      },
    );
    outcome = await connectDevice();
  });

  test('rejects with CONNECTION_FAILED', () => {
    expect(outcome).toBe('CONNECTION_FAILED');
  });

  test('does not call onDisconnect', () => {
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

test('closes the link when service discovery fails', async () => {
  manager.device.discoverAllServicesAndCharacteristics.mockRejectedValue(
    createBleError(BleErrorCode.ServicesDiscoveryFailed),
  );

  await connectDevice();

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});

describe('when connected', () => {
  beforeEach(connectDevice);

  test('keeps the link after timeoutMs', async () => {
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  test('calls onDisconnect once when the link drops', () => {
    manager.emitDisconnect();
    manager.emitDisconnect();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('calls onDisconnect when the radio is switched off', () => {
    manager.emitState(State.PoweredOff);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("does not call onDisconnect for the app's own disconnect", async () => {
    await ble.disconnect(DEVICE_ID);

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('removes every listener on disconnect', async () => {
    await ble.disconnect(DEVICE_ID);

    expect(manager.countListeners()).toBe(0);
  });

  test('disconnects although the library reports no connection', async () => {
    manager.cancelDeviceConnection.mockRejectedValue(
      createBleError(BleErrorCode.DeviceNotConnected),
    );

    await expect(ble.disconnect(DEVICE_ID)).resolves.toBeUndefined();
  });
});
