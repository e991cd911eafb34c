const MAX_AGE_MS = 1000;

/** Holds the newest reading until it is taken once or is too old to report. */
export function createReadingCache() {
  let entry = null;

  return {
    put(reading) {
      entry = { reading, receivedAtMs: Date.now() };
    },
    take() {
      const isFresh =
        entry && Math.abs(Date.now() - entry.receivedAtMs) <= MAX_AGE_MS;
      const reading = isFresh ? entry.reading : null;
      entry = null;
      return reading;
    },
  };
}
