import {
  createDalyBoard,
  createJbdBoard,
  createJkBoard,
  createOtherDevice,
} from '../../dev/simulator';
import { createUartService } from '../../dev/simulator/peripheral';
import { SCAN_DURATION_MS } from '../../src/bms/bmsLink';
import { installFakeClock } from '../support/fakeClock';
import { connectLink, createLinkHarness } from '../support/linkHarness';

installFakeClock();

describe('scan', () => {
  test('reports an advertisement with its maker and without NUL padding', async () => {
    const { board, call } = createLinkHarness(
      createDalyBoard({ name: 'DL-1\0\0' }),
    );
    const onDevice = jest.fn();

    await call.scan(onDevice);

    expect(onDevice).toHaveBeenCalledWith({
      id: board.id,
      name: 'DL-1',
      rssi: expect.any(Number),
      maker: 'Daly',
    });
  });

  test('resolves after SCAN_DURATION_MS', async () => {
    const { call } = createLinkHarness(createJbdBoard());
    const startTimeMs = Date.now();

    await call.scan(jest.fn());

    expect(Date.now() - startTimeMs).toBe(SCAN_DURATION_MS);
  });

  test('ends on stopScan and leaves no timer', async () => {
    const { link } = createLinkHarness(createJbdBoard());

    await Promise.all([link.scan(jest.fn()), link.stopScan()]);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('ends when a connection starts', async () => {
    const { link, connect } = createLinkHarness(createJbdBoard());
    const scanPromise = link.scan(jest.fn());

    await connect();

    await expect(scanPromise).resolves.toBeUndefined();
  });

  test('rejects with the error of the adapter', async () => {
    const { radio, call } = createLinkHarness(createJbdBoard());

    radio.setRadioState('off');

    await expect(call.scan(jest.fn())).rejects.toMatchObject({
      code: 'BLUETOOTH_OFF',
    });
  });
});

describe('connect', () => {
  test.each([
    [
      'a JK balancer without protection settings',
      createJkBoard,
      { variant: 'JK04' },
    ],
    [
      'a JK board with an unknown firmware version',
      createJkBoard,
      { softwareVersion: '' },
    ],
    [
      'a Daly balancer without protection settings',
      createDalyBoard,
      { isBalancer: true },
    ],
    [
      'a Daly board that uses the newer 0x81 protocol',
      createDalyBoard,
      { variant: '81' },
    ],
    [
      'a Daly board that uses the older 0xA5 protocol',
      createDalyBoard,
      { variant: 'A5' },
    ],
  ])('names %s', async (description, createBoard, options) => {
    const { connect } = createLinkHarness(createBoard(options));

    await expect(connect()).rejects.toMatchObject({
      code: 'UNSUPPORTED_DEVICE',
      details: { description },
    });
  });

  test.each([
    ['no BMS service', null],
    ['a silent UART service', createUartService('fff0')],
  ])('does not recognize a device with %s', async (_, service) => {
    const { connect } = createLinkHarness(createOtherDevice({ service }));

    await expect(connect()).rejects.toMatchObject({
      code: 'UNRECOGNIZED_DEVICE',
    });
  });

  test('times out on a silent device that advertises as a BMS', async () => {
    const { board, connect } = createLinkHarness(createJbdBoard());

    board.setFault('noReply');

    await expect(connect({ maker: 'JBD' })).rejects.toMatchObject({
      code: 'RESPONSE_TIMEOUT',
    });
  });

  test('closes the link after a failed detection', async () => {
    const { board, connect } = createLinkHarness(createOtherDevice());

    await Promise.allSettled([connect()]);

    expect(board.peripheral.isConnected()).toBe(false);
  });

  test('can be retried after a connection timeout', async () => {
    const { board, connect } = createLinkHarness(createJbdBoard());
    board.setConnectable(false);
    await expect(connect()).rejects.toMatchObject({
      code: 'CONNECTION_TIMEOUT',
    });

    board.setConnectable(true);

    expect(await connect()).toMatchObject({ maker: 'JBD' });
  });

  test.each([0, 100, 230])(
    'is cancelled by a disconnect after %i ms',
    async delayMs => {
      const { board, link, callbacks } = createLinkHarness(createJbdBoard());
      const results = Promise.allSettled([link.connect(board, callbacks)]);
      await jest.advanceTimersByTimeAsync(delayMs);

      await link.disconnect();

      expect(await results).toMatchObject([
        { reason: { code: 'CONNECTION_CANCELLED' } },
      ]);
    },
  );

  test('is cancelled by a second connect, which succeeds', async () => {
    const { board, link, callbacks, connect } =
      createLinkHarness(createJbdBoard());

    const results = await Promise.allSettled([
      link.connect(board, callbacks),
      connect(),
    ]);

    expect(results).toMatchObject([
      { reason: { code: 'CONNECTION_CANCELLED' } },
      { value: { maker: 'JBD' } },
    ]);
  });

  test('disconnects the previous device', async () => {
    const otherBoard = createJkBoard();
    const { board, connect } = await connectLink(createJbdBoard(), {
      otherBoards: [otherBoard],
    });

    await connect({ id: otherBoard.id });

    expect(board.peripheral.isConnected()).toBe(false);
  });
});

describe('end of a connection', () => {
  test('reports a dropped link once', async () => {
    const { board, callbacks } = await connectLink(createJbdBoard());

    board.dropLink();

    expect(callbacks.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('does not report its own disconnect', async () => {
    const { call, callbacks } = await connectLink(createJbdBoard());

    await call.disconnect();

    expect(callbacks.onDisconnect).not.toHaveBeenCalled();
  });

  test.each([
    'readStatus',
    'readIdentity',
    'readCounters',
    'readParams',
    'readValues',
    'beginWrite',
    'writeParam',
    'commitWrite',
  ])('rejects %s without a connection', async method => {
    const { link } = createLinkHarness(createJbdBoard());

    await expect(link[method]()).rejects.toMatchObject({
      code: 'CONNECTION_LOST',
    });
  });

  test('resolves abortWrite without a connection', async () => {
    const { link } = createLinkHarness(createJbdBoard());

    await expect(link.abortWrite()).resolves.toBeUndefined();
  });
});
