import { createEmitter } from '../simulator/emitter';
import { createSimulatedRadio } from '../simulator/simulatedRadio';
import { createFakeFiles } from './fakeFiles';
import { createFakePermissions } from './fakePermissions';
import { createFakeSettingsStorage } from './fakeSettingsStorage';
import { createSqlDatabase } from './sqlDatabase';
import { CodedError, ErrorCode } from '../../src/domain/errors';

const HAPTIC_TYPES = ['success', 'error', 'selection'];

function createFakeShare(exportedFiles) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile({ path, mimeType }) {
      if (!exportedFiles.has(path)) {
        throw new CodedError(ErrorCode.SHARE_FAILED, `${path} does not exist`);
      }
      sharedFiles.push({ path, mimeType });
    },
  };
}

function createFakeHaptics() {
  const triggeredTypes = [];
  return {
    triggeredTypes,
    trigger(type) {
      if (!HAPTIC_TYPES.includes(type)) {
        throw new Error(`Unknown haptic type: ${type}`);
      }
      triggeredTypes.push(type);
    },
  };
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

function createFakeAppState() {
  const changes = createEmitter();
  let isForeground = true;
  return {
    subscribe: changes.subscribe,
    setForeground(nextIsForeground) {
      if (nextIsForeground !== isForeground) {
        isForeground = nextIsForeground;
        changes.emit(isForeground);
      }
    },
  };
}

/** Every adapter of docs/interfaces.md. `SQL` is the result of `initSqlJs()`. */
export function createFakeAdapters({ SQL, boards = [] }) {
  const files = createFakeFiles();
  return {
    ble: createSimulatedRadio(boards),
    permissions: createFakePermissions(),
    database: createSqlDatabase(SQL),
    settingsStorage: createFakeSettingsStorage(),
    files,
    share: createFakeShare(files.exportedFiles),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    appState: createFakeAppState(),
  };
}
