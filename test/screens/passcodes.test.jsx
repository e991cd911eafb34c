import { addListener } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import {
  createDalyBoard,
  createJbdBoard,
  createJkBoard,
} from '../../dev/simulator';
import {
  chooseProfileToTransfer,
  confirmAndSend,
  connectBoard,
  openReview,
  pressButton,
  readConfig,
  scanAndSelect,
  shareRecord,
  simulateEvent,
  startApp,
  startConnected,
  typeText,
  waitForReading,
  waitForReview,
  waitForText,
} from '../support/app';
import { buildProfile } from '../support/buildProfile';

const PASSCODE = '739154';
const WRONG_PASSCODE = '608243';
const PROMPT_TITLE = 'This device is locked';
const SECRET_PATTERN = new RegExp(`\\b(${PASSCODE}|${WRONG_PASSCODE})\\b`);

// Each lock divides the steps from Devices to a sent transfer at its prompt.
const LOCKS = [
  {
    name: 'JBD module password',
    createBoard: () => createJbdBoard({ modulePassword: PASSCODE }),
    stepsBefore: [scanAndSelect],
    stepsAfter: [waitForReading, openReview, confirmAndSend],
  },
  {
    name: 'JBD board password',
    createBoard: () => createJbdBoard({ boardPassword: PASSCODE }),
    stepsBefore: [connectBoard, chooseProfileToTransfer],
    stepsAfter: [waitForReview, confirmAndSend],
  },
  {
    name: 'JK settings passcode',
    createBoard: () => createJkBoard({ settingsPasscode: PASSCODE }),
    stepsBefore: [
      connectBoard,
      openReview,
      () => pressButton(/^Leave out/),
      confirmAndSend,
    ],
    stepsAfter: [],
  },
];

async function runSteps(steps, board) {
  for (const runStep of steps) {
    await runStep(board);
  }
}

async function submitPasscode(passcode) {
  await waitForText(PROMPT_TITLE);
  await typeText('Passcode', passcode);
  await pressButton('Unlock');
}

/** Returns an array that receives each later action and its state as JSON. */
function recordStoreActivity() {
  const entries = [];
  const { store } = screen.UNSAFE_getByType(Provider).props;
  store.dispatch(
    addListener({
      predicate: () => true,
      effect(action, { getState }) {
        entries.push(JSON.stringify([action, getState()]));
      },
    }),
  );
  return entries;
}

/** Everything in the database and in exported files, as JSON. */
async function dumpStoredData({ database, files }) {
  const tables = await database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => database.execute(`SELECT * FROM ${name}`)),
  );
  return JSON.stringify([rows, [...files.exportedFiles]]);
}

async function expectNoPasscode(app, storeActivity) {
  expect(storeActivity).not.toHaveLength(0);
  expect(storeActivity.filter(entry => SECRET_PATTERN.test(entry))).toEqual([]);
  expect(await dumpStoredData(app)).not.toMatch(SECRET_PATTERN);
}

describe.each(LOCKS)('a $name', ({ createBoard, stepsBefore, stepsAfter }) => {
  async function startAtPrompt() {
    const board = createBoard();
    const app = await startApp({ boards: [board], profiles: [buildProfile()] });
    const storeActivity = recordStoreActivity();
    await runSteps(stepsBefore, board);
    await waitForText(PROMPT_TITLE);
    return { ...app, board, storeActivity };
  }

  test('is asked for again after a wrong entry, and then unlocks', async () => {
    await startAtPrompt();

    await submitPasscode(WRONG_PASSCODE);
    await waitForText('That passcode was not accepted');
    await submitPasscode(PASSCODE);
    await runSteps(stepsAfter);

    expect(await waitForText('Success')).toBeOnTheScreen();
  });

  test('that is cancelled reports a locked device and writes nothing', async () => {
    const { board } = await startAtPrompt();

    await pressButton('Cancel');

    expect(await waitForText('The device is locked')).toBeOnTheScreen();
    expect(board.parameterWrites).toEqual([]);
  });

  test('is no longer asked for when the link drops', async () => {
    const { board } = await startAtPrompt();

    await simulateEvent(board.dropLink);

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('reaches no action, state, database row or export', async () => {
    const app = await startAtPrompt();

    await submitPasscode(WRONG_PASSCODE);
    await submitPasscode(PASSCODE);
    await runSteps(stepsAfter);
    await waitForText('Success');
    await shareRecord();

    await expectNoPasscode(app, app.storeActivity);
  });
});

test.each([
  ['JK', createJkBoard],
  ['Daly', createDalyBoard],
])(
  'the passcode that a %s board sends is not kept by Read Config',
  async (_, createBoard) => {
    const app = await startConnected({
      board: createBoard({ settingsPasscode: PASSCODE }),
    });
    const storeActivity = recordStoreActivity();

    await readConfig();

    await expectNoPasscode(app, storeActivity);
  },
);
