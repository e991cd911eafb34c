/** Big-endian 16-bit words; a negative value is in two's complement. */
export function encodeWords(values) {
  const view = new DataView(new ArrayBuffer(values.length * 2));
  values.forEach((value, index) =>
    view.setUint16(index * 2, Math.round(value)),
  );
  return [...new Uint8Array(view.buffer)];
}

export function readWord(bytes, offset) {
  return bytes[offset] * 0x100 + bytes[offset + 1];
}

/** ASCII, cut or padded with NUL to `byteCount`. */
export function encodeText(text, byteCount = text.length) {
  return [...text.padEnd(byteCount, '\0').slice(0, byteCount)].map(character =>
    character.charCodeAt(0),
  );
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function appendByteSum(bytes) {
  return [...bytes, sumValues(bytes) % 0x100];
}

export function hasValidByteSum(frame) {
  return sumValues(frame.slice(0, -1)) % 0x100 === frame[frame.length - 1];
}

/** The 16-bit word `wordIndex` of a bit field in which `bitIndices` are set. */
export function createMaskWord(bitIndices, wordIndex = 0) {
  return sumValues(
    [...new Set(bitIndices)]
      .filter(bitIndex => Math.floor(bitIndex / 16) === wordIndex)
      .map(bitIndex => 2 ** (bitIndex % 16)),
  );
}

/** Inverts the second-last byte, which every family's checksum detects. */
export function corruptFrame(frame) {
  return frame.map((byte, index) =>
    index === frame.length - 2 ? 0xff - byte : byte,
  );
}
