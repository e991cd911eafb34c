import { render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import initSqlJs from 'sql.js';
import { App } from '../../../App';
import { createFakeAdapters } from '../../../dev/adapters/fakeAdapters';
import { createRevocableAdapters } from '../../../dev/adapters/revocableAdapters';
import { migrateDatabase } from '../../../src/database/migrateDatabase';
import { saveAppSetting } from '../../../src/services/appSettings';
import { createServices } from '../../../src/services/createServices';
import { advanceTime, flushUpdates } from './interactions';

const START_TIME = '2027-03-10T09:00:00.000Z';
// Covers animations and a disconnect, and is shorter than any request timeout.
const SHUTDOWN_DURATION_MS = 1000;

const consoleMessages = [];
let SQL;

/** Removes and returns the console output, which otherwise fails the test. */
export function takeConsoleMessages() {
  return consoleMessages.splice(0);
}

beforeAll(async () => {
  SQL = await initSqlJs();
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// Testing Library's own hook runs first and unmounts the app.
afterEach(async () => {
  await advanceTime(SHUTDOWN_DURATION_MS);
  const timerCount = jest.getTimerCount();
  jest.useRealTimers();
  // The mocked native modules record every call, which retains each rendered tree.
  jest.clearAllMocks();
  expect(takeConsoleMessages()).toEqual([]);
  expect(timerCount).toBe(0);
});

async function seedDatabase(services, { profiles = [], snapshots = [] }) {
  await migrateDatabase(services.database);
  await Promise.all([
    ...profiles.map(services.profileRepository.save),
    ...snapshots.map(services.snapshotRepository.save),
  ]);
}

/**
 * An installation that has not started: its fake adapters, repositories on its
 * database, `start` and `restart`. `records` holds `profiles` and `snapshots`.
 */
export async function installApp({
  boards = [],
  settings = {},
  ...records
} = {}) {
  const adapters = createFakeAdapters({ SQL, boards });
  const services = createServices(adapters);
  let run = null;
  for (const [key, value] of Object.entries(settings)) {
    await saveAppSetting(adapters.settingsStorage, key, value);
  }
  if (Object.keys(records).length > 0) {
    await seedDatabase(services, records);
  }

  async function start() {
    run = createRevocableAdapters(adapters);
    render(<App adapters={run.adapters} />);
    await flushUpdates();
  }

  /** Simulates a killed process, then starts the app on the same storage. */
  async function restart() {
    run.revoke();
    adapters.ble.releaseAll();
    screen.unmount();
    await start();
  }

  return { ...services, start, restart };
}

export async function startApp(options) {
  const app = await installApp(options);
  await app.start();
  return app;
}
