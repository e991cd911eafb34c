import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../src/domain/status/snapshot';
import {
  STORAGE_ERROR,
  getButton,
  installApp,
  openTab,
  pressButton,
  startApp,
  takeConsoleMessages,
} from '../support/app';

test('a database error at launch can be retried', async () => {
  const app = await installApp();
  app.database.setWriteFailure(true);
  await app.start();
  expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();

  app.database.setWriteFailure(false);
  await pressButton('Try again');

  expect(getButton('Scan')).toBeOnTheScreen();
});

test('a database of a newer version asks for an update', async () => {
  const app = await installApp();
  await app.database.execute('PRAGMA user_version = 1000');

  await app.start();

  expect(screen.getByText('Update Cellwright')).toBeOnTheScreen();
});

test('the error boundary recovers from a screen that fails to render', async () => {
  const corruptSnapshot = createSnapshot('device-1', {
    timeMs: Date.now(),
    status: {},
  });
  await startApp({ snapshots: [corruptSnapshot] });
  await openTab('Snapshots');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('TypeError')]);

  await pressButton('Try again');

  expect(getButton('Scan')).toBeOnTheScreen();
});
