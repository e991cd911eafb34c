export const HISTORY_DURATION_MS = 60 * 60 * 1000;

// One hour at the shortest poll period. It bounds memory if the clock stalls.
const MAX_READING_COUNT = 3601;

// A reading that is late by more than one and a half poll periods follows a gap.
const GAP_PERIOD_FACTOR = 2.5;

/** A reading is `{timeMs, pollPeriodMs, status}`. `readings` ascends in time. */
export function appendReading(readings, reading) {
  const retained = readings.filter(
    ({ timeMs }) =>
      timeMs <= reading.timeMs &&
      reading.timeMs - timeMs <= HISTORY_DURATION_MS,
  );
  retained.push(reading);
  return retained.slice(-MAX_READING_COUNT);
}

export function hasGapBetween(previous, next) {
  return (
    next.timeMs - previous.timeMs > GAP_PERIOD_FACTOR * previous.pollPeriodMs
  );
}
