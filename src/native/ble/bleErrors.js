import { BleErrorCode } from 'react-native-ble-plx';
import { ErrorCode } from '../../domain/errors';
import { toCodedError } from '../nativeErrors';

const ERROR_CODES = {
  [BleErrorCode.BluetoothUnsupported]: ErrorCode.BLUETOOTH_UNSUPPORTED,
  [BleErrorCode.BluetoothUnauthorized]: ErrorCode.PERMISSION_DENIED,
  [BleErrorCode.BluetoothPoweredOff]: ErrorCode.BLUETOOTH_OFF,
  [BleErrorCode.LocationServicesDisabled]: ErrorCode.LOCATION_OFF,
};

const CONNECT_TIMEOUT_CODES = [
  BleErrorCode.OperationTimedOut,
  // Android reports the expiry of the connect timeout as a cancellation.
  BleErrorCode.OperationCancelled,
];

const LINK_DOWN_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothResetting,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceNotConnected,
  // The library discards a device's characteristics when its link drops.
  BleErrorCode.CharacteristicNotFound,
];

// ScanStartFailed has several causes. RxAndroidBle's message identifies Android's limit
// of five scan starts in 30 s.
function isScanThrottled(error) {
  return (
    error.errorCode === BleErrorCode.ScanStartFailed &&
    /scan throttle/i.test(error.reason)
  );
}

export function isConnectTimeout(error) {
  return CONNECT_TIMEOUT_CODES.includes(error.errorCode);
}

export function toScanError(error) {
  const code = isScanThrottled(error)
    ? ErrorCode.SCAN_THROTTLED
    : ERROR_CODES[error.errorCode];
  return toCodedError(error, code ?? ErrorCode.SCAN_FAILED);
}

export function toConnectError(error) {
  return toCodedError(
    error,
    ERROR_CODES[error.errorCode] ?? ErrorCode.CONNECTION_FAILED,
  );
}

export function toWriteError(error) {
  const code = LINK_DOWN_CODES.includes(error.errorCode)
    ? ErrorCode.CONNECTION_LOST
    : ErrorCode.CONNECTION_FAILED;
  return toCodedError(error, code);
}
