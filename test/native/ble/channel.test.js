import { toByteArray } from 'base64-js';
import { createBleAdapter } from '../../../src/native/ble/bleAdapter';
import {
  BleErrorCode,
  buildCharacteristic,
  CHANNEL_UUIDS,
  createBleError,
  DEVICE_ID,
  fullUUID,
  installFakeManager,
} from './fakeBlePlx';

jest.mock('react-native-ble-plx', () => require('./fakeBlePlx'));

const FRAME = Uint8Array.of(1, 2, 3);
const FRAME_BASE64 = 'AQID';
const LONG_FRAME = Uint8Array.from({ length: 45 }, (_, index) => index);
const READ_ONLY = {
  isWritableWithResponse: false,
  isWritableWithoutResponse: false,
};

let manager;
let characteristic;
let onData;

beforeEach(() => {
  characteristic = buildCharacteristic();
  onData = jest.fn();
});

async function connectChannel({
  characteristics = [characteristic],
  mtu = 23,
} = {}) {
  manager = installFakeManager(characteristics);
  manager.device.requestMTU.mockResolvedValue({ mtu });
  const connection = await createBleAdapter().connect(DEVICE_ID, {
    timeoutMs: 10000,
    onDisconnect: jest.fn(),
  });
  return connection.openChannel(CHANNEL_UUIDS, onData);
}

function getWrittenChunks() {
  return characteristic.writeWithoutResponse.mock.calls.map(([value]) => [
    ...toByteArray(value),
  ]);
}

test.each([
  ['the service', { serviceUUID: fullUUID('180a') }],
  ['the characteristic', { uuid: fullUUID('ffe2') }],
  ['the notify property', { isNotifiable: false }],
  ['a write property', READ_ONLY],
])('returns null for a device without %s', async (_, overrides) => {
  characteristic = buildCharacteristic(overrides);

  expect(await connectChannel()).toBeNull();
});

test('monitors the notifiable one of two characteristics with one UUID', async () => {
  await connectChannel({
    characteristics: [
      buildCharacteristic({ isNotifiable: false }),
      characteristic,
    ],
  });

  characteristic.emitValue(FRAME_BASE64);

  expect(onData.mock.calls).toEqual([[FRAME]]);
});

test('writes to the writable one of two characteristics with one UUID', async () => {
  const channel = await connectChannel({
    characteristics: [buildCharacteristic(READ_ONLY), characteristic],
  });

  await channel.write(FRAME);

  expect(getWrittenChunks()).toEqual([[...FRAME]]);
});

test('writes with response when that is the only write type', async () => {
  characteristic = buildCharacteristic({ isWritableWithoutResponse: false });
  const channel = await connectChannel();

  await channel.write(FRAME);

  expect(characteristic.writeWithResponse).toHaveBeenCalledWith(FRAME_BASE64);
});

test.each([
  [23, [20, 20, 5]],
  [47, [44, 1]],
  [48, [45]],
  [0, [20, 20, 5]],
])('splits 45 bytes at MTU %i into %j', async (mtu, expectedSizes) => {
  const channel = await connectChannel({ mtu });

  await channel.write(LONG_FRAME);

  expect(getWrittenChunks().map(chunk => chunk.length)).toEqual(expectedSizes);
});

describe('an open channel', () => {
  let channel;

  beforeEach(async () => {
    channel = await connectChannel();
  });

  test('writes chunks in order', async () => {
    await channel.write(LONG_FRAME);

    expect(getWrittenChunks().flat()).toEqual([...LONG_FRAME]);
  });

  test('skips a notification without a value', () => {
    characteristic.emitValue(null);

    expect(onData).not.toHaveBeenCalled();
  });

  test('removes its monitor on close', () => {
    channel.close();

    expect(characteristic.removeMonitor).toHaveBeenCalledTimes(1);
  });

  test('delivers nothing after close', () => {
    channel.close();

    characteristic.emitValue(FRAME_BASE64);

    expect(onData).not.toHaveBeenCalled();
  });

  test('rejects a write with CONNECTION_LOST after the link drops', async () => {
    manager.emitDisconnect();

    await expect(channel.write(FRAME)).rejects.toMatchObject({
      code: 'CONNECTION_LOST',
    });
  });

  test('rejects a write when notifications could not be enabled', async () => {
    characteristic.emitError(BleErrorCode.CharacteristicNotifyChangeFailed);

    await expect(channel.write(FRAME)).rejects.toMatchObject({
      code: 'CONNECTION_FAILED',
    });
  });

  test.each([
    ['DeviceDisconnected', 'CONNECTION_LOST'],
    ['DeviceNotConnected', 'CONNECTION_LOST'],
    ['CharacteristicNotFound', 'CONNECTION_LOST'],
    ['BluetoothPoweredOff', 'CONNECTION_LOST'],
    ['CharacteristicWriteFailed', 'CONNECTION_FAILED'],
  ])('reports the write error %s as %s', async (name, expected) => {
    characteristic.writeWithoutResponse.mockRejectedValue(
      createBleError(BleErrorCode[name]),
    );

    await expect(channel.write(FRAME)).rejects.toMatchObject({
      code: expected,
    });
  });
});
