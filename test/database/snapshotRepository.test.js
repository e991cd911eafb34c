import { createDeviceRepository } from '../../src/database/deviceRepository';
import { createSnapshotRepository } from '../../src/database/snapshotRepository';
import { createSnapshot } from '../../src/domain/status/snapshot';
import { buildDevice } from '../support/buildLog';
import { buildReading } from '../support/buildStatus';
import { createMigratedDatabase } from '../support/createDatabase';
import { HOSTILE_TEXTS } from './hostileTexts';

const PAGE = { limit: 10, offset: 0 };
const [OLDEST, MIDDLE, NEWEST] = [0, 1, 2].map(timeS =>
  createSnapshot('boat', buildReading(timeS)),
);
const OTHER = createSnapshot('van', buildReading(3));

let repository;

beforeEach(async () => {
  const database = await createMigratedDatabase();
  repository = createSnapshotRepository(database);
  for (const snapshot of [MIDDLE, OTHER, NEWEST, OLDEST]) {
    await createDeviceRepository(database).save(
      buildDevice({ id: snapshot.deviceId }),
    );
    await repository.save(snapshot);
  }
});

test('finds a snapshot with every stored value', async () => {
  expect(await repository.findById(OTHER.id)).toEqual(OTHER);
});

test('lists a page of a device’s snapshots, newest first', async () => {
  expect(
    await repository.listByDevice('boat', { limit: 2, offset: 1 }),
  ).toEqual([MIDDLE, OLDEST]);
});

test('counts per device, the device with the newest snapshot first', async () => {
  expect(await repository.countByDevice(PAGE)).toMatchObject([
    { deviceId: 'van', snapshotCount: 1 },
    { deviceId: 'boat', snapshotCount: 3 },
  ]);
});

test.each(HOSTILE_TEXTS)('saves the note %j', async note => {
  await repository.saveNote(OTHER.id, note);

  expect(await repository.findById(OTHER.id)).toEqual({ ...OTHER, note });
});

test('does not find a deleted snapshot', async () => {
  await repository.deleteById(OTHER.id);

  expect(await repository.findById(OTHER.id)).toBeNull();
});

test('does not count deleted snapshots', async () => {
  await repository.deleteById(OTHER.id);
  await repository.deleteById(NEWEST.id);

  expect(await repository.countByDevice(PAGE)).toMatchObject([
    { deviceId: 'boat', snapshotCount: 2 },
  ]);
});
