import { createSnapshotUpsert } from './snapshotRepository';
import { createTableMapper } from './tableMapper';

const mapper = createTableMapper({
  tableName: 'alarmEvents',
  columns: [
    'id',
    'deviceId',
    'snapshotId',
    'alarmKey',
    'startedAt',
    'lastStartedAt',
    'occurrenceCount',
  ],
});

export function createAlarmEventRepository(database) {
  return {
    async saveWithSnapshot(events, snapshot) {
      await database.executeBatch([
        createSnapshotUpsert(snapshot),
        ...events.map(mapper.createUpsert),
      ]);
    },

    async addOccurrence(id, startedAt) {
      await database.execute(
        'UPDATE alarmEvents SET occurrenceCount = occurrenceCount + 1, lastStartedAt = ? WHERE id = ?',
        [startedAt, id],
      );
    },

    /** By rowid, which a change of the phone's clock cannot disturb. */
    async findLatest(deviceId, alarmKey) {
      const [row] = await database.execute(
        'SELECT * FROM alarmEvents WHERE deviceId = ? AND alarmKey = ? ORDER BY rowid DESC LIMIT 1',
        [deviceId, alarmKey],
      );
      return row ?? null;
    },

    /** Newest first, each with the `status` at which the alarm started. */
    async listByDevice(deviceId, { limit, offset }) {
      const rows = await database.execute(
        `SELECT alarmEvents.*, snapshots.status FROM alarmEvents
         JOIN snapshots ON snapshots.id = alarmEvents.snapshotId
         WHERE alarmEvents.deviceId = ? ORDER BY startedAt DESC LIMIT ? OFFSET ?`,
        [deviceId, limit, offset],
      );
      return rows.map(row => ({ ...row, status: JSON.parse(row.status) }));
    },
  };
}
