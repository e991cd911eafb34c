import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { createPermissionsAdapter } from '../../src/native/permissionsAdapter';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
  PERMISSIONS.ANDROID;
const { BLUETOOTH } = PERMISSIONS.IOS;
const permissions = createPermissionsAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
});

test.each([
  ['ios', '18.0', [BLUETOOTH]],
  ['android', 30, [ACCESS_FINE_LOCATION]],
  ['android', 31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
])('on %s %s requests %j', async (OS, Version, expected) => {
  Object.assign(Platform, { OS, Version });

  await permissions.requestBluetooth();

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test('a check never prompts', async () => {
  await permissions.checkBluetooth();

  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])("a check reports the library's %s as %s", async (status, expected) => {
  checkMultiple.mockResolvedValueOnce({ [BLUETOOTH]: status });

  expect(await permissions.checkBluetooth()).toBe(expected);
});

test('a request on iOS is granted although the radio is off', async () => {
  requestMultiple.mockResolvedValueOnce({ [BLUETOOTH]: 'unavailable' });
  checkMultiple.mockResolvedValueOnce({ [BLUETOOTH]: 'granted' });

  expect(await permissions.requestBluetooth()).toBe('granted');
});

test('a request on Android is denied unless both permissions are granted', async () => {
  Object.assign(Platform, { OS: 'android', Version: 31 });
  checkMultiple.mockResolvedValueOnce({
    [BLUETOOTH_SCAN]: 'granted',
    [BLUETOOTH_CONNECT]: 'denied',
  });

  expect(await permissions.requestBluetooth()).toBe('denied');
});

test('a failure to open the settings is a CodedError', async () => {
  openSettings.mockRejectedValueOnce(new Error('Cannot open settings'));

  await expect(permissions.openSettings()).rejects.toMatchObject({
    code: 'UNEXPECTED',
  });
});
