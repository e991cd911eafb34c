import { CodedError, ErrorCode } from '../domain/errors';
import { MIGRATIONS } from './migrations';

/** Applies each pending migration and its version number in one transaction. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await database.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new CodedError(
      ErrorCode.DATABASE_TOO_NEW,
      `Database version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.executeBatch(
      [...migrations[version], `PRAGMA user_version = ${version + 1}`].map(
        sql => ({ sql }),
      ),
    );
  }
}
