import { appendByteSum, encodeText, hasValidByteSum } from '../bytes';

const COMMAND_HEADER = [0xaa, 0x55, 0x90, 0xeb];
const DATA_HEADER = [0x55, 0xaa, 0xeb, 0x90];
const COMMAND_BYTES = 20;
const DATA_BYTES = 300;
const ACKNOWLEDGEMENT_REGISTER = 0xc8;
// Non-zero in the status and settings frames of JK02_32S only.
const VARIANT_MARKER_OFFSET = 287;

export const FrameType = { SETTINGS: 0x01, STATUS: 0x02, DEVICE_INFO: 0x03 };

/** Returns `{register, valueBytes, value}`, or null for a malformed frame. */
export function decodeCommand(bytes) {
  const isValid =
    bytes.length === COMMAND_BYTES &&
    COMMAND_HEADER.every((byte, index) => bytes[index] === byte) &&
    hasValidByteSum(bytes);
  if (!isValid) {
    return null;
  }
  const [register, valueBytes, ...payload] = bytes.slice(COMMAND_HEADER.length);
  const view = new DataView(Uint8Array.from(payload).buffer);
  const value = valueBytes === 1 ? view.getInt8(0) : view.getInt32(0, true);
  return { register, valueBytes, value };
}

export function encodeAcknowledgement(isAccepted) {
  const bytes = new Uint8Array(COMMAND_BYTES - 1);
  bytes.set([
    ...COMMAND_HEADER,
    ACKNOWLEDGEMENT_REGISTER,
    1,
    Number(isAccepted),
  ]);
  return appendByteSum([...bytes]);
}

/** Builds a 300-byte data frame. Numbers are little-endian and can be negative. */
export function createFrameWriter(type, counter) {
  const bytes = new Uint8Array(DATA_BYTES - 1);
  const view = new DataView(bytes.buffer);
  bytes.set([...DATA_HEADER, type, counter]);
  return {
    setInt8: (offset, value) => view.setInt8(offset, Math.round(value)),
    setInt16: (offset, value) => view.setInt16(offset, Math.round(value), true),
    setInt32: (offset, value) => view.setInt32(offset, Math.round(value), true),
    setFloat32: (offset, value) => view.setFloat32(offset, value, true),
    setText: (offset, byteCount, text) =>
      bytes.set(encodeText(text, byteCount), offset),
    setVariantMarker: variant =>
      view.setUint8(VARIANT_MARKER_OFFSET, variant === 'JK02_32S' ? 0xfe : 0),
    toBytes: () => appendByteSum([...bytes]),
  };
}

export function encodeDeviceInfo(identity, counter) {
  const frame = createFrameWriter(FrameType.DEVICE_INFO, counter);
  frame.setText(6, 16, identity.model);
  frame.setText(22, 8, identity.hardwareVersion);
  frame.setText(30, 8, identity.softwareVersion);
  frame.setInt32(38, 8640000); // Uptime in s
  frame.setInt32(42, 6); // Power-on count
  frame.setText(46, 16, identity.name ?? '');
  frame.setText(62, 16, identity.devicePasscode);
  frame.setText(78, 8, '240918'); // Manufacture date
  frame.setText(86, 16, identity.serialNumber);
  frame.setText(118, 16, identity.settingsPasscode);
  return frame.toBytes();
}
