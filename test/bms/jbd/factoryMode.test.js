import { createJbdBoard } from '../../../dev/simulator';
import { encodeReply } from '../../../dev/simulator/jbd/jbdFrames';
import {
  createSecondBoard,
  injectFaultAt,
  JbdRegister,
  listWriteRequests,
} from '../../support/boards';
import { installFakeClock, runUntilSettled } from '../../support/fakeClock';
import { connectLink, createLinkHarness } from '../../support/linkHarness';

installFakeClock();

async function setUpLink(options) {
  const harness = await connectLink(createJbdBoard(), options);
  await harness.call.readParams();
  harness.board.clearRequests();
  return harness;
}

async function dropLinkInFactoryMode(options) {
  const harness = await setUpLink(options);
  await harness.call.beginWrite();
  harness.board.dropLink();
  return harness;
}

test('is left after a read', async () => {
  const { board } = await setUpLink();

  expect(board.isInFactoryMode()).toBe(false);
});

test('is left after a read without clearing the counters', async () => {
  const { call } = await setUpLink();

  expect(await call.readCounters()).toMatchObject({
    cellUnderVoltage: 14,
    restart: 5,
  });
});

test.each([
  ['the enter frame', JbdRegister.ENTER_FACTORY_MODE],
  ['a register read', JbdRegister.CELL_OVER_VOLTAGE],
])('is left when both replies to %s are lost', async (_, register) => {
  const { board, call } = await setUpLink();
  injectFaultAt(board, register, 'lostReply', 2);

  await expect(call.readParams()).rejects.toMatchObject({
    code: 'RESPONSE_TIMEOUT',
  });

  expect(board.isInFactoryMode()).toBe(false);
});

test('is left when a stale refusal precedes the reply to the enter frame', async () => {
  const { board, call } = await setUpLink();
  const refusal = encodeReply(JbdRegister.ENTER_FACTORY_MODE, { status: 0x80 });
  board.onRequest(() => board.peripheral.notify(refusal));

  await expect(call.beginWrite()).rejects.toMatchObject({
    code: 'REQUEST_REJECTED',
  });

  expect(board.isInFactoryMode()).toBe(false);
});

test('is left when beginWrite fails', async () => {
  const { board, call } = await setUpLink();
  injectFaultAt(board, JbdRegister.ENTER_FACTORY_MODE, 'corruptFrame', 2);

  await Promise.allSettled([call.beginWrite()]);

  expect(board.isInFactoryMode()).toBe(false);
});

test('is left without saving by abortWrite after a refused commit', async () => {
  const { board, call, writeValues } = await setUpLink();
  injectFaultAt(board, JbdRegister.EXIT_FACTORY_MODE, 'refusal');
  await Promise.allSettled([writeValues({ cellOverVoltV: 3.65 })]);

  await call.abortWrite();

  expect(board.isInFactoryMode()).toBe(false);
  expect(board.getSavedRegisters()[JbdRegister.CELL_OVER_VOLTAGE]).toBe(3750);
});

test('repeats a save with a lost reply only after the board has finished saving', async () => {
  const { board, writeValues } = await setUpLink();
  injectFaultAt(board, JbdRegister.EXIT_FACTORY_MODE, 'lostReply');

  await expect(writeValues({ cellOverVoltV: 3.65 })).resolves.toBeUndefined();
});

test('is left when the app disconnects inside it', async () => {
  const { board, call } = await setUpLink();
  await call.beginWrite();

  await call.disconnect();

  expect(board.isInFactoryMode()).toBe(false);
});

describe('after a failed exit', () => {
  async function failExit() {
    const harness = await setUpLink();
    injectFaultAt(harness.board, JbdRegister.EXIT_FACTORY_MODE, 'noReply', 2);
    await harness.call.readParams();
    expect(harness.board.isInFactoryMode()).toBe(true);
    return harness;
  }

  test('is left on the next status read', async () => {
    const { board, call } = await failExit();

    await call.readStatus();

    expect(board.isInFactoryMode()).toBe(false);
  });

  test('is left on reconnect', async () => {
    const { board, connect } = await failExit();

    board.dropLink();
    await connect();

    expect(board.isInFactoryMode()).toBe(false);
  });

  test('is not left by a status read inside the next write', async () => {
    const { board, call } = await failExit();

    await call.beginWrite();
    await call.readStatus();

    expect(board.isInFactoryMode()).toBe(true);
  });
});

describe('after a link dropped inside it', () => {
  test('is left on reconnect', async () => {
    const { board, connect } = await dropLinkInFactoryMode();

    await connect();

    expect(board.isInFactoryMode()).toBe(false);
  });

  test('is left by a new BmsLink that is given hasUnfinishedWrite', async () => {
    const { board } = await dropLinkInFactoryMode();

    await createLinkHarness(board).connect({ hasUnfinishedWrite: true });

    expect(board.isInFactoryMode()).toBe(false);
  });

  test('sends no exit on a second reconnect', async () => {
    const { board, connect } = await dropLinkInFactoryMode();
    await connect();
    board.clearRequests();

    await connect();

    expect(listWriteRequests(board)).toEqual([]);
  });

  test('sends no exit to another board', async () => {
    const otherBoard = createSecondBoard();
    const { connect } = await dropLinkInFactoryMode({
      otherBoards: [otherBoard],
    });

    await connect({ id: otherBoard.id });

    expect(listWriteRequests(otherBoard)).toEqual([]);
  });
});

test('concurrent settings reads do not overlap', async () => {
  const { board, link } = await setUpLink();

  await runUntilSettled(
    Promise.all([link.readParams(), link.readValues(['cellOverVoltV'])]),
  );

  expect(listWriteRequests(board).map(({ register }) => register)).toEqual([
    JbdRegister.ENTER_FACTORY_MODE,
    JbdRegister.EXIT_FACTORY_MODE,
    JbdRegister.ENTER_FACTORY_MODE,
    JbdRegister.EXIT_FACTORY_MODE,
  ]);
});

test('readStatus completes during readParams', async () => {
  const { board, link, call } = await setUpLink();
  const settingsPromise = link.readParams();
  await jest.advanceTimersByTimeAsync(200);

  await call.readStatus();

  expect(board.isInFactoryMode()).toBe(true);
  await runUntilSettled(settingsPromise);
});
