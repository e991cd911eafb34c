import { createProfileRepository } from '../../src/database/profileRepository';
import { createTransferLogRepository } from '../../src/database/transferLogRepository';
import { buildLog } from '../support/buildLog';
import { buildProfile } from '../support/buildProfile';
import { createMigratedDatabase } from '../support/createDatabase';
import { UNTRUSTED_TEXTS } from './untrustedTexts';

let database;
let repository;

beforeEach(async () => {
  database = await createMigratedDatabase();
  repository = createProfileRepository(database);
  await repository.save(buildProfile({ name: 'Дача' }));
});

test.each([
  { name: 'ДАЧА' },
  { capacityAh: null, params: { shortCircuitA: null } },
  ...UNTRUSTED_TEXTS.map(text => ({ name: text, notes: text })),
])('replaces a profile with %j', async overrides => {
  await repository.save(buildProfile(overrides));

  expect(await repository.listAll()).toEqual([buildProfile(overrides)]);
});

test('rejects a second profile whose name differs only in letter case', async () => {
  await expect(
    repository.save(buildProfile({ id: 'profile-2', name: 'ДАЧА' })),
  ).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
});

test('deletes only the given profile', async () => {
  await repository.save(buildProfile({ id: 'profile-2' }));

  await repository.deleteById('profile-1');

  expect(await repository.listAll()).toMatchObject([{ id: 'profile-2' }]);
});

test('keeps the logs of a deleted profile', async () => {
  const logRepository = createTransferLogRepository(database);
  await logRepository.save(buildLog());

  await repository.deleteById('profile-1');

  expect(await logRepository.listByIds(['log-1'])).toEqual([buildLog()]);
});
