import {
  JK_SETTINGS_PASSCODE,
  createJbdBoard,
  createJkBoard,
} from '../../dev/simulator';
import { PARAMETER_KEYS } from '../../src/domain/parameters';
import { JbdRegister } from '../support/boards';
import { installFakeClock } from '../support/fakeClock';
import { connectLink, createLinkHarness } from '../support/linkHarness';

const REPLY_LATENCY_MS = 70;
const CHANGES = {
  cellOverVoltV: 3.65,
  chargeOverCurrentA: 50,
  balanceDeltaMv: 15,
};
// Three registers that each need a read-modify-write.
const SHARED_WORD_CHANGES = {
  shortCircuitA: 440,
  protectionDelayMs: 3000,
  cellUnderVoltDelayMs: 3000,
  packOverVoltDelayMs: 3000,
  packUnderVoltDelayMs: 3000,
};

installFakeClock();

/** Makes the calls of a transfer. Durations are on the fake clock. */
async function measureTransfer(board, changes) {
  const { call } = await connectLink(board, {
    passcodes: [JK_SETTINGS_PASSCODE],
  });
  const { ranges } = await call.readParams();
  await jest.advanceTimersByTimeAsync(5000);
  board.clearRequests();
  const startTimeMs = Date.now();

  await call.readCounters();
  await call.beginWrite();
  await call.readValues(Object.keys(changes));
  for (const change of Object.entries(changes)) {
    await call.writeParam(...change);
  }
  await call.commitWrite();
  const values = await call.readValues([
    ...PARAMETER_KEYS,
    ...Object.keys(ranges),
  ]);
  await call.readStatus();

  expect(values).toMatchObject(changes);
  return {
    requestCount: board.requests.length,
    durationMs: Date.now() - startTimeMs,
  };
}

test('an awake JBD board gives its first status in 2 requests', async () => {
  const { board, connect, call } = createLinkHarness(createJbdBoard());

  await connect({ maker: 'JBD' });
  await call.readStatus();

  expect(board.requests.map(({ register }) => register)).toEqual([
    JbdRegister.BASIC_INFO,
    JbdRegister.CELL_VOLTAGES,
  ]);
});

test.each([
  ['whole', CHANGES],
  ['shared', SHARED_WORD_CHANGES],
])(
  'a per-register transfer of 3 %s registers takes at most 40 requests',
  async (_, changes) => {
    const { requestCount } = await measureTransfer(createJbdBoard(), changes);

    expect(requestCount).toBeLessThanOrEqual(40);
  },
);

test('an 0xFA transfer takes 10 requests and the wait after saving', async () => {
  const board = createJbdBoard({ generation: 'block' });

  expect(await measureTransfer(board, CHANGES)).toEqual({
    requestCount: 10,
    durationMs: 10 * REPLY_LATENCY_MS + 3500,
  });
});

test('a JK transfer takes 5 requests and the waits between them', async () => {
  expect(await measureTransfer(createJkBoard(), CHANGES)).toEqual({
    requestCount: 5,
    durationMs: 5 * REPLY_LATENCY_MS + 1000 + 2 * 100 + 1000,
  });
});
