import { getSetting } from '../../src/domain/parameters';
import { formatHex, parseChunks, parseHex } from '../support/frames';

export function parseCapture(formats, { chunks }) {
  return parseChunks(formats, chunks.map(parseHex)).frames;
}

/**
 * Compares each expected field that the app uses: one that `actual` has, or a
 * setting of the parameter table. A capture states an absent setting as null.
 */
export function expectFields(actual, expected) {
  const keys = Object.keys(expected).filter(
    key => key in actual || getSetting(key),
  );
  const pickFields = source =>
    Object.fromEntries(keys.map(key => [key, source[key] ?? null]));

  expect(pickFields(actual)).toEqual(pickFields(expected));
}

export function expectStatus(status, expected) {
  expect(status).not.toBeNull();
  expectFields({ ...status, cellCount: status.cellVoltagesV.length }, expected);
}

/** The app's request equals the captured one, if any, and accepts the reply. */
export function expectExchange(request, capturedHex, reply) {
  if (capturedHex) {
    expect(formatHex(request.bytes)).toBe(capturedHex.toLowerCase());
  }
  expect(request.isReply(reply)).toBe(true);
}
