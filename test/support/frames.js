import { extractFrames } from '../../src/bms/frameParser';

export function parseHex(hex) {
  return Buffer.from(hex.replaceAll(' ', ''), 'hex');
}

export function formatHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}

/** Returns the frames of `chunks` and the length of the longest remainder. */
export function parseChunks(formats, chunks) {
  const frames = [];
  let remainder = [];
  let maxRemainderLength = 0;
  for (const chunk of chunks) {
    const result = extractFrames(formats, remainder, Uint8Array.from(chunk));
    frames.push(...result.frames);
    remainder = result.remainder;
    maxRemainderLength = Math.max(maxRemainderLength, remainder.length);
  }
  return { frames, maxRemainderLength };
}
