import { createJbdBoard } from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { parseHex } from '../support/frames';
import { connectClient, JbdRequest } from './simulatorClient';

const DATA_OFFSET = 4;

installFakeClock();

async function connectInFactoryMode(options) {
  const client = await connectClient(createJbdBoard(options));
  await client.sendRequest(JbdRequest.ENTER_FACTORY_MODE);
  return client;
}

test('reports the default pack in basic info', async () => {
  const { sendRequest } = await connectClient(createJbdBoard());

  const data = (await sendRequest(JbdRequest.BASIC_INFO)).subarray(DATA_OFFSET);

  expect({
    voltage: data.readUInt16BE(0),
    current: data.readInt16BE(2),
    socPct: data[19],
    cellCount: data[21],
  }).toEqual({ voltage: 5310, current: -1240, socPct: 82, cellCount: 16 });
});

test('counts current in 100 mA with the unit flag', async () => {
  const { sendRequest } = await connectClient(
    createJbdBoard({ hasUnitFlag: true }),
  );

  const reply = await sendRequest(JbdRequest.BASIC_INFO);

  expect(reply.readInt16BE(DATA_OFFSET + 2)).toBe(-124);
});

test('refuses a parameter read outside factory mode', async () => {
  const { sendRequest } = await connectClient(createJbdBoard());

  const reply = await sendRequest(JbdRequest.READ_OVER_VOLTAGE);

  expect(reply).toEqual(parseHex('DD 24 81 00 FF 7F 77'));
});

test('answers a parameter read in factory mode', async () => {
  const { sendRequest } = await connectInFactoryMode({
    registers: { 0x24: 3650 },
  });

  const reply = await sendRequest(JbdRequest.READ_OVER_VOLTAGE);

  expect(reply).toEqual(parseHex('DD 24 00 02 0E 42 FF AE 77'));
});

test.each([
  ['EXIT', 3750],
  ['SAVE', 3650],
])(
  'after a write, %s and a power cycle, holds %i mV',
  async (name, expectedMv) => {
    const { board, sendRequest } = await connectInFactoryMode();
    await sendRequest(JbdRequest.WRITE_OVER_VOLTAGE_3650);
    await sendRequest(JbdRequest[name]);

    board.powerCycle();

    expect(board.getRegisters()[0x24]).toBe(expectedMv);
  },
);

test('ignores requests for 3.5 s after saving', async () => {
  const { sendRequest } = await connectInFactoryMode();

  await sendRequest(JbdRequest.SAVE, 3499);

  expect(await sendRequest(JbdRequest.BASIC_INFO)).toHaveLength(0);
});

test('zeroes the counters when saving', async () => {
  const { sendRequest } = await connectInFactoryMode();
  await sendRequest(JbdRequest.SAVE, 3500);

  const reply = await sendRequest(JbdRequest.COUNTERS);

  expect(reply.subarray(DATA_OFFSET, -3)).toEqual(Buffer.alloc(24));
});

test('ignores only the first request when asleep', async () => {
  const { sendRequest } = await connectClient(
    createJbdBoard({ isAsleep: true }),
  );

  const firstReply = await sendRequest(JbdRequest.BASIC_INFO);
  const secondReply = await sendRequest(JbdRequest.BASIC_INFO);

  expect([firstReply.length, secondReply.length]).toEqual([0, 34]);
});

test.each([
  ['a bad checksum', {}, 'DD A5 03 00 FF FE 77'],
  ['the chip type request', { answersChipType: false }, JbdRequest.CHIP_TYPE],
  [
    'a request to a locked module',
    { modulePassword: '123456' },
    JbdRequest.BASIC_INFO,
  ],
])('ignores %s with options %j', async (_, options, request) => {
  const { sendRequest } = await connectClient(createJbdBoard(options));

  expect(await sendRequest(request)).toHaveLength(0);
});

describe('0xFA generation', () => {
  test('answers a block read outside factory mode', async () => {
    const { sendRequest } = await connectClient(
      createJbdBoard({
        generation: 'block',
        registers: { 0x2a: 3900, 0x2b: 15 },
      }),
    );

    const reply = await sendRequest('DD A5 FA 03 00 1A 02 FE E7 77');

    expect(reply).toEqual(
      parseHex('DD FA 00 07 00 1A 02 0F 3C 00 0F FF 83 77'),
    );
  });

  test('stores index 51 in the low byte of register 0x3D', async () => {
    const { board, sendRequest } = await connectInFactoryMode({
      generation: 'block',
    });

    await sendRequest('DD 5A FA 05 00 33 01 00 03 FE CA 77');

    expect(board.parameterWrites).toEqual([
      { register: 0x3d, rawValue: 0x0203 },
    ]);
  });
});

describe('passwords', () => {
  test('refuses factory mode without the board password', async () => {
    const { board } = await connectInFactoryMode({ boardPassword: '000000' });

    expect(board.isInFactoryMode()).toBe(false);
  });

  test('enters factory mode after the board password', async () => {
    const { board, sendRequest } = await connectClient(
      createJbdBoard({ boardPassword: '000000' }),
    );

    await sendRequest('DD 5A 06 07 06 00 00 00 00 00 00 FF ED 77');
    await sendRequest(JbdRequest.ENTER_FACTORY_MODE);

    expect(board.isInFactoryMode()).toBe(true);
  });

  test('answers after the module password', async () => {
    // The address equals the password's ASCII, so each encoded byte is the random byte.
    const { sendRequest } = await connectClient(
      createJbdBoard({ id: '31:32:33:34:35:36', modulePassword: '123456' }),
    );
    await sendRequest('FF AA 15 06 30 30 30 30 30 30 3B');
    const randomByte = (await sendRequest('FF AA 17 00 17'))[DATA_OFFSET];
    const checksum = (0x18 + 6 + 6 * randomByte) % 256;
    const payload = Buffer.from([...Array(6).fill(randomByte), checksum]);

    await sendRequest(`FF AA 18 06 ${payload.toString('hex')}`);

    expect(await sendRequest(JbdRequest.BASIC_INFO)).toHaveLength(34);
  });
});
