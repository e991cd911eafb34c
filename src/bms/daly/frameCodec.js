import crc16modbus from 'crc/calculators/crc16modbus';
import {
  appendByteSum,
  createView,
  encodeWord,
  hasValidByteSum,
} from '../bytes';

// This codec has no encoder for a write function, so no write can be sent.

const ADDRESS = 0xd2;
const READ_FUNCTION = 0x03;
const READ_EXCEPTION = 0x83;

const VARIANT_81 = { requestAddress: 0x81, replyAddress: 0x51 };
const VARIANT_81_STATUS_BLOCK = { firstRegister: 0x00, registerCount: 64 };
// Start byte, sender, command (pack status), data length.
const VARIANT_A5_REQUEST_HEADER = [0xa5, 0x40, 0x90, 0x08];
const VARIANT_A5_REPLY_HEADER = [0xa5, 0x01, 0x90, 0x08];
const VARIANT_A5_DATA_LENGTH = 8;

/**
 * A reply states only its length, so every block must have a different
 * `registerCount`. None includes 0xC9 to 0xCB, which hold the passcode.
 */
export const Block = {
  STATUS: { firstRegister: 0x00, registerCount: 62 },
  EXTENDED_STATUS: { firstRegister: 0x3e, registerCount: 9 },
  SERIAL_NUMBER: { firstRegister: 0x57, registerCount: 12 },
  SETTINGS: { firstRegister: 0x80, registerCount: 41 },
  VERSIONS: { firstRegister: 0xa9, registerCount: 32 },
};

function hasValidCrc(bytes) {
  const crc = createView(bytes).getUint16(bytes.length - 2, true);
  return crc === crc16modbus(bytes.subarray(0, -2));
}

// Address, function, byte count, data, CRC (2).
const READ_REPLY = { lengthOffset: 2, fixedLength: 5, isValid: hasValidCrc };

export const FRAME_FORMATS = [
  {
    ...READ_REPLY,
    header: [ADDRESS, READ_FUNCTION],
    decode: bytes => ({ type: 'read', data: bytes.slice(3, -2) }),
  },
  {
    header: [ADDRESS, READ_EXCEPTION],
    fixedLength: 5,
    isValid: hasValidCrc,
    decode: bytes => ({ type: 'exception', code: bytes[2] }),
  },
  {
    ...READ_REPLY,
    header: [VARIANT_81.replyAddress, READ_FUNCTION],
    decode: () => ({ type: 'variant81' }),
  },
  {
    header: VARIANT_A5_REPLY_HEADER,
    fixedLength: VARIANT_A5_REPLY_HEADER.length + VARIANT_A5_DATA_LENGTH + 1,
    isValid: hasValidByteSum,
    decode: () => ({ type: 'variantA5' }),
  },
];

function encodeRead(address, { firstRegister, registerCount }) {
  const body = Uint8Array.of(
    address,
    READ_FUNCTION,
    ...encodeWord(firstRegister),
    ...encodeWord(registerCount),
  );
  return Uint8Array.of(...body, ...encodeWord(crc16modbus(body)).reverse());
}

export function createReadRequest(block) {
  return {
    name: `Daly read from register 0x${block.firstRegister.toString(16)}`,
    bytes: encodeRead(ADDRESS, block),
    isReply: ({ type, data }) =>
      type === 'exception' || data?.length === 2 * block.registerCount,
  };
}

/** Status reads of Daly's other protocols, sent only to name the device. */
export const VARIANT_REQUESTS = [
  {
    description: 'a Daly board that uses the newer 0x81 protocol',
    bytes: encodeRead(VARIANT_81.requestAddress, VARIANT_81_STATUS_BLOCK),
    isReply: ({ type }) => type === 'variant81',
  },
  {
    description: 'a Daly board that uses the older 0xA5 protocol',
    bytes: appendByteSum([
      ...VARIANT_A5_REQUEST_HEADER,
      ...new Uint8Array(VARIANT_A5_DATA_LENGTH),
    ]),
    isReply: ({ type }) => type === 'variantA5',
  },
];
