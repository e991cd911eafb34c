import { JK_SETTINGS_PASSCODE, createJkBoard } from '../../../dev/simulator';
import { interceptReplies, listWriteRequests } from '../../support/boards';
import { installFakeClock } from '../../support/fakeClock';
import { connectLink, createLinkHarness } from '../../support/linkHarness';

const SETTINGS_COMMAND = 0x96;
const OVER_VOLTAGE_REGISTER = 0x04;

installFakeClock();

function setUpLink(options, passcodes = [JK_SETTINGS_PASSCODE]) {
  return connectLink(createJkBoard(options), { passcodes });
}

describe('status', () => {
  test('needs no request while the stream runs', async () => {
    const { board, call } = await setUpLink();

    for (let readCount = 0; readCount < 20; readCount += 1) {
      await call.readStatus();
    }

    expect(board.requests).toEqual([]);
  });

  test('restarts a stopped stream with one settings request', async () => {
    const { board, call } = await setUpLink();
    board.setFault('noReply');
    board.onRequest(() => board.setFault(null));

    await call.readStatus();

    expect(board.requests).toMatchObject([{ register: SETTINGS_COMMAND }]);
  });

  test('is rejected while every frame is implausible', async () => {
    const { call } = await setUpLink({ pack: { socPct: 180 } });

    await expect(call.readStatus()).rejects.toMatchObject({
      code: 'INVALID_FRAME',
    });
  });

  test('has the configured cells at 0 V if the board detects none', async () => {
    const { board, call } = await setUpLink({ pack: { cellCount: 4 } });

    board.pack.update({ cellVoltagesV: [] });

    expect((await call.readStatus()).cellVoltagesV).toEqual([0, 0, 0, 0]);
  });
});

test('identity holds no passcode', async () => {
  const { call } = await setUpLink({ serialNumber: '40918000123' });

  expect(await call.readIdentity()).toEqual({
    model: 'JK_PB2A16S20P',
    firmwareVersion: '15.38',
    serialNumber: '40918000123',
  });
});

describe('settings', () => {
  const BOARD_KEYS = ['soc100V', 'soc0V', 'requestedChargeV', 'powerOffV'];

  test('thresholds that a profile lacks are read-only values', async () => {
    const { call } = await setUpLink();

    const { values, ranges } = await call.readParams();

    expect(Object.keys(values).filter(key => !(key in ranges))).toEqual(
      BOARD_KEYS,
    );
  });

  test('thresholds that hold 0 have no order rule', async () => {
    const { call } = await setUpLink({ softwareVersion: '11.17' });

    expect((await call.readParams()).orderRules).toEqual([
      { lowerKey: 'powerOffV', upperKey: 'cellUnderVoltV', allowEqual: false },
      {
        lowerKey: 'balanceStartV',
        upperKey: 'cellOverVoltV',
        allowEqual: false,
      },
    ]);
  });

  test('dischargeUnderTempC is written where the firmware has it', async () => {
    const { board, writeValues } = await setUpLink({
      softwareVersion: '19.27',
    });

    await writeValues({ dischargeUnderTempC: -30 });

    expect(board.parameterWrites).toEqual([{ register: 0x3a, rawValue: -30 }]);
  });

  test('dischargeUnderTempC is refused where the firmware lacks it', async () => {
    const { writeValues } = await setUpLink();

    await expect(
      writeValues({ dischargeUnderTempC: -30 }),
    ).rejects.toMatchObject({ code: 'WRITE_NOT_ALLOWED' });
  });

  test('a late frame is not taken as the read-back', async () => {
    const { board, call, writeValues } = await setUpLink();
    let lateBytes = null;
    interceptReplies(board, (bytes, notify) => {
      if (lateBytes) {
        notify(bytes);
      }
      lateBytes ??= bytes;
    });
    await call.readParams();
    board.setRegister(OVER_VOLTAGE_REGISTER, 3600);
    board.setFault('notStored');
    await writeValues({ cellOverVoltV: 3.75 });
    const unsubscribe = board.onRequest(() => {
      unsubscribe();
      board.peripheral.notify(lateBytes);
    });

    expect(await call.readValues(['cellOverVoltV'])).toEqual({
      cellOverVoltV: 3.6,
    });
  });
});

describe('settings passcode', () => {
  test('a wrong one is asked for again', async () => {
    const { callbacks, writeValues } = await setUpLink({}, [
      '000000',
      JK_SETTINGS_PASSCODE,
    ]);

    await writeValues({ cellOverVoltV: 3.65 });

    expect(callbacks.requestPasscode).toHaveBeenLastCalledWith({
      scope: 'settings',
      isRetry: true,
    });
  });

  test('a wrong one allows no write', async () => {
    const { board, writeValues } = await setUpLink({}, ['000000']);

    await expect(writeValues({ cellOverVoltV: 3.65 })).rejects.toMatchObject({
      code: 'PASSCODE_CANCELLED',
    });

    expect(listWriteRequests(board)).toEqual([]);
  });

  test.each([
    [JK_SETTINGS_PASSCODE, 1],
    ['', 0],
  ])(
    'passcode %p takes %i prompts for two writes',
    async (settingsPasscode, promptCount) => {
      const { callbacks, writeValues } = await setUpLink({ settingsPasscode });

      await writeValues({ cellOverVoltV: 3.65 });
      await writeValues({ cellOverVoltV: 3.6 });

      expect(callbacks.requestPasscode).toHaveBeenCalledTimes(promptCount);
    },
  );

  test('is asked for again on the next connection', async () => {
    const { connect, call } = await setUpLink();
    await call.beginWrite();

    await connect();

    await expect(call.beginWrite()).rejects.toMatchObject({
      code: 'PASSCODE_CANCELLED',
    });
  });
});

describe.each([
  { variant: 'JK02_24S', softwareVersion: '11.26' },
  { variant: 'JK02_32S', softwareVersion: '10.08' },
])('$variant frames with firmware $softwareVersion', options => {
  test('make the board read-only', async () => {
    const { connect } = createLinkHarness(createJkBoard(options));

    expect((await connect()).isWritable).toBe(false);
  });

  test('still give the correct status', async () => {
    const { call } = await setUpLink(options);

    expect(await call.readStatus()).toMatchObject({
      socPct: 82,
      packVoltageV: 53.1,
    });
  });
});
