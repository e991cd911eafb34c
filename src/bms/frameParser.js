function matchesHeader(buffer, start, { header }) {
  return header.every(
    (byte, index) =>
      start + index >= buffer.length || buffer[start + index] === byte,
  );
}

function getFrameEnd(buffer, start, { fixedLength, lengthOffset }) {
  if (lengthOffset === undefined) {
    return start + fixedLength;
  }
  return start + fixedLength + (buffer[start + lengthOffset] ?? Infinity);
}

/**
 * Reassembles a byte stream. Returns the decoded `frames` that end in `chunk`,
 * and the `remainder` to pass with the next chunk.
 *
 * A format is `{header, fixedLength, lengthOffset?, isValid, decode}`. A frame
 * has `fixedLength` bytes, plus the value of the byte at `lengthOffset`.
 *
 * Each header is an independent candidate. A false header that claims a long
 * frame therefore delays no frame behind it, the result does not depend on the
 * chunking, and the remainder is shorter than the longest frame.
 */
export function extractFrames(formats, remainder, chunk) {
  const buffer = new Uint8Array(remainder.length + chunk.length);
  buffer.set(remainder);
  buffer.set(chunk, remainder.length);

  const matches = [];
  let remainderStart = buffer.length;
  buffer.forEach((_, start) => {
    const format = formats.find(entry => matchesHeader(buffer, start, entry));
    if (!format) {
      return;
    }
    const end = getFrameEnd(buffer, start, format);
    if (end > buffer.length) {
      remainderStart = Math.min(remainderStart, start);
      return;
    }
    const bytes = buffer.subarray(start, end);
    if (end > remainder.length && format.isValid(bytes)) {
      matches.push({ end, frame: format.decode(bytes) });
    }
  });

  matches.sort((left, right) => left.end - right.end);
  return {
    frames: matches.map(({ frame }) => frame),
    remainder: buffer.slice(remainderStart),
  };
}
