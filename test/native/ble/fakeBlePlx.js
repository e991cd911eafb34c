// A stand-in for react-native-ble-plx 3.5.1. Constants come from the library itself.
const library = jest.requireActual('react-native-ble-plx');

export const { BleErrorCode, fullUUID, ScanMode, State } = library;
export const BleManager = jest.fn();

export const DEVICE_ID = 'A4:C1:37:00:00:01';
export const CHANNEL_UUIDS = {
  serviceUuid: fullUUID('ffe0'),
  notifyUuid: fullUUID('ffe1'),
  writeUuid: fullUUID('ffe1'),
};

export function createBleError(errorCode, reason = null) {
  return new library.BleError(
    { errorCode, reason },
    { [errorCode]: `BLE error ${errorCode}` },
  );
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function buildCharacteristic(overrides) {
  let monitorListener = null;
  const removeMonitor = jest.fn(() =>
    monitorListener(createBleError(BleErrorCode.OperationCancelled), null),
  );
  return {
    serviceUUID: CHANNEL_UUIDS.serviceUuid,
    uuid: CHANNEL_UUIDS.notifyUuid,
    isNotifiable: true,
    isIndicatable: false,
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
    writeWithResponse: jest.fn().mockResolvedValue(),
    writeWithoutResponse: jest.fn().mockResolvedValue(),
    monitor(listener) {
      monitorListener = listener;
      return { remove: removeMonitor };
    },
    removeMonitor,
    emitValue: value => monitorListener(null, { value }),
    emitError: errorCode => monitorListener(createBleError(errorCode), null),
    ...overrides,
  };
}

/** Makes `new BleManager()` return a fake with the radio on and one device in range. */
export function installFakeManager(characteristics = [buildCharacteristic()]) {
  const stateListeners = new Set();
  const disconnectListeners = new Set();
  let state = State.PoweredOn;

  const device = {
    discoverAllServicesAndCharacteristics: jest.fn().mockResolvedValue(),
    services: async () => [{ characteristics: async () => characteristics }],
    requestMTU: jest.fn().mockResolvedValue({ mtu: 23 }),
  };
  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) {
        Promise.resolve().then(
          () => stateListeners.has(listener) && listener(state),
        );
      }
      return addListener(stateListeners, listener);
    },
    startDeviceScan: jest.fn().mockResolvedValue(),
    stopDeviceScan: jest.fn().mockResolvedValue(),
    connectToDevice: jest.fn().mockResolvedValue(device),
    cancelDeviceConnection: jest.fn(async () => manager.emitDisconnect()),
    onDeviceDisconnected: (deviceId, listener) =>
      addListener(disconnectListeners, listener),

    device,
    emitDisconnect: () =>
      disconnectListeners.forEach(listener => listener(null, device)),
    emitScanResult(error, scannedDevice) {
      const [, , listener] = manager.startDeviceScan.mock.lastCall;
      listener(error, scannedDevice);
    },
    emitState(nextState) {
      state = nextState;
      stateListeners.forEach(listener => listener(state));
    },
    countListeners: () => stateListeners.size + disconnectListeners.size,
  };
  BleManager.mockReset().mockImplementation(() => manager);
  return manager;
}
