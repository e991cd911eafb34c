import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createDatabaseAdapter } from '../../src/native/databaseAdapter';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { native: { close: jest.fn() } },
  open: jest.fn(),
}));

const SQL = 'SELECT id FROM profiles';
const ROWS = [{ id: 'a' }];

let connection;
let database;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  connection = {
    executeAsync: jest
      .fn()
      .mockResolvedValue({ rows: { _array: ROWS, length: 1 } }),
    executeBatchAsync: jest.fn().mockResolvedValue({ rowsAffected: 1 }),
  };
  open.mockReturnValue(connection);
  NitroSQLite.native.close.mockImplementation(() => {
    throw new Error('Database is not open');
  });
  database = createDatabaseAdapter();
});

test('does not open the database before the first use', () => {
  expect(open).not.toHaveBeenCalled();
});

test('resolves the rows as an array', async () => {
  expect(await database.execute(SQL)).toEqual(ROWS);
});

test('binds parameters', async () => {
  await database.execute('SELECT ?', ['a']);

  expect(connection.executeAsync).toHaveBeenCalledWith('SELECT ?', ['a']);
});

test('opens the database once for concurrent first calls', async () => {
  await Promise.all([database.execute(SQL), database.execute(SQL)]);

  expect(open).toHaveBeenCalledTimes(1);
});

test('closes a handle that outlived a JavaScript reload', async () => {
  open.mockImplementation(() => {
    throw new Error('Database is already open');
  });
  NitroSQLite.native.close.mockImplementation(() =>
    open.mockImplementation(() => connection),
  );

  expect(await database.execute(SQL)).toEqual(ROWS);
});

test("excludes the database's directory from iOS backups", async () => {
  await database.execute(SQL);

  const [{ location }] = open.mock.lastCall;
  expect(RNFS.mkdir).toHaveBeenCalledWith(
    `/Library/Application Support/${location}`,
    { NSURLIsExcludedFromBackupKey: true },
  );
});

test('leaves the directory to the library on Android', async () => {
  Platform.OS = 'android';

  await database.execute(SQL);

  expect(RNFS.mkdir).not.toHaveBeenCalled();
});

test('opens the database again after a failure to open it', async () => {
  RNFS.mkdir.mockRejectedValueOnce(new Error('No space left on device'));

  const results = await Promise.allSettled([
    database.execute(SQL),
    database.execute(SQL),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'STORAGE_FAILED' } },
    { value: ROWS },
  ]);
});

test('omits empty params from a batch, which the library would skip', async () => {
  await database.executeBatch([
    { sql: SQL },
    { sql: SQL, params: [] },
    { sql: 'SELECT ?', params: [null] },
  ]);

  expect(connection.executeBatchAsync.mock.lastCall[0]).toStrictEqual([
    { query: SQL },
    { query: SQL },
    { query: 'SELECT ?', params: [null] },
  ]);
});

test('does not pass an empty batch to the library', async () => {
  await database.executeBatch([]);

  expect(connection.executeBatchAsync).not.toHaveBeenCalled();
});

test('reports a failed batch as STORAGE_FAILED', async () => {
  connection.executeBatchAsync.mockRejectedValue(new Error('disk is full'));

  await expect(database.executeBatch([{ sql: SQL }])).rejects.toMatchObject({
    code: 'STORAGE_FAILED',
    message: 'disk is full',
  });
});
