import { screen } from '@testing-library/react-native';
import { createJbdBoard, createOtherDevice } from '../../dev/simulator';
import { ErrorCode } from '../../src/domain/errors';
import {
  FIRST_SCAN_REPORT_MS,
  advanceTime,
  getButton,
  installApp,
  listTexts,
  pressButton,
  setForeground,
  simulateEvent,
  startApp,
} from '../support/app';
import { createSecondBoard } from '../support/boards';

const NO_DEVICES_TEXT =
  'No devices found. Power on the BMS and keep within range.';

async function startScanning(boards) {
  const app = await startApp({ boards });
  await pressButton('Scan');
  await advanceTime(FIRST_SCAN_REPORT_MS);
  return app;
}

describe('scan', () => {
  test('reports no devices only when its 10 s have passed', async () => {
    await startScanning([]);

    await advanceTime(9000);
    expect(screen.queryByText(NO_DEVICES_TEXT)).not.toBeOnTheScreen();

    await advanceTime(500);
    expect(screen.getByText(NO_DEVICES_TEXT)).toBeOnTheScreen();
  });

  test('lists a board with its signal strength and last-seen time', async () => {
    const board = createJbdBoard();

    await startScanning([board]);

    expect(getButton(board.name)).toHaveTextContent(/just now.*−\d\d dBm/);
  });

  test('keeps the order of rows while their signal strengths change', async () => {
    const boards = [createJbdBoard(), createSecondBoard()];
    await startScanning(boards);

    for (let elapsedS = 1; elapsedS <= 10; elapsedS += 1) {
      await advanceTime(1000);
      expect(listTexts(/^JBD-/)).toEqual(boards.map(({ name }) => name));
    }
  });

  test('hides headphones until the user asks for other devices', async () => {
    const headphones = createOtherDevice();
    await startScanning([headphones]);
    expect(screen.queryByText(headphones.name)).not.toBeOnTheScreen();

    await pressButton(/Show other devices/);

    expect(screen.getByText(headphones.name)).toBeOnTheScreen();
  });

  test('keeps its results after Stop', async () => {
    await startScanning([createJbdBoard()]);

    await pressButton('Stop');

    expect(screen.getByText('1 battery in range')).toBeOnTheScreen();
  });

  test.each([
    [ErrorCode.LOCATION_OFF, 'Location is off'],
    [ErrorCode.SCAN_THROTTLED, 'Too many scans in a row'],
  ])('explains %s', async (errorCode, expectedTitle) => {
    const app = await startApp();
    app.ble.setScanErrorCode(errorCode);

    await pressButton('Scan');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('explains a refusal by the radio that the permission check missed', async () => {
    const app = await startApp();
    app.ble.setScanErrorCode(ErrorCode.PERMISSION_DENIED);

    await pressButton('Scan');

    expect(screen.getByText('Bluetooth permission needed')).toBeOnTheScreen();
  });

  test('stops in the background', async () => {
    const app = await startScanning([]);
    const stopScan = jest.spyOn(app.ble, 'stopScan');

    await setForeground(app, false);

    expect(stopScan).toHaveBeenCalledTimes(1);
  });

  test('starts again in the foreground after an interruption', async () => {
    const app = await startScanning([]);
    await setForeground(app, false);

    await setForeground(app, true);

    expect(screen.getByLabelText('Scan progress')).toBeOnTheScreen();
  });

  test('does not start in the foreground after it had finished', async () => {
    const app = await startScanning([]);
    await pressButton('Stop');
    await setForeground(app, false);

    await setForeground(app, true);

    expect(screen.queryByLabelText('Scan progress')).not.toBeOnTheScreen();
  });
});

describe('radio', () => {
  test('a banner asks to turn on a radio that is off', async () => {
    const app = await installApp();
    app.ble.setRadioState('off');

    await app.start();

    expect(screen.getByText(/^Turn on Bluetooth/)).toBeOnTheScreen();
  });

  test('turning it on removes the banner of the scan that it ended', async () => {
    const app = await startScanning([]);
    await simulateEvent(() => app.ble.setRadioState('off'));
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

    await simulateEvent(() => app.ble.setRadioState('on'));

    expect(screen.queryByText('Bluetooth is off')).not.toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested by Scan and not at launch', async () => {
    const app = await installApp();
    app.permissions.setStatus('undetermined');
    await app.start();
    expect(await app.permissions.checkBluetooth()).toBe('undetermined');

    await pressButton('Scan');

    expect(await app.permissions.checkBluetooth()).toBe('granted');
  });

  test('is checked again on return from the system settings', async () => {
    const app = await startApp();
    app.permissions.setStatus('denied');
    await pressButton('Scan');
    await pressButton('Open settings');
    await setForeground(app, false);

    app.permissions.setStatus('granted');
    await setForeground(app, true);

    expect(
      screen.queryByText('Bluetooth permission needed'),
    ).not.toBeOnTheScreen();
  });
});
