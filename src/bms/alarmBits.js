import { createUnknownAlarmKey } from '../domain/alarms';
import { listSetBits } from './bytes';

/**
 * Maps the set bits of `value` through `alarmKeys`, which is indexed by bit.
 * `firstFlagIndex` keeps the unknown bits of different words distinct.
 */
export function decodeAlarmBits(value, alarmKeys, firstFlagIndex = 0) {
  return listSetBits(value).map(
    bitIndex =>
      alarmKeys[bitIndex] ?? createUnknownAlarmKey(firstFlagIndex + bitIndex),
  );
}
