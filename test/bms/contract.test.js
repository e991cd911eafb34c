import { getSetting } from '../../src/domain/parameters';
import { interceptReplies, listWriteRequests } from '../support/boards';
import { installFakeClock, runUntilSettled } from '../support/fakeClock';
import { createLinkHarness } from '../support/linkHarness';
import { PACK, SIMULATORS } from '../support/simulators';

installFakeClock();

describe.each(SIMULATORS)(
  '$name',
  ({ maker, isWritable, createBoard, setUpLink }) => {
    test.each([null, 'JBD', 'JK', 'Daly'])(
      'is identified with maker hint %s',
      async hint => {
        const { connect } = createLinkHarness(createBoard());

        expect(await connect({ maker: hint })).toEqual({ maker, isWritable });
      },
    );

    test('reads status', async () => {
      const { call } = await setUpLink();

      expect(await call.readStatus()).toEqual({
        ...PACK,
        socPct: 82,
        packVoltageV: 13.2,
        currentA: -12.4,
        chargeFetOn: true,
        dischargeFetOn: true,
        isBalancing: false,
        alarms: [],
        balancingCellNumbers: [],
        cycleCount: 37,
        remainingCapacityAh: 82,
        mosfetTemperatureC: maker === 'JBD' ? null : 29,
      });
    });

    test('returns a new status on each read', async () => {
      const { board, call } = await setUpLink();
      await call.readStatus();

      board.pack.update({ socPct: 40 });

      expect((await call.readStatus()).socPct).toBe(40);
    });

    test('reads a model and a firmware version', async () => {
      const { call } = await setUpLink();

      expect(await call.readIdentity()).toMatchObject({
        model: expect.any(String),
        firmwareVersion: expect.any(String),
      });
    });

    test('monitors without a write frame', async () => {
      const { board, connect, call } = createLinkHarness(createBoard());

      await connect();
      await call.readStatus();
      await call.readIdentity();
      await call.readCounters();

      expect(listWriteRequests(board)).toEqual([]);
    });

    test('reads settings', async () => {
      const { call } = await setUpLink();

      expect(await call.readParams()).toMatchObject({
        isWritable,
        cellCount: 4,
        capacityAh: 100,
        values: {
          cellOverVoltV: 3.75,
          chargeOverCurrentA: 60,
          dischargeOverCurrentA: 110,
          balanceStartV: 3.35,
        },
      });
    });

    test('uses only keys of the parameter table', async () => {
      const { call } = await setUpLink();

      const { values } = await call.readParams();

      expect(Object.keys(values).filter(key => !getSetting(key))).toEqual([]);
    });

    test('reads only the requested values', async () => {
      const { call } = await setUpLink();

      expect(await call.readValues(['cellOverVoltV'])).toEqual({
        cellOverVoltV: 3.75,
      });
    });

    test.each(['noReply', 'lateReply', 'corruptFrame'])(
      'retries after %s',
      async type => {
        const { board, call } = await setUpLink();
        const expected = await call.readParams();

        board.scheduleFault({ type });

        expect(await call.readParams()).toEqual(expected);
      },
    );

    test('reads the same settings when each reply is repeated late', async () => {
      const { board, link, call } = await setUpLink();
      const expected = await call.readParams();
      interceptReplies(board, (bytes, notify) => {
        notify(bytes);
        setTimeout(() => notify(bytes), 30);
      });

      const [, settings] = await runUntilSettled(
        Promise.all([link.readStatus(), link.readParams()]),
      );

      expect(settings).toEqual(expected);
    });

    test('reports a refused read', async () => {
      const { board, call } = await setUpLink();
      await call.readParams();

      board.scheduleFault({ type: 'refusal', count: 2 });

      await expect(call.readValues(['cellOverVoltV'])).rejects.toMatchObject({
        code: 'REQUEST_REJECTED',
      });
    });

    test('times out 6 s after the board stops replying', async () => {
      const { board, call } = await setUpLink();
      board.setFault('noReply');
      await jest.advanceTimersByTimeAsync(2000);
      const startTimeMs = Date.now();

      await expect(call.readStatus()).rejects.toMatchObject({
        code: 'RESPONSE_TIMEOUT',
      });
      expect(Date.now() - startTimeMs).toBe(6000);
    });

    test('rejects every pending call when the link drops', async () => {
      const { board, link } = await setUpLink();
      const results = Promise.allSettled([
        link.readParams(),
        link.readParams(),
        link.readStatus(),
      ]);
      await jest.advanceTimersByTimeAsync(10);

      board.dropLink();

      expect(await results).toMatchObject(
        Array(3).fill({ reason: { code: 'CONNECTION_LOST' } }),
      );
    });

    test('leaves no timer after a disconnect during requests', async () => {
      const { link } = await setUpLink();
      const results = Promise.allSettled([
        link.readParams(),
        link.readStatus(),
      ]);
      await jest.advanceTimersByTimeAsync(120);

      await link.disconnect();
      await results;

      expect(jest.getTimerCount()).toBe(0);
    });

    test('works again after a reconnect', async () => {
      const { board, connect, call } = await setUpLink();
      board.dropLink();

      await connect();

      expect((await call.readStatus()).socPct).toBe(82);
    });
  },
);
