import { fromByteArray, toByteArray } from 'base64-js';
import { createFakeSettingsStorage } from '../../adapters/fakeSettingsStorage';
import { createSqlDatabase } from '../../adapters/sqlDatabase';

// Other projects on localhost can share this origin.
const KEY_PREFIX = 'cellwright.';
const DATABASE_KEY = `${KEY_PREFIX}database`;
const SETTINGS_PREFIX = `${KEY_PREFIX}settings.`;

/** The `database` and `settingsStorage` adapters, persisted in localStorage. */
export function createBrowserStorage(SQL) {
  const storedBase64 = localStorage.getItem(DATABASE_KEY);
  return {
    database: createSqlDatabase(SQL, {
      data: storedBase64 && toByteArray(storedBase64),
      onCommit: data => localStorage.setItem(DATABASE_KEY, fromByteArray(data)),
    }),
    settingsStorage: createFakeSettingsStorage({
      getItem: key => localStorage.getItem(SETTINGS_PREFIX + key),
      setItem: (key, text) => localStorage.setItem(SETTINGS_PREFIX + key, text),
    }),
  };
}

export function clearBrowserStorage() {
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}
