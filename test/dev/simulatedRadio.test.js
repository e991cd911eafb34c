import {
  createJbdBoard,
  createOtherDevice,
  createSimulatedRadio,
} from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { connectClient, JbdRequest } from './simulatorClient';

installFakeClock();

describe('scan', () => {
  async function startScan(scanErrorCode = null) {
    const radio = createSimulatedRadio([createJbdBoard(), createOtherDevice()]);
    const listeners = { onAdvertisement: jest.fn(), onError: jest.fn() };
    radio.setScanErrorCode(scanErrorCode);
    await radio.startScan(listeners);
    return { radio, ...listeners };
  }

  test('reports every device within 300 ms', async () => {
    const { onAdvertisement } = await startScan();

    jest.advanceTimersByTime(300);

    expect(onAdvertisement).toHaveBeenCalledTimes(2);
  });

  test('repeats advertisements with varying RSSI', async () => {
    const { onAdvertisement } = await startScan();

    jest.advanceTimersByTime(10000);

    const rssiValues = onAdvertisement.mock.calls.map(([{ rssi }]) => rssi);
    expect(new Set(rssiValues).size).toBeGreaterThan(2);
  });

  test('leaves no timer after stopScan', async () => {
    const { radio } = await startScan();
    jest.advanceTimersByTime(2500);

    await radio.stopScan();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('passes the scan error code to onError', async () => {
    const { onError } = await startScan('LOCATION_OFF');

    expect(onError.mock.calls[0][0].code).toBe('LOCATION_OFF');
  });

  test('fails when the radio turns off', async () => {
    const { radio, onError } = await startScan();

    radio.setRadioState('off');

    expect(onError.mock.calls[0][0].code).toBe('BLUETOOTH_OFF');
  });
});

describe('connection', () => {
  test.each([
    ['CONNECTION_TIMEOUT', ({ board }) => board.setConnectable(false)],
    ['CONNECTION_CANCELLED', ({ board, radio }) => radio.disconnect(board.id)],
    ['BLUETOOTH_OFF', ({ radio }) => radio.setRadioState('off')],
  ])(
    'an interrupted attempt rejects with %s',
    async (code, interruptAttempt) => {
      const board = createJbdBoard();
      const radio = createSimulatedRadio([board]);
      const attempt = radio.connect(board.id, {
        timeoutMs: 5000,
        onDisconnect: jest.fn(),
      });

      interruptAttempt({ board, radio });
      jest.advanceTimersByTime(5000);

      await expect(attempt).rejects.toMatchObject({ code });
    },
  );

  test('splits a reply into 20-byte notifications', async () => {
    const { sendRequest, notifications } =
      await connectClient(createJbdBoard());

    await sendRequest(JbdRequest.CELL_VOLTAGES);

    expect(notifications.map(({ length }) => length)).toEqual([20, 19]);
  });

  test('has no channel to a device without the service', async () => {
    const { channel } = await connectClient(createOtherDevice());

    expect(channel).toBeNull();
  });

  test('reports a lost link once', async () => {
    const { board, radio, onDisconnect } =
      await connectClient(createJbdBoard());

    radio.setRadioState('off');
    board.dropLink();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("does not report the app's own disconnect", async () => {
    const { board, radio, onDisconnect } =
      await connectClient(createJbdBoard());

    await radio.disconnect(board.id);

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('rejects a write on a lost link', async () => {
    const { board, sendRequest } = await connectClient(createJbdBoard());

    board.dropLink();

    await expect(sendRequest(JbdRequest.BASIC_INFO)).rejects.toMatchObject({
      code: 'CONNECTION_LOST',
    });
  });
});
