import { createJbdBoard } from '../../../dev/simulator';
import { encodeReply } from '../../../dev/simulator/jbd/jbdFrames';
import { createModulePasswordRequest } from '../../../src/bms/jbd/frameCodec';
import { listRadioAddresses } from '../../../src/bms/jbd/radioAddress';
import { serializeError } from '../../../src/domain/errors';
import {
  injectFaultAt,
  interceptReplies,
  JbdRegister,
} from '../../support/boards';
import { installFakeClock } from '../../support/fakeClock';
import { parseHex } from '../../support/frames';
import { connectLink, createLinkHarness } from '../../support/linkHarness';

const PASSWORD = '246810';
const IOS_DEVICE_ID = '0b9c7d6e-5f41-4a32-9c10-7e8d9f0a1b2c';

installFakeClock();

function listPrompts({ requestPasscode }) {
  return requestPasscode.mock.calls.flat();
}

describe('module password', () => {
  function setUpLink(passcodes, options) {
    return createLinkHarness(
      createJbdBoard({ modulePassword: PASSWORD, ...options }),
      { passcodes },
    );
  }

  test('is encoded with the address and the random byte', () => {
    const request = createModulePasswordRequest(
      '123456',
      parseHex('112233445566'),
      0xf0,
    );

    expect(Buffer.from(request.bytes)).toEqual(
      parseHex('ff aa 18 06 10 00 f0 60 50 40 0e'),
    );
  });

  test.each(['111111', '12', 'ÄÖÜäöü'])(
    'is asked for again after %s',
    async wrongPassword => {
      const { connect, callbacks } = setUpLink([wrongPassword, PASSWORD]);

      await connect({ maker: 'JBD' });

      expect(listPrompts(callbacks)).toEqual([
        { scope: 'connection', isRetry: false },
        { scope: 'connection', isRetry: true },
      ]);
    },
  );

  test('is not remembered for the next connection', async () => {
    const { connect } = setUpLink([PASSWORD]);
    await connect();

    await expect(connect()).rejects.toMatchObject({
      code: 'PASSCODE_CANCELLED',
    });
  });

  test('uses the advertised address on iOS', async () => {
    const { connect, call } = setUpLink([PASSWORD], { id: IOS_DEVICE_ID });
    await call.scan(jest.fn());

    await connect();

    expect((await call.readStatus()).socPct).toBe(82);
  });

  test('needs a scan first on iOS', async () => {
    const { connect } = setUpLink([PASSWORD], { id: IOS_DEVICE_ID });

    await expect(connect()).rejects.toMatchObject({ code: 'ADDRESS_UNKNOWN' });
  });

  test.each([
    ['0a215e38c1a4', ['a4c1385e210a']],
    ['112233445566', ['112233445566', '665544332211']],
    ['7b0002ffff7d', []],
  ])('reads manufacturer data %s as addresses %j', (dataHex, expectedHex) => {
    const addresses = listRadioAddresses({
      id: IOS_DEVICE_ID,
      manufacturerData: parseHex(dataHex),
    });

    expect(addresses).toEqual(expectedHex.map(hex => [...parseHex(hex)]));
  });

  test('reports DEVICE_LOCKED if the board stays silent after it is accepted', async () => {
    const { board, connect } = setUpLink([PASSWORD]);
    interceptReplies(
      board,
      (bytes, notify) => bytes[0] === 0xff && notify(bytes),
    );

    await expect(connect()).rejects.toMatchObject({ code: 'DEVICE_LOCKED' });
  });

  test('stops waiting for the prompt when the link drops', async () => {
    const { board, connect, callbacks } = setUpLink([]);
    callbacks.requestPasscode.mockImplementation(() => {
      setTimeout(board.dropLink, 1000);
      return new Promise(() => {});
    });

    await expect(connect()).rejects.toMatchObject({ code: 'CONNECTION_LOST' });
  });
});

describe('board password', () => {
  function setUpLink(passcodes) {
    return connectLink(createJbdBoard({ boardPassword: PASSWORD }), {
      passcodes,
    });
  }

  test('is not sent to a board that grants factory mode', async () => {
    const { board, call } = await connectLink(createJbdBoard());

    await call.readParams();

    expect(board.requests.map(({ register }) => register)).not.toContain(
      JbdRegister.PASSWORD,
    );
  });

  test('is asked for again after a wrong one', async () => {
    const { call, callbacks } = await setUpLink(['111111', PASSWORD]);

    await call.readParams();

    expect(listPrompts(callbacks)).toEqual([
      { scope: 'settings', isRetry: false },
      { scope: 'settings', isRetry: true },
    ]);
  });

  test('is not remembered for the next connection', async () => {
    const { connect, call } = await setUpLink([PASSWORD]);
    await call.readParams();

    await connect();

    await expect(call.readParams()).rejects.toMatchObject({
      code: 'PASSCODE_CANCELLED',
    });
  });

  test('reports DEVICE_LOCKED if factory mode stays refused after it is accepted', async () => {
    const { board, call } = await setUpLink([PASSWORD]);
    const refusal = encodeReply(0x00, { status: 0x81 });
    interceptReplies(board, (bytes, notify) =>
      notify(bytes[1] === 0x00 ? refusal : bytes),
    );

    await expect(call.readParams()).rejects.toMatchObject({
      code: 'DEVICE_LOCKED',
    });
  });

  test('is absent from the error of its own request', async () => {
    const { board, call } = await setUpLink([PASSWORD]);
    injectFaultAt(board, JbdRegister.PASSWORD, 'noReply', 2);

    expect(await call.readParams().catch(serializeError)).toEqual({
      code: 'RESPONSE_TIMEOUT',
      message: 'No reply to JBD write of register 0x06',
      details: {},
    });
  });
});
