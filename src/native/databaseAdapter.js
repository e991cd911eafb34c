import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { ErrorCode } from '../domain/errors';
import { runIgnoringErrors, runWithErrorCode } from './nativeErrors';

const DATABASE_NAME = 'cellwright.sqlite';
const DATABASE_SUBDIRECTORY = 'database';

async function openConnection() {
  if (Platform.OS === 'ios') {
    // RNNitroSQLite_DatabaseLocation in Info.plist selects Application Support.
    await RNFS.mkdir(
      `${RNFS.LibraryDirectoryPath}/Application Support/${DATABASE_SUBDIRECTORY}`,
      { NSURLIsExcludedFromBackupKey: true },
    );
  }
  // The native handle outlives a JavaScript reload and would make open() throw.
  // close() throws when there is no such handle.
  await runIgnoringErrors(() => NitroSQLite.native.close(DATABASE_NAME));
  return open({ name: DATABASE_NAME, location: DATABASE_SUBDIRECTORY });
}

// nitro-sqlite reads `params: []` as zero parameter sets and skips the statement.
function toBatchCommand({ sql, params = [] }) {
  return params.length > 0 ? { query: sql, params } : { query: sql };
}

export function createDatabaseAdapter() {
  const mutex = new Mutex();
  let connection = null;

  // The mutex keeps concurrent first calls from opening the database twice.
  function runWithConnection(operation) {
    return runWithErrorCode(ErrorCode.STORAGE_FAILED, () =>
      mutex.runExclusive(async () => {
        connection ??= await openConnection();
        return operation();
      }),
    );
  }

  return {
    async execute(sql, params = []) {
      const result = await runWithConnection(() =>
        connection.executeAsync(sql, params),
      );
      return result.rows._array;
    },

    async executeBatch(statements) {
      // nitro-sqlite throws on an empty batch.
      if (statements.length > 0) {
        await runWithConnection(() =>
          connection.executeBatchAsync(statements.map(toBatchCommand)),
        );
      }
    },
  };
}
