import { pairs } from 'd3-array';
import { createJbdBoard } from '../../dev/simulator';
import { startStatusPolling } from '../../src/services/statusPolling';
import { installFakeClock } from '../support/fakeClock';
import { connectLink } from '../support/linkHarness';
import { SIMULATORS } from '../support/simulators';

installFakeClock();

async function startPolling({
  board = createJbdBoard(),
  pollPeriodMs = 1000,
} = {}) {
  const { link } = await connectLink(board);
  const callbacks = { onReading: jest.fn(), onStale: jest.fn() };
  const stopPolling = startStatusPolling(link, { pollPeriodMs, ...callbacks });
  return { board, stopPolling, ...callbacks };
}

test('keeps the period regardless of the reply time', async () => {
  const { onReading } = await startPolling();

  await jest.advanceTimersByTimeAsync(4500);

  // The first reading reuses a reply of the connection, so it takes less time.
  const timesMs = onReading.mock.calls.slice(1).map(([{ timeMs }]) => timeMs);
  expect(pairs(timesMs, (left, right) => right - left)).toEqual([
    1000, 1000, 1000,
  ]);
});

test.each([
  [4999, 0],
  [5000, 1],
])(
  '%p ms after the last reading, onStale was called %p times',
  async (ageMs, callCount) => {
    const { board, onReading, onStale } = await startPolling();
    await jest.advanceTimersByTimeAsync(2500);
    board.setFault('noReply');

    const [{ timeMs }] = onReading.mock.lastCall;
    await jest.advanceTimersByTimeAsync(timeMs + ageMs - Date.now());

    expect(onStale).toHaveBeenCalledTimes(callCount);
  },
);

test.each(SIMULATORS)(
  '$name never goes stale at the longest period',
  async ({ createBoard }) => {
    const { onStale } = await startPolling({
      board: createBoard(),
      pollPeriodMs: 4500,
    });

    await jest.advanceTimersByTimeAsync(120000);

    expect(onStale).not.toHaveBeenCalled();
  },
);

test('resumes when the board answers again', async () => {
  const { board, onReading } = await startPolling();
  board.setFault('noReply');
  await jest.advanceTimersByTimeAsync(20000);
  onReading.mockClear();

  board.setFault(null);
  await jest.advanceTimersByTimeAsync(4000);

  expect(onReading).toHaveBeenCalled();
});

test('continues when the clock is set back during a read', async () => {
  const { onReading } = await startPolling();

  jest.setSystemTime(Date.now() - 3600000);
  await jest.advanceTimersByTimeAsync(2500);

  expect(onReading).toHaveBeenCalledTimes(3);
});

test.each(['onReading', 'onStale'])(
  'does not call %s after a stop during a read',
  async callbackName => {
    const polling = await startPolling();

    polling.stopPolling();
    await jest.advanceTimersByTimeAsync(10000);

    expect(polling[callbackName]).not.toHaveBeenCalled();
  },
);
