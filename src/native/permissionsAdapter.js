import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { ErrorCode } from '../domain/errors';
import { runWithErrorCode } from './nativeErrors';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions() {
  if (Platform.OS === 'ios') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
        PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      ]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

async function checkBluetooth() {
  const statuses = Object.values(await checkMultiple(getRequiredPermissions()));
  if (statuses.every(status => status === RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's DENIED means "can be requested". A check on Android reports it for
  // a blocked permission too.
  return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
}

async function requestBluetooth() {
  // While the radio is off, a request on iOS resolves UNAVAILABLE even when granted,
  // so the result comes from a check.
  await requestMultiple(getRequiredPermissions());
  return (await checkBluetooth()) === 'granted' ? 'granted' : 'denied';
}

export function createPermissionsAdapter() {
  return {
    checkBluetooth: () =>
      runWithErrorCode(ErrorCode.UNEXPECTED, checkBluetooth),
    requestBluetooth: () =>
      runWithErrorCode(ErrorCode.UNEXPECTED, requestBluetooth),
    openSettings: () =>
      runWithErrorCode(ErrorCode.UNEXPECTED, () => openSettings('application')),
  };
}
