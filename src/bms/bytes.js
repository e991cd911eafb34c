export function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function sumBytes(bytes) {
  return bytes.reduce((sum, byte) => sum + byte, 0);
}

/** Appends the sum of `bytes` modulo 256. */
export function appendByteSum(bytes) {
  return Uint8Array.of(...bytes, sumBytes(bytes) % 256);
}

/** Tests that the last byte is the sum of the others modulo 256. */
export function hasValidByteSum(bytes) {
  return sumBytes(bytes.subarray(0, -1)) % 256 === bytes[bytes.length - 1];
}

export function startsWithBytes(bytes, prefix, offset = 0) {
  return prefix.every((byte, index) => bytes[offset + index] === byte);
}

export function includesBytes(bytes, sequence) {
  return bytes.some((_, offset) => startsWithBytes(bytes, sequence, offset));
}

/** Encodes an unsigned 16-bit value, high byte first. */
export function encodeWord(word) {
  return [Math.floor(word / 256), word % 256];
}

/** Decodes unsigned 16-bit values, high byte first. */
export function decodeWords(bytes) {
  const view = createView(bytes);
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    view.getUint16(2 * index),
  );
}

export function getBitField(value, { shift, width }) {
  return Math.floor(value / 2 ** shift) % 2 ** width;
}

export function setBitField(value, bits, fieldValue) {
  return value + (fieldValue - getBitField(value, bits)) * 2 ** bits.shift;
}

export function isBitSet(value, bitIndex) {
  return getBitField(value, { shift: bitIndex, width: 1 }) === 1;
}

/** The indices of the set bits of an unsigned 32-bit value, ascending. */
export function listSetBits(value) {
  return Array.from({ length: 32 }, (_, bitIndex) => bitIndex).filter(
    bitIndex => isBitSet(value, bitIndex),
  );
}

export function encodeText(text) {
  return Array.from(text, character => character.charCodeAt(0));
}

/** Decodes one character per byte, up to the first NUL. */
export function decodeText(bytes) {
  return String.fromCharCode(...bytes).split('\0')[0];
}

export function isPrintableText(text) {
  return /^[ -~]+$/.test(text);
}

/** The printable ASCII characters of a text field, or null if it has none. */
export function decodeLabel(bytes) {
  return [...decodeText(bytes)].filter(isPrintableText).join('').trim() || null;
}
