import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSettingsStorageAdapter } from '../../src/native/settingsStorageAdapter';

jest.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, text) => items.set(key, text)),
  };
});

const storage = createSettingsStorageAdapter();

test('reads the text that was stored', async () => {
  await storage.setItem('settings', '{}');

  expect(await storage.getItem('settings')).toBe('{}');
});

test.each(['getItem', 'setItem'])(
  'reports a failed %s as STORAGE_FAILED',
  async method => {
    AsyncStorage[method].mockRejectedValueOnce(new Error('disk is full'));

    await expect(storage[method]('settings', '{}')).rejects.toMatchObject({
      code: 'STORAGE_FAILED',
    });
  },
);
