import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createEmptyDatabase } from '../support/createDatabase';

const VERSION_1 = [
  'CREATE TABLE items (value)',
  'INSERT INTO items VALUES (1)',
];
const VERSION_2 = ['UPDATE items SET value = value + 10'];

let database;

beforeEach(async () => {
  database = await createEmptyDatabase();
});

async function readState() {
  const [state] = await database.execute(
    'SELECT user_version AS version, value FROM pragma_user_version, items',
  );
  return state;
}

test('applies every migration to a new database', async () => {
  await migrateDatabase(database, [VERSION_1, VERSION_2]);

  expect(await readState()).toEqual({ version: 2, value: 11 });
});

test('applies each migration once', async () => {
  await migrateDatabase(database, [VERSION_1]);
  await migrateDatabase(database, [VERSION_1, VERSION_2]);
  await migrateDatabase(database, [VERSION_1, VERSION_2]);

  expect(await readState()).toEqual({ version: 2, value: 11 });
});

describe.each([
  [
    'a migration that fails midway',
    [VERSION_1, [...VERSION_2, 'DROP TABLE missing']],
    'STORAGE_FAILED',
  ],
  ['a database of a newer version', [], 'DATABASE_TOO_NEW'],
])('%s', (_, migrations, code) => {
  beforeEach(() => migrateDatabase(database, [VERSION_1]));

  test(`rejects with ${code}`, async () => {
    await expect(migrateDatabase(database, migrations)).rejects.toMatchObject({
      code,
    });
  });

  test('changes neither the rows nor the version', async () => {
    await Promise.allSettled([migrateDatabase(database, migrations)]);

    expect(await readState()).toEqual({ version: 1, value: 1 });
  });
});
