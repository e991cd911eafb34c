import { createJkBoard } from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { parseHex } from '../support/frames';
import { connectClient, createChannelUuids } from './simulatorClient';

const CHANNEL = createChannelUuids('ffe0', 'ffe1', 'ffe1');
const READ_DEVICE_INFO = 'AA5590EB97000000000000000000000000000011';
const READ_SETTINGS = 'AA5590EB96000000000000000000000000000010';
const WRITE_RELEASE_3900 = 'AA5590EB05043C0F0000000000000000000000CE';
const ACKNOWLEDGEMENT = parseHex('AA5590EBC8010100000000000000000000000044');
const REJECTION = parseHex('AA5590EBC8010000000000000000000000000043');
const NMC_BOARD = { pack: { chemistry: 'NMC' } };

installFakeClock();

function findFrame(bytes, type) {
  const offset = bytes.indexOf(parseHex(`55AAEB90 0${type}`));
  return bytes.subarray(offset, offset + 300);
}

function connectJk(options) {
  return connectClient(createJkBoard(options), CHANNEL);
}

async function startStream(options) {
  const client = await connectJk(options);
  await client.sendRequest(READ_DEVICE_INFO);
  await client.sendRequest(READ_SETTINGS);
  return client;
}

test('replies with AT text, the data frame and an acknowledgement', async () => {
  const { sendRequest } = await connectJk({ hasDuplicateUuids: true });

  const reply = await sendRequest(READ_DEVICE_INFO);

  expect(reply).toEqual(
    Buffer.concat([
      Buffer.from('AT\r\n'),
      findFrame(reply, 3),
      ACKNOWLEDGEMENT,
    ]),
  );
});

test('discloses the settings passcode in device info', async () => {
  const { sendRequest } = await connectJk({ settingsPasscode: '4711' });

  const frame = findFrame(await sendRequest(READ_DEVICE_INFO), 3);

  expect(frame.toString('ascii', 118, 123)).toBe('4711\0');
});

test.each(['JK02_32S', 'JK02_24S'])(
  '%s has balance start at offset 138',
  async variant => {
    const { sendRequest } = await connectJk({ variant });

    const frame = findFrame(await sendRequest(READ_SETTINGS), 1);

    expect(frame.readInt32LE(138)).toBe(3350);
  },
);

test.each([
  ['19.05', 0],
  ['19.07', -25],
])(
  'version %s reports a discharge under-temperature of %i',
  async (softwareVersion, expected) => {
    const { sendRequest } = await connectJk({ softwareVersion });

    const frame = findFrame(await sendRequest(READ_SETTINGS), 1);

    expect(frame.readInt8(296)).toBe(expected);
  },
);

describe('status stream', () => {
  test.each([
    ['JK02_32S', 150],
    ['JK02_24S', 118],
  ])('%s has the pack voltage at offset %i', async (variant, offset) => {
    const { receiveBytes } = await startStream({ variant });

    expect(findFrame(receiveBytes(600), 2).readUInt32LE(offset)).toBe(53100);
  });

  test('does not start on the settings command alone', async () => {
    const { sendRequest, receiveBytes } = await connectJk();

    await sendRequest(READ_SETTINGS);

    expect(receiveBytes(5000)).toHaveLength(0);
  });

  test('stops under noReply', async () => {
    const { board, receiveBytes } = await startStream();

    board.setFault('noReply');

    expect(receiveBytes(5000)).toHaveLength(0);
  });

  test('leaves no timer after the link ends', async () => {
    const { board } = await startStream();

    board.dropLink();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('write', () => {
  test('persists without a commit', async () => {
    const { board, sendRequest } = await connectJk(NMC_BOARD);

    await sendRequest(WRITE_RELEASE_3900);

    expect(board.getSavedRegisters()[0x05]).toBe(3900);
  });

  test.each([
    ['within 1 s of a settings read', READ_SETTINGS, 999],
    ['during another command', READ_DEVICE_INFO, 30],
  ])('is lost %s', async (_, precedingCommand, waitMs) => {
    const { board, sendRequest } = await connectJk(NMC_BOARD);
    await sendRequest(precedingCommand, waitMs);

    await sendRequest(WRITE_RELEASE_3900);

    expect(board.parameterWrites).toEqual([]);
  });

  test('that breaks an order rule is rejected', async () => {
    const { board, sendRequest } = await connectJk();

    const reply = await sendRequest(WRITE_RELEASE_3900);

    expect(reply.subarray(-20)).toEqual(REJECTION);
    expect(board.parameterWrites).toEqual([]);
  });

  test('to a JK02_24S board is logged', async () => {
    const { board, sendRequest } = await connectJk({ variant: 'JK02_24S' });

    await sendRequest(WRITE_RELEASE_3900);

    expect(board.requests).toMatchObject([{ kind: 'write', register: 0x05 }]);
  });
});
