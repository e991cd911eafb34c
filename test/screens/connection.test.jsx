import { screen } from '@testing-library/react-native';
import { createJbdBoard, createJkBoard } from '../../dev/simulator';
import {
  FIRST_SCAN_REPORT_MS,
  STORAGE_ERROR,
  advanceTime,
  connectBoard,
  doubleTapButton,
  getButton,
  getField,
  pressButton,
  scanAndSelect,
  simulateEvent,
  startApp,
  startConnected,
  typeText,
  waitForText,
} from '../support/app';
import { createSecondBoard } from '../support/boards';

async function startUnansweredAttempt() {
  const board = createJbdBoard();
  board.setConnectable(false);
  const app = await startApp({ boards: [board] });
  await scanAndSelect(board);
  return { ...app, board };
}

async function renameDevice(nickname) {
  await pressButton('Rename device');
  await typeText('Nickname', nickname);
  await pressButton('Save');
}

describe('connecting', () => {
  test('succeeds with a sleeping board that ignores the first request', async () => {
    await startConnected({ board: createJbdBoard({ isAsleep: true }) });

    expect(screen.getByText('53.1 V')).toBeOnTheScreen();
  });

  test('suggests closing other BMS apps after a timeout', async () => {
    await startUnansweredAttempt();

    await advanceTime(10000);

    expect(screen.getByText(/Close other BMS apps/)).toBeOnTheScreen();
  });

  test('can be retried after a timeout', async () => {
    const { board } = await startUnansweredAttempt();
    await advanceTime(10000);

    board.setConnectable(true);
    await pressButton('Try again');

    expect(await waitForText('53.1 V')).toBeOnTheScreen();
  });

  test('Cancel ends the attempt without an error', async () => {
    const { ble, board } = await startUnansweredAttempt();
    const disconnect = jest.spyOn(ble, 'disconnect');

    await pressButton('Cancel');

    expect(disconnect).toHaveBeenCalledWith(board.id);
    expect(screen.queryByText(/^Connecti(ng|on)/)).not.toBeOnTheScreen();
  });

  test('disconnects the device that was connected', async () => {
    const secondBoard = createSecondBoard();
    const { board } = await startConnected({ otherBoards: [secondBoard] });
    await pressButton('Back');

    await connectBoard(secondBoard);

    expect(board.peripheral.isConnected()).toBe(false);
    expect(secondBoard.peripheral.isConnected()).toBe(true);
  });

  test('succeeds after a double tap', async () => {
    const { board } = await startConnected();
    await pressButton('Disconnect');

    await doubleTapButton(board.name);

    expect(await waitForText('53.1 V')).toBeOnTheScreen();
  });

  test('says what an unsupported balancer is', async () => {
    const balancer = createJkBoard({ variant: 'JK04' });
    await startApp({ boards: [balancer] });

    await scanAndSelect(balancer);

    expect(await waitForText(/^This is .*balancer/)).toBeOnTheScreen();
  });
});

describe('a connected device', () => {
  test('is one tap away from Devices', async () => {
    const { board } = await startConnected();
    await pressButton('Back');

    await pressButton(board.name);

    expect(screen.getByText('53.1 V')).toBeOnTheScreen();
  });

  test('is released by Disconnect', async () => {
    const { board } = await startConnected();

    await pressButton('Disconnect');

    expect(board.peripheral.isConnected()).toBe(false);
    expect(getButton(board.name)).not.toHaveTextContent(/live/);
  });

  test('was last seen at its last reading', async () => {
    const { board } = await startConnected();
    await advanceTime(60000);

    await pressButton('Disconnect');

    expect(getButton(board.name)).toHaveTextContent(/just now/);
  });

  test('can be reconnected after the link drops', async () => {
    const { board } = await startConnected();
    await simulateEvent(board.dropLink);
    board.pack.update({ packVoltageV: 52 });

    await pressButton('Reconnect');

    expect(await waitForText('52.0 V')).toBeOnTheScreen();
    expect(screen.queryByText('Connection lost')).not.toBeOnTheScreen();
  });

  test('connects after a restart without a scan', async () => {
    const app = await startConnected();
    await app.restart();
    expect(screen.getByText('Connected before')).toBeOnTheScreen();

    await pressButton(app.board.name);

    expect(await waitForText('53.1 V')).toBeOnTheScreen();
  });

  test('is marked as known in a later scan', async () => {
    const { board } = await startConnected();
    await pressButton('Disconnect');

    await pressButton('Scan');
    await advanceTime(FIRST_SCAN_REPORT_MS);

    expect(getButton(board.name)).toHaveTextContent(/Known/);
  });
});

describe('a nickname', () => {
  test('names the device after a restart', async () => {
    const app = await startConnected();
    await renameDevice('Boat');

    await app.restart();

    expect(getButton('Boat')).toBeOnTheScreen();
  });

  test('that is empty restores the name of the board', async () => {
    const { board } = await startConnected();
    await renameDevice('Boat');

    await renameDevice(' ');

    expect(screen.getByRole('heading', { name: board.name })).toBeOnTheScreen();
  });

  test('is stored although the device could not be stored when it connected', async () => {
    const board = createJbdBoard();
    const app = await startApp({ boards: [board] });
    app.database.setWriteFailure(true);
    await connectBoard(board);
    await advanceTime(5000);
    app.database.setWriteFailure(false);

    await renameDevice('Boat');
    await app.restart();

    expect(getButton('Boat')).toBeOnTheScreen();
  });

  test('stays in its field when the database write fails', async () => {
    const app = await startConnected();
    app.database.setWriteFailure(true);

    await renameDevice('Boat');

    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(getField('Nickname')).toHaveDisplayValue('Boat');
  });
});
