import { createSnapshotRepository } from '../../src/database/snapshotRepository';
import { createSnapshot } from '../../src/domain/status/snapshot';
import { buildReading } from '../support/buildStatus';
import { createMigratedDatabase, FIRST_PAGE } from '../support/createDatabase';
import { UNTRUSTED_TEXTS } from './untrustedTexts';

const [OLDEST, MIDDLE, NEWEST] = [0, 1, 2].map(timeS =>
  createSnapshot('boat', buildReading(timeS)),
);
const OTHER = createSnapshot('van', buildReading(3));

let repository;

beforeEach(async () => {
  repository = createSnapshotRepository(await createMigratedDatabase());
  for (const snapshot of [MIDDLE, OTHER, NEWEST, OLDEST]) {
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
  expect(await repository.countByDevice(FIRST_PAGE)).toMatchObject([
    { deviceId: 'van', snapshotCount: 1 },
    { deviceId: 'boat', snapshotCount: 3 },
  ]);
});

test.each(UNTRUSTED_TEXTS)('saves the note %j', async note => {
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

  expect(await repository.countByDevice(FIRST_PAGE)).toMatchObject([
    { deviceId: 'boat', snapshotCount: 2 },
  ]);
});
