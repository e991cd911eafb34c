import { CodedError, ErrorCode } from '../../src/domain/errors';

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, text) => items.set(key, text),
  };
}

/** `storage` has the synchronous `getItem` and `setItem` of Web Storage. */
export function createFakeSettingsStorage(storage = createMemoryStorage()) {
  let isWriteFailing = false;

  return {
    getItem: async key => storage.getItem(key),
    async setItem(key, text) {
      if (isWriteFailing || typeof text !== 'string') {
        throw new CodedError(
          ErrorCode.STORAGE_FAILED,
          `Failed to store a ${typeof text} under key ${key}`,
        );
      }
      storage.setItem(key, text);
    },
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
