import { getNameKey } from '../domain/profile/profileName';
import { createTableMapper } from './tableMapper';

const COLUMNS = [
  'id',
  'name',
  'chemistry',
  'cellCount',
  'capacityAh',
  'schemaVersion',
  'notes',
  'createdAt',
  'updatedAt',
  'sourceDeviceId',
];

// SQLite folds the case of ASCII only, so uniqueness rests on `nameKey`.
const mapper = createTableMapper({
  tableName: 'profiles',
  columns: [...COLUMNS, 'nameKey'],
  jsonColumns: ['params'],
});

export function createProfileRepository(database) {
  return {
    async listAll() {
      const rows = await database.execute(
        `SELECT ${COLUMNS.join(', ')}, params FROM profiles`,
      );
      return rows.map(mapper.parseRow);
    },

    async save(profile) {
      await database.executeBatch([
        mapper.createUpsert({ ...profile, nameKey: getNameKey(profile.name) }),
      ]);
    },

    async deleteById(id) {
      await database.execute('DELETE FROM profiles WHERE id = ?', [id]);
    },
  };
}
