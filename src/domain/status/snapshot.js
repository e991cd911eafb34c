import { v4 as createUuid } from 'uuid';

export function createSnapshot(deviceId, { timeMs, status }, note = '') {
  return {
    id: createUuid(),
    deviceId,
    takenAt: new Date(timeMs).toISOString(),
    note,
    ...status,
  };
}
