import { appendByteSum, hasValidByteSum, includesBytes } from '../bytes';

const COMMAND_HEADER = [0xaa, 0x55, 0x90, 0xeb];
const DATA_HEADER = [0x55, 0xaa, 0xeb, 0x90];
const COMMAND_LENGTH = 20;
const DATA_LENGTH = 300;
const TYPE_OFFSET = 4;
const ACK_REGISTER = 0xc8;
const ACK_STATUS_OFFSET = 6;
const ACK_ACCEPTED = 0x01;

const DATA_TYPES = { 1: 'settings', 2: 'status', 3: 'deviceInfo' };

export const Command = { READ_SETTINGS: 0x96, READ_DEVICE_INFO: 0x97 };

/**
 * After a lost notification, the next frame fills up the 300 bytes, and the
 * 8-bit checksum accepts 1 in 256 of those. Such a frame has a second header.
 */
function containsSecondHeader(bytes) {
  return [DATA_HEADER, COMMAND_HEADER].some(header =>
    includesBytes(bytes.subarray(1), header),
  );
}

export const FRAME_FORMATS = [
  {
    header: DATA_HEADER,
    fixedLength: DATA_LENGTH,
    isValid: bytes => hasValidByteSum(bytes) && !containsSecondHeader(bytes),
    decode: bytes => ({
      type: DATA_TYPES[bytes[TYPE_OFFSET]] ?? 'other',
      bytes: bytes.slice(),
    }),
  },
  {
    header: [...COMMAND_HEADER, ACK_REGISTER],
    fixedLength: COMMAND_LENGTH,
    isValid: hasValidByteSum,
    decode: bytes => ({
      type: 'ack',
      isAccepted: bytes[ACK_STATUS_OFFSET] === ACK_ACCEPTED,
    }),
  },
];

export function encodeCommand(register, valueBytes = []) {
  const body = new Uint8Array(COMMAND_LENGTH - 1);
  body.set([...COMMAND_HEADER, register, valueBytes.length, ...valueBytes]);
  return appendByteSum(body);
}
