import { screen } from '@testing-library/react-native';
import {
  createDalyBoard,
  createJbdBoard,
  createJkBoard,
} from '../../dev/simulator';
import { lightColors } from '../../src/config/colors';
import {
  advanceTime,
  countCellBars,
  getAccessibleGroup,
  getButton,
  pressButton,
  setForeground,
  startAfterTransfer,
  startConnected,
  waitForText,
} from '../support/app';
import { setCellUnderVoltage } from '../support/boards';
import { buildCellVoltages } from '../support/buildStatus';

const STALE_TITLE = 'Readings are stale';
const JK_FACTORY_PASSCODE_BIT = 19;

function startWithPack(pack) {
  return startConnected({ board: createJbdBoard({ pack }) });
}

async function countStaleSamples(durationMs) {
  const stepMs = 100;
  let staleCount = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    staleCount += screen.queryAllByText(STALE_TITLE).length;
    await advanceTime(stepMs);
  }
  return staleCount;
}

describe('readings', () => {
  test.each([
    [-12.4, '−12.4 A', 'Discharging · 658 W'],
    [20, '20.0 A', 'Charging · 1062 W'],
    [0, '0.0 A', 'Idle'],
  ])(
    '%d A is shown as %s, %s',
    async (currentA, expectedValue, expectedCaption) => {
      await startWithPack({ currentA });

      expect(getAccessibleGroup(expectedValue)).toHaveTextContent(
        expectedCaption + expectedValue,
      );
    },
  );

  test('temperatures are summarized, and 0 °C counts', async () => {
    await startWithPack({ temperaturesC: [0, 10, 26] });

    expect(getAccessibleGroup('Min temp')).toHaveTextContent(/\D0\.0 °C/);
    expect(getAccessibleGroup('Average')).toHaveTextContent(/12\.0 °C/);
    expect(getAccessibleGroup('Max temp')).toHaveTextContent(/26\.0 °C/);
  });

  test('a pack without probes says so', async () => {
    await startWithPack({ temperaturesC: [] });

    expect(screen.getByText('No temperature probe')).toBeOnTheScreen();
  });

  test('the cell delta is shown in mV', async () => {
    await startWithPack({ cellVoltagesV: buildCellVoltages({ 7: 3.258 }) });

    expect(screen.getByText('42 mV')).toBeOnTheScreen();
  });

  test.each([1, 32])('a pack of %d has a bar per cell', async cellCount => {
    await startWithPack({ cellCount });

    expect(countCellBars()).toBe(cellCount);
  });

  test('the model follows the first reading', async () => {
    await startConnected({ board: createJbdBoard({ model: 'SP04S034' }) });

    expect(await waitForText('SP04S034')).toBeOnTheScreen();
  });

  test('are current on return from another screen', async () => {
    const { board } = await startConnected();
    await pressButton('Save Snapshot');
    board.pack.update({ packVoltageV: 52 });
    await advanceTime(2000);

    await pressButton('Back');

    expect(screen.getByText('52.0 V')).toBeOnTheScreen();
  });
});

describe('alarms', () => {
  test('a fault has the error colour', async () => {
    const board = createJbdBoard();
    setCellUnderVoltage(board, true);

    await startConnected({ board });

    expect(screen.getByText('Cell under-voltage')).toHaveStyle({
      color: lightColors.error,
    });
  });

  test('a fault names the cell and its voltage', async () => {
    const board = createJbdBoard();
    setCellUnderVoltage(board, true);

    await startConnected({ board });

    expect(screen.getByText('Cell 7 is at 2.480 V.')).toBeOnTheScreen();
  });

  test('an unknown bit is shown', async () => {
    const board = createJbdBoard();
    board.setAlarmBits([13]);

    await startConnected({ board });

    expect(screen.getByText('Unknown alarm (flag 13)')).toBeOnTheScreen();
  });

  test('a notice is not a fault', async () => {
    const board = createJkBoard();
    board.setAlarmBits([JK_FACTORY_PASSCODE_BIT]);

    await startConnected({ board });

    expect(screen.getByText('Factory passcode in use')).toBeOnTheScreen();
    expect(screen.getByText('No active alarms')).toBeOnTheScreen();
  });
});

describe('staleness', () => {
  async function startStale() {
    const app = await startConnected();
    app.board.setFault('noReply');
    await waitForText(STALE_TITLE);
    return app;
  }

  test.each([
    ['JBD', createJbdBoard],
    ['JK', createJkBoard],
    ['Daly', createDalyBoard],
  ])(
    'a healthy %s board is never stale at a 5 s interval',
    async (_, createBoard) => {
      await startConnected({
        board: createBoard(),
        settings: { pollIntervalS: 5 },
      });

      expect(await countStaleSamples(20000)).toBe(0);
    },
  );

  test('an unanswered probe just before a poll shows no stale banner', async () => {
    await startConnected({
      board: createJbdBoard({ answersChipType: false }),
      settings: { pollIntervalS: 5 },
    });
    await advanceTime(4000);

    await pressButton('Diagnostics');

    expect(await countStaleSamples(4000)).toBe(0);
  });

  test('a transfer leaves no stale banner', async () => {
    await startAfterTransfer();

    await pressButton('Back');

    expect(await countStaleSamples(6000)).toBe(0);
  });

  test('a stale reading cannot be saved as a snapshot', async () => {
    await startStale();

    expect(getButton('Save Snapshot')).toBeDisabled();
  });

  test('Devices says that the board is not replying', async () => {
    const { board } = await startStale();

    await pressButton('Back');

    expect(getButton(board.name)).toHaveTextContent(/not replying/);
  });

  test('the banner goes when the board replies again', async () => {
    const { board } = await startStale();

    board.setFault(null);
    await advanceTime(4000);

    expect(screen.queryByText(STALE_TITLE)).not.toBeOnTheScreen();
  });
});

describe('polling', () => {
  test('stops in the background', async () => {
    const app = await startConnected();
    await setForeground(app, false);
    await advanceTime(1000);

    app.board.clearRequests();
    await advanceTime(30000);

    expect(app.board.requests).toEqual([]);
  });

  test('recovers in the foreground without a stale banner', async () => {
    const app = await startConnected();
    await setForeground(app, false);
    await advanceTime(30000);
    app.board.pack.update({ packVoltageV: 52 });

    await setForeground(app, true);

    expect(await countStaleSamples(500)).toBe(0);
    expect(screen.getByText('52.0 V')).toBeOnTheScreen();
  });
});
