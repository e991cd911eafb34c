import { getAlarm } from '../alarms';

/** `[label, count]` for each counter above zero, the highest first. */
export function listCounterRows(counters) {
  return Object.entries(counters)
    .filter(([, count]) => count > 0)
    .sort(([, left], [, right]) => right - left)
    .map(([key, count]) => [
      key === 'restart' ? 'Restarts' : getAlarm(key).label,
      count,
    ]);
}
