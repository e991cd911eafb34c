import { createSimulatedRadio } from '../../dev/simulator';
import { createBmsLink } from '../../src/bms/bmsLink';

const MAX_TIMER_STEP_COUNT = 2000;

/** Gives each test of the file its own fake clock. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Advances the fake clock until `promise` settles, and returns it. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  for (let stepCount = 0; stepCount < MAX_TIMER_STEP_COUNT; stepCount++) {
    await jest.advanceTimersByTimeAsync(0);
    if (isSettled) {
      return promise;
    }
    jest.advanceTimersToNextTimer();
  }
  throw new Error('The promise did not settle');
}

/**
 * `link` is the BmsLink. `call` has the same methods, and advances the clock
 * until each settles. Prompts are answered from `passcodes`, and then cancelled.
 */
export function createHarness(
  board,
  { passcodes = [], otherBoards = [] } = {},
) {
  const radio = createSimulatedRadio([board, ...otherBoards]);
  const link = createBmsLink(radio);
  const answers = [...passcodes];
  const callbacks = {
    onDisconnect: jest.fn(),
    requestPasscode: jest.fn(async () => answers.shift() ?? null),
  };
  const call = Object.fromEntries(
    Object.entries(link).map(([name, method]) => [
      name,
      (...args) => runUntilSettled(method(...args)),
    ]),
  );

  function connect({ id = board.id, maker = null, ...options } = {}) {
    return call.connect({ id, maker }, { ...callbacks, ...options });
  }

  async function writeValues(values) {
    await call.beginWrite();
    for (const [key, value] of Object.entries(values)) {
      await call.writeParam(key, value);
    }
    await call.commitWrite();
  }

  return { board, radio, link, call, callbacks, connect, writeValues };
}

/** Returns a connected harness with an empty request log. */
export async function connectBoard(board, options) {
  const harness = createHarness(board, options);
  await harness.connect();
  board.clearRequests();
  return harness;
}

export function listWriteRequests(board) {
  return board.requests.filter(({ kind }) => kind === 'write');
}

/** Injects a fault at the next request for `register`, for `count` requests. */
export function injectFaultAt(board, register, type, count = 1) {
  const unsubscribe = board.onRequest(request => {
    if (request.register === register) {
      unsubscribe();
      board.scheduleFault({ type, requestIndex: -1, count });
    }
  });
}

/** Passes each transmission of the board to `intercept(bytes, notify)`. */
export function interceptReplies({ peripheral }, intercept) {
  const { notify } = peripheral;
  peripheral.notify = bytes => intercept(bytes, notify);
}
