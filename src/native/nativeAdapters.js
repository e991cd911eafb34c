import { createAppStateAdapter } from './appStateAdapter';
import { createBleAdapter } from './ble/bleAdapter';
import { createDatabaseAdapter } from './databaseAdapter';
import { createFilesAdapter } from './filesAdapter';
import { createHapticsAdapter } from './hapticsAdapter';
import { createKeepAwakeAdapter } from './keepAwakeAdapter';
import { createPermissionsAdapter } from './permissionsAdapter';
import { createSettingsStorageAdapter } from './settingsStorageAdapter';
import { createShareAdapter } from './shareAdapter';

/** The adapters of docs/interfaces.md, implemented for the phone. */
export function createNativeAdapters() {
  return {
    appState: createAppStateAdapter(),
    ble: createBleAdapter(),
    database: createDatabaseAdapter(),
    files: createFilesAdapter(),
    haptics: createHapticsAdapter(),
    keepAwake: createKeepAwakeAdapter(),
    permissions: createPermissionsAdapter(),
    settingsStorage: createSettingsStorageAdapter(),
    share: createShareAdapter(),
  };
}
