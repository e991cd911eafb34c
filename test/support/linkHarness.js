import { createSimulatedRadio } from '../../dev/simulator';
import { createBmsLink } from '../../src/bms/bmsLink';
import { runUntilSettled } from './fakeClock';

/**
 * `link` is the BmsLink. `call` has the same methods, and advances the clock
 * until each settles. Prompts are answered from `passcodes`, and then cancelled.
 */
export function createLinkHarness(
  board,
  { passcodes = [], otherBoards = [] } = {},
) {
  const radio = createSimulatedRadio([board, ...otherBoards]);
  const link = createBmsLink(radio);
  const pendingPasscodes = [...passcodes];
  const callbacks = {
    onDisconnect: jest.fn(),
    requestPasscode: jest.fn(async () => pendingPasscodes.shift() ?? null),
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
export async function connectLink(board, options) {
  const harness = createLinkHarness(board, options);
  await harness.connect();
  board.clearRequests();
  return harness;
}
