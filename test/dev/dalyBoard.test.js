import { createDalyBoard, DALY_SETTINGS_PASSCODE } from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { parseHex } from '../support/frames';
import { connectClient, createChannelUuids } from './simulatorClient';

const CHANNEL = createChannelUuids('fff0', 'fff1', 'fff2');
const READ_STATUS = 'D2030000003ED7B9';
const READ_SETTINGS = 'D20300800029965F';
const PROBES = [READ_STATUS, '8103000000405BFA', 'A540900800000000000000007D'];

installFakeClock();

async function requestReply(request, options) {
  const { sendRequest } = await connectClient(
    createDalyBoard(options),
    CHANNEL,
  );
  return sendRequest(request);
}

function readRegisters(reply, firstRegister, registers) {
  return registers.map(register =>
    reply.readUInt16BE(3 + 2 * (register - firstRegister)),
  );
}

test.each([
  ['D2', [129, 0, 0]],
  ['81', [0, 133, 0]],
  ['A5', [0, 0, 13]],
])(
  'variant %s answers only its own probe',
  async (variant, expectedLengths) => {
    const replyLengths = [];
    for (const probe of PROBES) {
      replyLengths.push((await requestReply(probe, { variant })).length);
    }

    expect(replyLengths).toEqual(expectedLengths);
  },
);

test('reports pack voltage, current and SOC', async () => {
  const reply = await requestReply(READ_STATUS);

  expect(readRegisters(reply, 0, [0x28, 0x29, 0x2a])).toEqual([
    531, 29876, 820,
  ]);
});

test.each([
  [false, [29400, 31100]],
  [true, [30000, 30000]],
])(
  'with isBalancer %s the current limits are %j',
  async (isBalancer, expected) => {
    const reply = await requestReply(READ_SETTINGS, { isBalancer });

    expect(readRegisters(reply, 0x80, [0x94, 0x96])).toEqual(expected);
  },
);

test('echoes a write', async () => {
  const request = 'D20600CF0000AA56';

  expect(await requestReply(request)).toEqual(parseHex(request));
});

test('holds the passcode in registers C9 to CB', () => {
  const registers = createDalyBoard().getRegisters();

  const hex = [0xc9, 0xca, 0xcb].map(register =>
    registers[register].toString(16),
  );

  expect(parseHex(hex.join('')).toString()).toBe(DALY_SETTINGS_PASSCODE);
});
