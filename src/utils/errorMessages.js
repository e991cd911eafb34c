import { ErrorCode } from '../domain/errors';
import { formatSetting } from '../domain/formatValue';
import { getSetting } from '../domain/parameters';
import { MAX_PROFILE_FILE_BYTES } from '../domain/profile/profileFile';

export const PARTIAL_SETTINGS_MESSAGE = {
  title: 'The device may hold partial settings',
  body: 'Re-send the profile, or restore the previous settings, before the battery goes into use.',
};

function describeMismatches({ mismatches }, tempUnit) {
  return mismatches
    .map(({ key, expected, actual }) => {
      const actualText =
        actual === null ? 'missing' : formatSetting(key, actual, tempUnit);
      return `${getSetting(key).label} is ${actualText} instead of ${formatSetting(key, expected, tempUnit)}.`;
    })
    .join('\n');
}

// An entry is [title, body]; a body can be a function of (details, tempUnit).
const MESSAGES = {
  [ErrorCode.BLUETOOTH_OFF]: [
    'Bluetooth is off',
    'Turn on Bluetooth to find and connect to batteries.',
  ],
  [ErrorCode.BLUETOOTH_UNSUPPORTED]: [
    'Bluetooth is not available',
    'This phone has no Bluetooth Low Energy. You can still work on profiles.',
  ],
  [ErrorCode.PERMISSION_DENIED]: [
    'Bluetooth permission needed',
    'Cellwright uses Bluetooth to find and talk to your BMS. Allow it in the system settings. Android calls it Nearby devices, or Location on older phones.',
  ],
  [ErrorCode.LOCATION_OFF]: [
    'Location is off',
    'Android 11 and older find Bluetooth devices only while Location is on. Turn it on and scan again. Cellwright never reads your location.',
  ],
  [ErrorCode.SCAN_THROTTLED]: [
    'Too many scans in a row',
    'Android allows five scans in 30 seconds. Wait half a minute and scan again.',
  ],
  [ErrorCode.SCAN_FAILED]: [
    'The scan failed',
    'Turn Bluetooth off and on, then scan again.',
  ],
  [ErrorCode.CONNECTION_TIMEOUT]: [
    'Connection timed out',
    'A BMS accepts one phone at a time. Close other BMS apps, move closer and try again.',
  ],
  [ErrorCode.CONNECTION_CANCELLED]: [
    'Connection cancelled',
    'Connect again when you are ready.',
  ],
  [ErrorCode.CONNECTION_FAILED]: [
    'Connection failed',
    'Check that the BMS is on and in range, close other BMS apps and try again.',
  ],
  [ErrorCode.CONNECTION_LOST]: [
    'Connection lost',
    'Move closer to the battery and reconnect.',
  ],
  [ErrorCode.UNRECOGNIZED_DEVICE]: [
    'Not a supported BMS',
    'Cellwright does not recognise this device. Settings lists the supported boards under About.',
  ],
  [ErrorCode.UNSUPPORTED_DEVICE]: [
    'Not a supported BMS',
    ({ description }) =>
      `This is ${description}. Cellwright cannot work with it.`,
  ],
  [ErrorCode.RESPONSE_TIMEOUT]: [
    'Device did not respond',
    'Check that the BMS is awake and in range, then try again.',
  ],
  [ErrorCode.REQUEST_REJECTED]: [
    'The device refused',
    'The BMS did not accept a request. Its settings may be locked by the pack builder.',
  ],
  [ErrorCode.INVALID_FRAME]: [
    'The reply made no sense',
    'The BMS sent data that Cellwright cannot read. Move closer and try again.',
  ],
  [ErrorCode.WRITE_NOT_ALLOWED]: [
    'This value cannot be written',
    'Cellwright stopped before sending a value that this board cannot hold.',
  ],
  [ErrorCode.PASSCODE_CANCELLED]: [
    'The device is locked',
    'Try again and enter its passcode. The owner or the pack builder has it.',
  ],
  [ErrorCode.DEVICE_LOCKED]: [
    'The device is locked',
    'The BMS refuses access to its settings. Ask the pack builder to unlock it.',
  ],
  [ErrorCode.ADDRESS_UNKNOWN]: [
    'The device is locked',
    'To unlock it, tap Scan and choose it under Nearby.',
  ],
  [ErrorCode.STALE_READING]: [
    'No fresh reading',
    'A snapshot needs a reading from the last 5 seconds.',
  ],
  [ErrorCode.SETTINGS_CHANGED]: [
    'The device changed since you reviewed it',
    describeMismatches,
  ],
  [ErrorCode.READ_BACK_MISMATCH]: [
    'Read-back does not match',
    describeMismatches,
  ],
  [ErrorCode.APP_TERMINATED]: [
    'The app was closed during the transfer',
    'The result could not be verified.',
  ],
  [ErrorCode.STORAGE_FAILED]: [
    'Could not use the phone’s storage',
    'Free up some space and try again.',
  ],
  [ErrorCode.DATABASE_TOO_NEW]: [
    'Update Cellwright',
    'A newer version of the app saved your data. It is untouched, and opens again after the update.',
  ],
  [ErrorCode.FILE_EMPTY]: [
    'The file is empty',
    'Ask for the profile again, or choose another file.',
  ],
  [ErrorCode.FILE_TOO_LARGE]: [
    'The file is too large',
    `A profile file is at most ${MAX_PROFILE_FILE_BYTES / 1024} KiB. Choose the exported .json file.`,
  ],
  [ErrorCode.FILE_NOT_UTF8]: [
    'The file is not UTF-8 text',
    'If it is a profile, save it as UTF-8 and import it again.',
  ],
  [ErrorCode.FILE_READ_FAILED]: [
    'Could not read the file',
    'Save a copy on this phone and import that.',
  ],
  [ErrorCode.FILE_WRITE_FAILED]: [
    'Could not write the file',
    'Free up some space and try again.',
  ],
  [ErrorCode.SHARE_FAILED]: ['Could not open the share sheet', 'Try again.'],
  [ErrorCode.UNEXPECTED]: [
    'Something went wrong',
    'Your saved data is safe. Try again.',
  ],
};

/** Maps a serialized error to the `{title, body}` that users see. */
export function describeError({ code, details }, tempUnit = 'C') {
  const [title, body] = MESSAGES[code] ?? MESSAGES[ErrorCode.UNEXPECTED];
  return {
    title,
    body: typeof body === 'function' ? body(details, tempUnit) : body,
  };
}

export function getErrorText(error) {
  const { title, body } = describeError(error);
  return `${title}. ${body}`;
}

export function describeLogError({ error, errorDetails }, tempUnit) {
  return describeError({ code: error, details: errorDetails }, tempUnit);
}
