import { v4 as createUuid } from 'uuid';
import { createSnapshot } from '../domain/status/snapshot';

// An alarm that starts again within this time counts towards its last event.
const REPEAT_WINDOW_MS = 60 * 1000;
const SNAPSHOT_NOTE = 'Saved when the alarm started';

/** Stores an event for each of `alarmKeys`, with `reading` as their snapshot. */
export async function recordAlarmEvents(
  alarmEventRepository,
  { deviceId, reading, alarmKeys },
) {
  const snapshot = createSnapshot(deviceId, reading, SNAPSHOT_NOTE);
  const newEvents = [];
  for (const alarmKey of alarmKeys) {
    const latest = await alarmEventRepository.findLatest(deviceId, alarmKey);
    const isRepeat =
      latest !== null &&
      Math.abs(reading.timeMs - Date.parse(latest.lastStartedAt)) <=
        REPEAT_WINDOW_MS;
    if (isRepeat) {
      await alarmEventRepository.addOccurrence(latest.id, snapshot.takenAt);
    } else {
      newEvents.push({
        id: createUuid(),
        deviceId,
        snapshotId: snapshot.id,
        alarmKey,
        startedAt: snapshot.takenAt,
        lastStartedAt: snapshot.takenAt,
        occurrenceCount: 1,
      });
    }
  }
  if (newEvents.length > 0) {
    await alarmEventRepository.saveWithSnapshot(newEvents, snapshot);
  }
}
