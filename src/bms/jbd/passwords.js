import { CodedError, ErrorCode } from '../../domain/errors';
import { encodeText, isPrintableText } from '../bytes';
import { PROBE_TIMEOUT_MS } from '../requestQueue';
import {
  DEFAULT_APP_KEY_REQUEST,
  PASSWORD_LENGTH,
  RANDOM_BYTE_REQUEST,
  Status,
  createAppKeyRequest,
  createModulePasswordRequest,
  createPasswordRequest,
} from './frameCodec';
import { listRadioAddresses } from './radioAddress';

const ModuleResult = { ACCEPTED: 0, REJECTED: 1, NO_PASSWORD: 2 };

function isWellFormed(password) {
  return password.length === PASSWORD_LENGTH && isPrintableText(password);
}

/** The maker specifies digit values; one implementation sets ASCII. */
function listEncodings(password) {
  const ascii = encodeText(password);
  return /^\d+$/.test(password)
    ? [Array.from(password, Number), ascii]
    : [ascii];
}

/** Resolves whether the board accepts `password` for factory mode. */
export async function submitBoardPassword(channel, password) {
  if (!isWellFormed(password)) {
    return false;
  }
  for (const bytes of listEncodings(password)) {
    const { status } = await channel.send(createPasswordRequest(bytes));
    if (status === Status.OK) {
      return true;
    }
    if (status === Status.UNKNOWN_REGISTER) {
      throw new CodedError(
        ErrorCode.DEVICE_LOCKED,
        'Factory mode is refused and the firmware has no password register',
      );
    }
  }
  return false;
}

async function submitAppKey(channel, password) {
  const { result } = await channel.send(createAppKeyRequest(password));
  return result !== ModuleResult.REJECTED;
}

async function submitModulePassword(channel, password, addresses) {
  for (const address of addresses) {
    // Restarted each time: no source says that the exchange survives a refusal.
    await channel.send(DEFAULT_APP_KEY_REQUEST);
    const { result: randomByte } = await channel.send(RANDOM_BYTE_REQUEST);
    const { result } = await channel.send(
      createModulePasswordRequest(password, address, randomByte),
    );
    if (result === ModuleResult.ACCEPTED) {
      return true;
    }
  }
  return false;
}

/**
 * Authenticates with a radio module that ignores requests while it is locked.
 * Resolves `{hasPassword}`, or null if no such module answers.
 */
export async function unlockModule(
  channel,
  { deviceRecord, promptForPasscode },
) {
  const reply = await channel.trySend({
    ...DEFAULT_APP_KEY_REQUEST,
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  if (!reply) {
    return null;
  }
  if (reply.result === ModuleResult.NO_PASSWORD) {
    return { hasPassword: false };
  }

  // A module that rejects the default app key takes the owner's secret as its key.
  const usesAppKey = reply.result === ModuleResult.REJECTED;
  const addresses = listRadioAddresses(deviceRecord);
  if (!usesAppKey && addresses.length === 0) {
    throw new CodedError(
      ErrorCode.ADDRESS_UNKNOWN,
      'Encoding the module password requires the address from an advertisement',
    );
  }
  const submitPassword = usesAppKey ? submitAppKey : submitModulePassword;
  await promptForPasscode(
    'connection',
    password =>
      isWellFormed(password) && submitPassword(channel, password, addresses),
  );
  return { hasPassword: true };
}
