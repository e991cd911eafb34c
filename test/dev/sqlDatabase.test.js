import initSqlJs from 'sql.js';
import { createSqlDatabase } from '../../dev/adapters/sqlDatabase';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT PRIMARY KEY)';
const INSERT = 'INSERT INTO items VALUES (?)';
const SELECT = 'SELECT name FROM items';
const STORAGE_FAILED = { code: 'STORAGE_FAILED' };

let SQL;
let database;
let onCommit;

beforeEach(async () => {
  SQL = await initSqlJs();
  onCommit = jest.fn();
  database = createSqlDatabase(SQL, { onCommit });
  await database.execute(CREATE_TABLE);
});

test('reopens from the data of the last commit', async () => {
  await database.execute(INSERT, ['a']);

  const reopened = createSqlDatabase(SQL, { data: onCommit.mock.lastCall[0] });

  expect(await reopened.execute(SELECT)).toEqual([{ name: 'a' }]);
});

test('rolls back a batch that fails', async () => {
  const insert = { sql: INSERT, params: ['a'] };

  await expect(database.executeBatch([insert, insert])).rejects.toMatchObject(
    STORAGE_FAILED,
  );

  expect(await database.execute(SELECT)).toEqual([]);
});

test.each([[undefined], [{}], [[1]]])('rejects the binding %j', async value => {
  await expect(database.execute(INSERT, [value])).rejects.toMatchObject(
    STORAGE_FAILED,
  );
});

test('rejects two statements in one call', async () => {
  await expect(database.execute(`${SELECT}; ${SELECT}`)).rejects.toMatchObject(
    STORAGE_FAILED,
  );
});

test('accepts a semicolon inside a literal', async () => {
  expect(await database.execute("SELECT 'a;b' AS text;")).toEqual([
    { text: 'a;b' },
  ]);
});

test('rejects a write under setWriteFailure', async () => {
  database.setWriteFailure(true);

  await expect(database.execute(INSERT, ['a'])).rejects.toMatchObject(
    STORAGE_FAILED,
  );
});

test('reads under setWriteFailure', async () => {
  database.setWriteFailure(true);

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: 0 },
  ]);
});

test('keeps foreign_keys across a commit', async () => {
  await database.execute('PRAGMA foreign_keys = ON');

  await database.execute(INSERT, ['a']);

  expect(await database.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});
