import { hasGapBetween } from './readingHistory';

function listExtremes({ lowest, highest }) {
  if (lowest === highest) {
    return [lowest];
  }
  return lowest.timeMs < highest.timeMs ? [lowest, highest] : [highest, lowest];
}

/**
 * Returns the runs of `{timeMs, value}` between gaps. Of the readings within
 * one `bucketMs`, the lowest and the highest remain. A reading for which
 * `getValue(status)` is undefined is a gap.
 */
export function downsampleSeries(readings, getValue, bucketMs) {
  const runs = [];
  let previous = null;
  for (const reading of readings) {
    const point = { timeMs: reading.timeMs, value: getValue(reading.status) };
    if (point.value === undefined) {
      previous = null;
      continue;
    }
    if (previous === null || hasGapBetween(previous, reading)) {
      runs.push([]);
    }
    previous = reading;

    const buckets = runs.at(-1);
    const bucket = buckets.at(-1);
    const bucketIndex = Math.floor(point.timeMs / bucketMs);
    if (bucket?.bucketIndex !== bucketIndex) {
      buckets.push({ bucketIndex, lowest: point, highest: point });
    } else if (point.value < bucket.lowest.value) {
      bucket.lowest = point;
    } else if (point.value >= bucket.highest.value) {
      bucket.highest = point;
    }
  }
  return runs.map(buckets => buckets.flatMap(listExtremes));
}
