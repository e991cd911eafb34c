import { createJbdBoard } from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { parseHex } from '../support/frames';
import { connectClient, JbdRequest } from './simulatorClient';

const ACKNOWLEDGEMENT = 'DD 24 00 00 00 00 77';

let client;

installFakeClock();

beforeEach(async () => {
  client = await connectClient(createJbdBoard());
  await client.sendRequest(JbdRequest.ENTER_FACTORY_MODE);
});

/** Whether each of `requestCount` reads received a reply. */
async function sendReads(requestCount) {
  const results = [];
  while (results.length < requestCount) {
    results.push((await client.sendRequest(JbdRequest.BASIC_INFO)).length > 0);
  }
  return results;
}

test.each([
  ['noReply', '', 3750],
  ['lostReply', '', 3650],
  ['refusal', 'DD 24 80 00 FF 80 77', 3750],
  ['notStored', ACKNOWLEDGEMENT, 3750],
  ['corruptFrame', 'DD 24 00 00 00 FF 77', 3650],
  ['disconnect', '', 3750],
])(
  '%s answers a write with "%s" and leaves %i mV',
  async (type, expectedReply, expectedMv) => {
    client.board.setFault(type);

    const reply = await client.sendRequest(
      JbdRequest.WRITE_OVER_VOLTAGE_3650,
      10000,
    );

    expect(reply).toEqual(parseHex(expectedReply));
    expect(client.board.getRegisters()[0x24]).toBe(expectedMv);
  },
);

test('lateReply answers after 3.5 s', async () => {
  client.board.setFault('lateReply');

  await client.sendRequest(JbdRequest.WRITE_OVER_VOLTAGE_3650, 3499);

  expect(client.receiveBytes(1)).toEqual(parseHex(ACKNOWLEDGEMENT));
});

test('disconnect drops the link', async () => {
  client.board.setFault('disconnect');

  await sendReads(1);

  expect(client.onDisconnect).toHaveBeenCalledTimes(1);
});

test('a persistent refusal still allows leaving factory mode', async () => {
  client.board.setFault('refusal');

  await client.sendRequest(JbdRequest.EXIT);

  expect(client.board.isInFactoryMode()).toBe(false);
});

test('a scheduled refusal applies to a read', async () => {
  client.board.scheduleFault({ type: 'refusal', requestIndex: 0 });

  const reply = await client.sendRequest(JbdRequest.BASIC_INFO);

  expect(reply).toEqual(parseHex('DD 03 80 00 FF 80 77'));
});

test('a scheduled fault affects count requests from requestIndex', async () => {
  client.board.scheduleFault({ type: 'noReply', requestIndex: 1, count: 2 });

  expect(await sendReads(4)).toEqual([true, false, false, true]);
});

test('setFault(null) clears a scheduled fault', async () => {
  client.board.scheduleFault({
    type: 'noReply',
    requestIndex: 0,
    count: Infinity,
  });

  client.board.setFault(null);

  expect(await sendReads(1)).toEqual([true]);
});

test('a link dropped in onParameterWrite sends no acknowledgement', async () => {
  client.board.onParameterWrite(client.board.dropLink);

  const reply = await client.sendRequest(JbdRequest.WRITE_OVER_VOLTAGE_3650);

  expect(reply).toHaveLength(0);
});

test('logs a factory-mode frame as a write', () => {
  expect(client.board.requests).toMatchObject([{ kind: 'write', register: 0 }]);
});

test('keeps at most 1000 requests', async () => {
  await sendReads(1100);

  expect(client.board.requests).toHaveLength(1000);
});
