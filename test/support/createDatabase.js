import initSqlJs from 'sql.js';
import { createSqlDatabase } from '../../dev/adapters/sqlDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';

export const FIRST_PAGE = { limit: 100, offset: 0 };

export async function createEmptyDatabase() {
  return createSqlDatabase(await initSqlJs());
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  return database;
}
