// The default export's store is excluded from iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ErrorCode } from '../domain/errors';
import { runWithErrorCode } from './nativeErrors';

export function createSettingsStorageAdapter() {
  return {
    getItem: key =>
      runWithErrorCode(ErrorCode.STORAGE_FAILED, () =>
        AsyncStorage.getItem(key),
      ),
    setItem: (key, text) =>
      runWithErrorCode(ErrorCode.STORAGE_FAILED, () =>
        AsyncStorage.setItem(key, text),
      ),
  };
}
