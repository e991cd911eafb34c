import { createTableMapper } from './tableMapper';

const mapper = createTableMapper({
  tableName: 'snapshots',
  columns: ['id', 'deviceId', 'takenAt', 'note'],
  jsonColumns: ['status'],
});

export function createSnapshotUpsert({
  id,
  deviceId,
  takenAt,
  note,
  ...status
}) {
  return mapper.createUpsert({ id, deviceId, takenAt, note, status });
}

function parseSnapshot(row) {
  const { status, ...fields } = mapper.parseRow(row);
  return { ...fields, ...status };
}

export function createSnapshotRepository(database) {
  return {
    async save(snapshot) {
      await database.executeBatch([createSnapshotUpsert(snapshot)]);
    },

    async findById(id) {
      const [row] = await database.execute(
        'SELECT * FROM snapshots WHERE id = ?',
        [id],
      );
      return row ? parseSnapshot(row) : null;
    },

    /** Newest first. */
    async listByDevice(deviceId, { limit, offset }) {
      const rows = await database.execute(
        'SELECT * FROM snapshots WHERE deviceId = ? ORDER BY takenAt DESC LIMIT ? OFFSET ?',
        [deviceId, limit, offset],
      );
      return rows.map(parseSnapshot);
    },

    /** `{deviceId, snapshotCount}`, the device with the newest snapshot first. */
    countByDevice({ limit, offset }) {
      return database.execute(
        `SELECT deviceId, COUNT(*) AS snapshotCount FROM snapshots
         GROUP BY deviceId ORDER BY MAX(takenAt) DESC LIMIT ? OFFSET ?`,
        [limit, offset],
      );
    },

    async saveNote(id, note) {
      await database.execute('UPDATE snapshots SET note = ? WHERE id = ?', [
        note,
        id,
      ]);
    },

    /** Also deletes the alarm events whose reading this snapshot is. */
    async deleteById(id) {
      await database.executeBatch([
        { sql: 'DELETE FROM alarmEvents WHERE snapshotId = ?', params: [id] },
        { sql: 'DELETE FROM snapshots WHERE id = ?', params: [id] },
      ]);
    },
  };
}
