import { createBleAdapter } from '../../../src/native/ble/bleAdapter';
import {
  BleErrorCode,
  createBleError,
  DEVICE_ID,
  installFakeManager,
  ScanMode,
  State,
} from './fakeBlePlx';

jest.mock('react-native-ble-plx', () => require('./fakeBlePlx'));
jest.useFakeTimers();

const SCANNED_DEVICE = {
  id: DEVICE_ID,
  name: 'Cached name',
  localName: 'Pack 1',
  rssi: -60,
  serviceUUIDs: ['FF00'],
  manufacturerData: 'ZQuI',
};

let manager;
let ble;
let handlers;

beforeEach(() => {
  manager = installFakeManager();
  ble = createBleAdapter();
  handlers = { onAdvertisement: jest.fn(), onError: jest.fn() };
});

async function scanDevice(overrides) {
  await ble.startScan(handlers);
  manager.emitScanResult(null, { ...SCANNED_DEVICE, ...overrides });
  return handlers.onAdvertisement.mock.lastCall[0];
}

function getErrorCodes() {
  return handlers.onError.mock.calls.map(([error]) => error.code);
}

test('scans for every device, with duplicates and low latency', async () => {
  await ble.startScan(handlers);

  expect(manager.startDeviceScan).toHaveBeenCalledWith(
    null,
    { allowDuplicates: true, scanMode: ScanMode.LowLatency },
    expect.any(Function),
  );
});

test('converts a scan result to an advertisement', async () => {
  expect(await scanDevice()).toEqual({
    id: DEVICE_ID,
    name: 'Pack 1',
    rssi: -60,
    serviceUuids: ['0000ff00-0000-1000-8000-00805f9b34fb'],
    manufacturerData: Uint8Array.of(0x65, 0x0b, 0x88),
  });
});

test.each([
  [{ localName: null }, { name: 'Cached name' }],
  [{ localName: '', name: null }, { name: null }],
  [{ rssi: 127 }, { rssi: null }],
  [{ serviceUUIDs: null }, { serviceUuids: [] }],
  [{ manufacturerData: null }, { manufacturerData: null }],
])('converts %j to %j', async (overrides, expected) => {
  expect(await scanDevice(overrides)).toMatchObject(expected);
});

test.each([
  ['BluetoothPoweredOff', 'BLUETOOTH_OFF'],
  ['BluetoothUnsupported', 'BLUETOOTH_UNSUPPORTED'],
  ['BluetoothUnauthorized', 'PERMISSION_DENIED'],
  ['LocationServicesDisabled', 'LOCATION_OFF'],
  ['ScanStartFailed', 'SCAN_FAILED'],
])('reports the listener error %s as %s', async (name, expected) => {
  await ble.startScan(handlers);

  manager.emitScanResult(createBleError(BleErrorCode[name]), null);

  expect(getErrorCodes()).toEqual([expected]);
});

test("reports Android's scan limit as SCAN_THROTTLED", async () => {
  const reason = 'Undocumented scan throttle (code 2147483646)';
  await ble.startScan(handlers);

  manager.emitScanResult(
    createBleError(BleErrorCode.ScanStartFailed, reason),
    null,
  );

  expect(getErrorCodes()).toEqual(['SCAN_THROTTLED']);
});

test('passes a rejected start to onError', async () => {
  manager.startDeviceScan.mockRejectedValue(
    createBleError(BleErrorCode.UnknownError),
  );

  await ble.startScan(handlers);

  expect(getErrorCodes()).toEqual(['SCAN_FAILED']);
});

test.each([
  [State.PoweredOff, 'BLUETOOTH_OFF'],
  [State.Unauthorized, 'PERMISSION_DENIED'],
  [State.Unsupported, 'BLUETOOTH_UNSUPPORTED'],
  [State.Unknown, 'SCAN_FAILED'],
])('reports a radio that stays %s as %s', async (state, expected) => {
  manager.emitState(state);

  ble.startScan(handlers);
  await jest.runAllTimersAsync();

  expect(getErrorCodes()).toEqual([expected]);
});

describe('while the radio state is unknown', () => {
  let scanStarted;

  beforeEach(async () => {
    manager.emitState(State.Unknown);
    scanStarted = ble.startScan(handlers);
    await jest.advanceTimersByTimeAsync(100);
  });

  test('does not scan', () => {
    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });

  test('scans once the radio is on', async () => {
    manager.emitState(State.PoweredOn);
    await scanStarted;

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  test('never scans after stopScan', async () => {
    await ble.stopScan();
    manager.emitState(State.PoweredOn);
    await scanStarted;

    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });
});

test('stops the previous scan when another starts', async () => {
  await ble.startScan(handlers);

  await ble.startScan(handlers);

  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('drops a result that arrives after stopScan', async () => {
  await ble.startScan(handlers);
  await ble.stopScan();

  manager.emitScanResult(null, SCANNED_DEVICE);

  expect(handlers.onAdvertisement).not.toHaveBeenCalled();
});
