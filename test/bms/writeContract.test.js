import { listWriteRequests } from '../support/boards';
import { installFakeClock, runUntilSettled } from '../support/fakeClock';
import { SIMULATORS } from '../support/simulators';

const WRITABLE = SIMULATORS.filter(({ isWritable }) => isWritable);
const READ_ONLY = SIMULATORS.filter(({ isWritable }) => !isWritable);

const CONNECTION_LOST = { code: 'CONNECTION_LOST' };
const WRITE_NOT_ALLOWED = { code: 'WRITE_NOT_ALLOWED' };

installFakeClock();

describe.each(WRITABLE)('writing to $name', ({ setUpLink }) => {
  async function openWrite() {
    const harness = await setUpLink();
    await harness.call.beginWrite();
    return harness;
  }

  test('stores values that read back and survive a power cycle', async () => {
    const { board, connect, call, writeValues } = await setUpLink();
    const values = {
      cellOverVoltV: 4.02,
      dischargeOverCurrentA: 87.5,
      chargeUnderTempC: -1.5,
    };

    await writeValues(values);
    board.powerCycle();
    await connect();

    expect(await call.readValues(Object.keys(values))).toEqual(values);
  });

  test('changes no register when every value is written back', async () => {
    const { board, call, writeValues } = await setUpLink();
    const expected = board.getRegisters();
    const { ranges } = await call.readParams();

    await writeValues(await call.readValues(Object.keys(ranges)));

    expect(board.getRegisters()).toEqual(expected);
  });

  test('reads the old value after an acknowledged write that was not stored', async () => {
    const { board, call, writeValues } = await setUpLink();
    board.setFault('notStored');

    await writeValues({ cellOverVoltV: 3.65 });

    expect(await call.readValues(['cellOverVoltV'])).toEqual({
      cellOverVoltV: 3.75,
    });
  });

  test.each([
    ['cellCount', 8],
    ['hardwareOverVoltV', 3.9],
    ['powerOffV', 2.4],
    ['constructor', 1],
    ['cellOverVoltV', 3.6505],
    ['cellOverVoltV', -1],
    ['cellOverVoltV', NaN],
    ['cellOverVoltV', null],
    ['cellOverVoltV', '3.65'],
    ['chargeOverCurrentA', 5e6],
  ])('refuses %s = %p without a write', async (key, value) => {
    const { board, call } = await openWrite();
    board.clearRequests();

    await expect(call.writeParam(key, value)).rejects.toMatchObject(
      WRITE_NOT_ALLOWED,
    );
    expect(listWriteRequests(board)).toEqual([]);
  });

  test.each(['commitWrite', 'abortWrite'])(
    'refuses a write after %s',
    async method => {
      const { call } = await openWrite();

      await call[method]();

      await expect(
        call.writeParam('cellOverVoltV', 3.65),
      ).rejects.toMatchObject(WRITE_NOT_ALLOWED);
    },
  );

  test('does not carry an open write into the next connection', async () => {
    const { board, connect, call } = await openWrite();

    board.dropLink();
    await connect();

    await expect(call.writeParam('cellOverVoltV', 3.65)).rejects.toMatchObject(
      WRITE_NOT_ALLOWED,
    );
  });

  test('reports a refused write', async () => {
    const { board, call } = await openWrite();

    board.setFault('refusal');

    await expect(call.writeParam('cellOverVoltV', 3.65)).rejects.toMatchObject({
      code: 'REQUEST_REJECTED',
    });
  });

  test('resolves abortWrite on a silent board', async () => {
    const { board, call } = await openWrite();

    board.setFault('noReply');

    await expect(call.abortWrite()).resolves.toBeUndefined();
  });

  test('delays readParams until the open write is closed', async () => {
    const { link, call } = await openWrite();
    const settingsPromise = link.readParams();
    await jest.advanceTimersByTimeAsync(10000);

    await call.writeParam('cellOverVoltV', 3.65);
    await call.commitWrite();

    expect((await runUntilSettled(settingsPromise)).values.cellOverVoltV).toBe(
      3.65,
    );
  });

  test('rejects a readParams that waits for an open write when the link drops', async () => {
    const { board, link } = await openWrite();
    const settingsPromise = link.readParams();

    board.dropLink();

    await expect(settingsPromise).rejects.toMatchObject(CONNECTION_LOST);
  });
});

describe.each(READ_ONLY)('read-only $name', ({ setUpLink }) => {
  test('has no ranges', async () => {
    const { call } = await setUpLink();

    expect((await call.readParams()).ranges).toEqual({});
  });

  test.each(['beginWrite', 'writeParam', 'commitWrite'])(
    'refuses %s without a request',
    async method => {
      const { board, call } = await setUpLink();

      await expect(call[method]('cellOverVoltV', 3.65)).rejects.toMatchObject(
        WRITE_NOT_ALLOWED,
      );
      expect(board.requests).toEqual([]);
    },
  );
});
