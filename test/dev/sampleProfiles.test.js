import { saveSampleProfiles } from '../../dev/preview/app/sampleProfiles';
import { createProfileRepository } from '../../src/database/profileRepository';
import { validateProfile } from '../../src/domain/profile/profileSchema';
import { createEmptyDatabase } from '../support/createDatabase';

let database;

beforeEach(async () => {
  database = await createEmptyDatabase();
  await saveSampleProfiles(database);
});

test('exactly one sample is invalid', async () => {
  const profiles = await createProfileRepository(database).listAll();

  const invalidProfiles = profiles.filter(
    profile => Object.keys(validateProfile(profile)).length > 0,
  );

  expect(invalidProfiles).toMatchObject([{ name: 'Boat house bank' }]);
});

test('saving the samples again adds no profile', async () => {
  await saveSampleProfiles(database);

  expect(await createProfileRepository(database).listAll()).toHaveLength(7);
});
