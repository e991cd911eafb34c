import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { App } from '../../../App';
import { name as appName } from '../../../app.json';
import { createFakeAdapters } from '../../adapters/fakeAdapters';
import { createRevocableAdapters } from '../../adapters/revocableAdapters';
import { createPreviewBoards } from '../../simulator';
import { APP_STARTED_MESSAGE } from '../appStartedMessage';
import { createBrowserFiles } from './browserFiles';
import { clearBrowserStorage, createBrowserStorage } from './browserStorage';
import { saveSampleProfiles } from './sampleProfiles';

const LONG_PRESS_MS = 500;

// Chromium's touch emulation clicks after a long press, which dismisses a menu.
function preventClickAfterLongPress() {
  let touchStartTimeMs = 0;
  window.addEventListener('touchstart', event => {
    touchStartTimeMs = event.timeStamp;
  });
  window.addEventListener('touchend', event => {
    if (
      event.cancelable &&
      event.timeStamp - touchStartTimeMs > LONG_PRESS_MS
    ) {
      event.preventDefault();
    }
  });
}

/** Returns a function that ends the run as a killed process ends. */
function runApp(rootTag, allAdapters) {
  const { adapters, revoke } = createRevocableAdapters(allAdapters);
  const application = AppRegistry.runApplication(appName, {
    rootTag,
    initialProps: { adapters },
  });
  return function terminateApp() {
    revoke();
    application.unmount();
    allAdapters.keepAwake.deactivate();
    allAdapters.ble.releaseAll();
  };
}

export async function startApp(rootElement, { isPersistent }) {
  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const boards = createPreviewBoards();
  const fakeAdapters = createFakeAdapters({
    SQL,
    boards: Object.values(boards),
  });
  const adapters = {
    ...fakeAdapters,
    ...createBrowserFiles(fakeAdapters),
    ...(isPersistent && createBrowserStorage(SQL)),
  };

  preventClickAfterLongPress();
  AppRegistry.registerComponent(appName, () => App);
  let terminateApp = runApp(rootElement, adapters);

  function restartApp() {
    terminateApp();
    terminateApp = runApp(rootElement, adapters);
  }

  window.cellwright = {
    adapters,
    boards,
    restartApp,
    async loadSampleProfiles() {
      await saveSampleProfiles(adapters.database);
      restartApp();
    },
    resetData() {
      terminateApp();
      clearBrowserStorage();
      window.location.reload();
    },
  };
  window.parent.postMessage(APP_STARTED_MESSAGE, window.location.origin);
}
