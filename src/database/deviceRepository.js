import { createTableMapper } from './tableMapper';

const mapper = createTableMapper({
  tableName: 'devices',
  columns: [
    'id',
    'name',
    'maker',
    'model',
    'firmwareVersion',
    'serialNumber',
    'lastSeenAt',
    'lastConnectedAt',
    'nickname',
  ],
});

export function createDeviceRepository(database) {
  return {
    listAll() {
      return database.execute('SELECT * FROM devices');
    },

    async save(device) {
      await database.executeBatch([mapper.createUpsert(device)]);
    },

    /** Sets only the columns that `changes` names. */
    async update(id, changes) {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      await database.execute(
        `UPDATE devices SET ${assignments.join(', ')} WHERE id = ?`,
        [...Object.values(changes), id],
      );
    },
  };
}
