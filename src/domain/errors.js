/** Transfer logs store these codes, so a released code keeps its value. */
export const ErrorCode = {
  // Radio
  BLUETOOTH_OFF: 'BLUETOOTH_OFF',
  BLUETOOTH_UNSUPPORTED: 'BLUETOOTH_UNSUPPORTED',
  PERMISSION_DENIED: 'PERMISSION_DENIED',
  LOCATION_OFF: 'LOCATION_OFF',
  SCAN_THROTTLED: 'SCAN_THROTTLED',
  SCAN_FAILED: 'SCAN_FAILED',
  CONNECTION_TIMEOUT: 'CONNECTION_TIMEOUT',
  CONNECTION_CANCELLED: 'CONNECTION_CANCELLED',
  CONNECTION_FAILED: 'CONNECTION_FAILED',
  CONNECTION_LOST: 'CONNECTION_LOST',

  // Board
  UNRECOGNIZED_DEVICE: 'UNRECOGNIZED_DEVICE',
  UNSUPPORTED_DEVICE: 'UNSUPPORTED_DEVICE', // details: { description }
  RESPONSE_TIMEOUT: 'RESPONSE_TIMEOUT',
  REQUEST_REJECTED: 'REQUEST_REJECTED',
  INVALID_FRAME: 'INVALID_FRAME',
  WRITE_NOT_ALLOWED: 'WRITE_NOT_ALLOWED',
  PASSCODE_CANCELLED: 'PASSCODE_CANCELLED',
  DEVICE_LOCKED: 'DEVICE_LOCKED',
  ADDRESS_UNKNOWN: 'ADDRESS_UNKNOWN',
  STALE_READING: 'STALE_READING',

  // Transfer
  SETTINGS_CHANGED: 'SETTINGS_CHANGED', // details: { mismatches }
  READ_BACK_MISMATCH: 'READ_BACK_MISMATCH', // details: { mismatches }
  APP_TERMINATED: 'APP_TERMINATED',

  // Storage and files
  STORAGE_FAILED: 'STORAGE_FAILED',
  DATABASE_TOO_NEW: 'DATABASE_TOO_NEW',
  FILE_EMPTY: 'FILE_EMPTY',
  FILE_TOO_LARGE: 'FILE_TOO_LARGE',
  FILE_NOT_UTF8: 'FILE_NOT_UTF8',
  FILE_READ_FAILED: 'FILE_READ_FAILED',
  FILE_WRITE_FAILED: 'FILE_WRITE_FAILED',
  SHARE_FAILED: 'SHARE_FAILED',

  UNEXPECTED: 'UNEXPECTED',
};

/** The radio states of the `ble` adapter that prevent any use of Bluetooth. */
export const ERROR_CODES_BY_RADIO_STATE = {
  off: ErrorCode.BLUETOOTH_OFF,
  unauthorized: ErrorCode.PERMISSION_DENIED,
  unsupported: ErrorCode.BLUETOOTH_UNSUPPORTED,
};

/** `message` is for developers. Users see the text that `code` maps to. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}

/** Converts any thrown error to plain data for the store or the database. */
export function serializeError(error) {
  return error instanceof CodedError
    ? { code: error.code, message: error.message, details: error.details }
    : { code: ErrorCode.UNEXPECTED, message: String(error), details: {} };
}
