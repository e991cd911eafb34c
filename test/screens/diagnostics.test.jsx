import { fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { Dimensions } from 'react-native';
import { createJbdBoard } from '../../dev/simulator';
import {
  advanceTime,
  connectBoard,
  getAccessibleGroup,
  getSharedFile,
  pressButton,
  pressRole,
  simulateEvent,
  startConnected,
  waitForText,
} from '../support/app';
import { setCellUnderVoltage } from '../support/boards';

const POLL_PERIOD_MS = 1000;
const DIP_EVENT_TEXT = /cell 7 at 2\.480 V/;

async function simulateDipForOnePoll(board) {
  setCellUnderVoltage(board, true);
  await advanceTime(POLL_PERIOD_MS);
  setCellUnderVoltage(board, false);
  await advanceTime(POLL_PERIOD_MS);
}

/** The history holds three readings, and the second is the dip. */
async function startAfterDip() {
  const app = await startConnected();
  await simulateDipForOnePoll(app.board);
  await pressButton('Diagnostics');
  return app;
}

function getCellChart() {
  return screen.getByLabelText(/^Cell voltage chart/);
}

describe('alarm events', () => {
  test('a dip for a single poll is named', async () => {
    await startAfterDip();

    expect(screen.getByText(DIP_EVENT_TEXT)).toBeOnTheScreen();
  });

  test('an event survives a restart', async () => {
    const app = await startAfterDip();

    await app.restart();
    await connectBoard(app.board);
    await pressButton('Diagnostics');

    expect(screen.getByText(DIP_EVENT_TEXT)).toBeOnTheScreen();
  });

  test('an event opens the snapshot of its reading', async () => {
    await startAfterDip();

    await pressButton(DIP_EVENT_TEXT);

    expect(screen.getByLabelText(/Cell 7, 2\.480 V/)).toBeOnTheScreen();
  });

  test('an alarm that toggles every second counts towards one event', async () => {
    const { board } = await startConnected();

    for (let dipCount = 0; dipCount < 10; dipCount += 1) {
      await simulateDipForOnePoll(board);
    }
    await pressButton('Diagnostics');

    expect(screen.getByText(DIP_EVENT_TEXT)).toHaveTextContent(/10 times/);
  });
});

describe('trends', () => {
  test('start with a collecting state', async () => {
    await startConnected();

    await pressButton('Diagnostics');

    expect(screen.getByText('Collecting readings')).toBeOnTheScreen();
  });

  test('a touch reads out the reading under the finger', async () => {
    await startAfterDip();
    await pressRole('radio', '1 h');
    expect(getCellChart()).toHaveAccessibleName(/Lowest 3\.300 V/);

    fireEvent(getCellChart(), 'responderGrant', {
      nativeEvent: { locationX: Dimensions.get('window').width / 2 },
    });

    expect(getCellChart()).toHaveAccessibleName(/Lowest 2\.480 V/);
  });

  test('show the limits of the board', async () => {
    await startAfterDip();

    expect(await waitForText('Limits 2.5 / 3.75')).toBeOnTheScreen();
  });

  test('are shared as CSV with a row per reading', async () => {
    const app = await startAfterDip();

    await pressButton('Share readings as CSV');

    const { data: rows } = Papa.parse(getSharedFile(app).text, {
      header: true,
    });
    expect(rows.map(row => row['Cell 7 (V)'])).toEqual([
      '3.314',
      '2.48',
      '3.3',
    ]);
  });

  test('remain, with their limits, after the link drops', async () => {
    const { board } = await startAfterDip();
    await waitForText('Limits 2.5 / 3.75');

    await simulateEvent(board.dropLink);
    await advanceTime(POLL_PERIOD_MS);

    expect(screen.getByText('Limits 2.5 / 3.75')).toBeOnTheScreen();
  });
});

describe('weak cell', () => {
  const weakCell = { cellNumber: 7, resistanceFactor: 2 };

  test.each([
    ['Cell 7 drops most under load', { weakCell }, -60],
    ['No cell stands out under load', { noiseMv: 2 }, -60],
    ['To find a weak cell, switch a load', { weakCell }, 0],
  ])(
    '"%s" for the pack %j after a step to %d A',
    async (expectedTitle, pack, currentA) => {
      const board = createJbdBoard({ pack: { ...pack, currentA: 0 } });
      await startConnected({ board });
      await advanceTime(3 * POLL_PERIOD_MS);

      board.pack.update({ currentA });
      await advanceTime(3 * POLL_PERIOD_MS);
      await pressButton('Diagnostics');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

test('the protection counters of a JBD board are listed', async () => {
  await startConnected();

  await pressButton('Diagnostics');
  await waitForText('Protection counters');

  expect(getAccessibleGroup('Cell under-voltage')).toHaveTextContent(/14$/);
});
