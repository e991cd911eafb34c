import { SETTING_OPTIONS } from '../domain/appSettings';

export async function loadAppSettings(settingsStorage) {
  const settings = {};
  for (const [key, options] of Object.entries(SETTING_OPTIONS)) {
    const text = await settingsStorage.getItem(key);
    settings[key] =
      options.find(option => String(option) === text) ?? options[0];
  }
  return settings;
}

export function saveAppSetting(settingsStorage, key, value) {
  return settingsStorage.setItem(key, String(value));
}
