import {
  appendByteSum,
  createView,
  decodeWords,
  encodeText,
  encodeWord,
  hasValidByteSum,
  startsWithBytes,
  sumBytes,
} from '../bytes';

const START_BYTE = 0xdd;
const END_BYTE = 0x77;
const READ = 0xa5;
const WRITE = 0x5a;
const MODULE_HEADER = [0xff, 0xaa];
const BLOCK_ADDRESS_LENGTH = 3;

const FACTORY_MODE_KEY = 0x5678;
const EXIT_WITHOUT_SAVE = 0x0000;
const EXIT_AND_SAVE = 0x2828;
const SAVE_DURATION_MS = 3500;

export const PASSWORD_LENGTH = 6;

export const Register = {
  CHIP_TYPE: 0x00, // When read
  ENTER_FACTORY_MODE: 0x00, // When written
  EXIT_FACTORY_MODE: 0x01,
  BASIC_INFO: 0x03,
  CELL_VOLTAGES: 0x04,
  MODEL: 0x05,
  PASSWORD: 0x06,
  BARCODE: 0xa2,
  COUNTERS: 0xaa,
  PARAMETER_BLOCK: 0xfa,
};

export const Status = {
  OK: 0x00,
  UNKNOWN_REGISTER: 0x80,
  NOT_PERMITTED: 0x81,
  UNKNOWN_INDEX: 0x82,
  WRONG_PASSWORD: 0x83,
};

const ModuleCommand = {
  APP_KEY: 0x15,
  RANDOM_BYTE: 0x17,
  PASSWORD: 0x18,
};

function computeChecksum(bytes) {
  return (0x10000 - sumBytes(bytes)) % 0x10000;
}

export const FRAME_FORMATS = [
  {
    // DD, register, status, length, data, checksum (2), 77
    header: [START_BYTE],
    lengthOffset: 3,
    fixedLength: 7,
    isValid: bytes =>
      bytes[bytes.length - 1] === END_BYTE &&
      createView(bytes).getUint16(bytes.length - 3) ===
        computeChecksum(bytes.subarray(2, -3)),
    decode: bytes => ({
      register: bytes[1],
      status: bytes[2],
      data: bytes.slice(4, -3),
    }),
  },
  {
    // From the radio module: FF AA, command, length, data, checksum
    header: MODULE_HEADER,
    lengthOffset: 3,
    fixedLength: 5,
    isValid: bytes => bytes[3] === 1 && hasValidByteSum(bytes.subarray(2)),
    decode: bytes => ({ command: bytes[2], result: bytes[4] }),
  },
];

export function formatByte(byte) {
  return `0x${byte.toString(16).padStart(2, '0')}`;
}

/** True for the reply of an early board that puts 0xA5 in the register byte. */
export function lacksRegister(frame) {
  return frame.register === READ;
}

function createRequest(operation, register, data, isExpectedData) {
  const body = [register, data.length, ...data];
  const checksum = encodeWord(computeChecksum(body));
  const verb = operation === READ ? 'read' : 'write';
  return {
    name: `JBD ${verb} of register ${formatByte(register)}`,
    bytes: Uint8Array.of(START_BYTE, operation, ...body, ...checksum, END_BYTE),
    isReply: frame =>
      frame.register === register &&
      (frame.status !== Status.OK || isExpectedData(frame.data)),
  };
}

/**
 * A reply that lacks its register could answer any earlier read, so it counts
 * only if `isRecognizable(data)` identifies the register from the content.
 */
export function createReadRequest(register, isRecognizable = () => false) {
  const request = createRequest(READ, register, [], () => true);
  return {
    ...request,
    isReply: frame =>
      request.isReply(frame) ||
      (lacksRegister(frame) && isRecognizable(frame.data)),
  };
}

export function createWordReadRequest(register) {
  return createRequest(READ, register, [], data => data.length === 2);
}

function createWriteRequest(register, bytes) {
  return createRequest(WRITE, register, bytes, data => data.length === 0);
}

export function createWordWriteRequest(register, word) {
  return createWriteRequest(register, encodeWord(word));
}

export function createPasswordRequest(passwordBytes) {
  return createWriteRequest(Register.PASSWORD, [
    PASSWORD_LENGTH,
    ...passwordBytes,
  ]);
}

/** All blocks share register 0xFA, so the reply must echo index and count. */
export function createBlockReadRequest(firstIndex, wordCount) {
  const address = [...encodeWord(firstIndex), wordCount];
  return createRequest(
    READ,
    Register.PARAMETER_BLOCK,
    address,
    data =>
      startsWithBytes(data, address) &&
      data.length === BLOCK_ADDRESS_LENGTH + 2 * wordCount,
  );
}

export function getBlockContent(data) {
  return data.subarray(BLOCK_ADDRESS_LENGTH);
}

/** Returns a map from index to word. */
export function decodeBlock(data) {
  const [firstIndex] = decodeWords(data);
  const words = decodeWords(getBlockContent(data));
  return new Map(words.map((word, offset) => [firstIndex + offset, word]));
}

/** Real boards acknowledge with no data; the maker's document echoes the address. */
export function createBlockWriteRequest(index, word) {
  const address = [...encodeWord(index), 1];
  return createRequest(
    WRITE,
    Register.PARAMETER_BLOCK,
    [...address, ...encodeWord(word)],
    data =>
      data.length === 0 ||
      (data.length === BLOCK_ADDRESS_LENGTH && startsWithBytes(data, address)),
  );
}

function createModuleRequest(command, data = []) {
  const body = appendByteSum([command, data.length, ...data]);
  return {
    name: `JBD module command ${formatByte(command)}`,
    bytes: Uint8Array.of(...MODULE_HEADER, ...body),
    isReply: frame => frame.command === command,
  };
}

export function createAppKeyRequest(appKey) {
  return createModuleRequest(ModuleCommand.APP_KEY, encodeText(appKey));
}

export function createModulePasswordRequest(password, address, randomByte) {
  const data = encodeText(password).map(
    // eslint-disable-next-line no-bitwise
    (byte, index) => ((byte ^ address[index]) + randomByte) % 256,
  );
  return createModuleRequest(ModuleCommand.PASSWORD, data);
}

/** Opens the module exchange. The key is a protocol constant, not a secret. */
export const DEFAULT_APP_KEY_REQUEST = createAppKeyRequest('000000');

export const RANDOM_BYTE_REQUEST = createModuleRequest(
  ModuleCommand.RANDOM_BYTE,
);

export const ENTER_REQUEST = createWordWriteRequest(
  Register.ENTER_FACTORY_MODE,
  FACTORY_MODE_KEY,
);

export const EXIT_REQUEST = createWordWriteRequest(
  Register.EXIT_FACTORY_MODE,
  EXIT_WITHOUT_SAVE,
);

export const SAVE_REQUEST = {
  ...createWordWriteRequest(Register.EXIT_FACTORY_MODE, EXIT_AND_SAVE),
  pauseAfter: { durationMs: SAVE_DURATION_MS },
};
