import { createFakeSettingsStorage } from '../../dev/adapters/fakeSettingsStorage';
import {
  loadAppSettings,
  saveAppSetting,
} from '../../src/services/appSettings';

const DEFAULTS = { tempUnit: 'C', pollIntervalS: 1 };

async function saveAndLoad(key, value) {
  const storage = createFakeSettingsStorage();
  await saveAppSetting(storage, key, value);
  return loadAppSettings(storage);
}

test('loads the defaults on a new install', async () => {
  expect(await loadAppSettings(createFakeSettingsStorage())).toEqual(DEFAULTS);
});

test.each([
  ['tempUnit', 'F'],
  ['pollIntervalS', 5],
])('loads a saved %s of %p', async (key, value) => {
  expect(await saveAndLoad(key, value)).toEqual({ ...DEFAULTS, [key]: value });
});

test.each([
  ['tempUnit', 'K'],
  ['pollIntervalS', 0],
  ['pollIntervalS', 6],
])('replaces a stored %s of %p with the default', async (key, value) => {
  expect(await saveAndLoad(key, value)).toEqual(DEFAULTS);
});
