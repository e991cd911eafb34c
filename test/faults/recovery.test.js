import { createJkBoard } from '../../dev/simulator';
import { describeLogError } from '../../src/utils/errorMessages';
import { injectFaultAt, JbdRegister } from '../support/boards';
import { buildProfile } from '../support/buildProfile';
import { installFakeClock } from '../support/fakeClock';
import { createTransferHarness } from '../support/transferHarness';
import {
  WRITABLE_FAMILIES,
  getExpectedRegisters,
} from '../support/writableFamilies';

const JK_BALANCE_START_REGISTER = 0x22;

installFakeClock();

/** Drops the link once the board has stored `writeCount` values, and reconnects. */
async function sendUntilDisconnect(harness, review, writeCount) {
  const { board } = harness;
  board.clearRequests();
  const unsubscribe = board.onParameterWrite(() => {
    if (board.parameterWrites.length === writeCount) {
      board.dropLink();
    }
  });
  const log = await harness.sendReview(review);
  unsubscribe();
  await harness.connect();
  return log;
}

describe.each(WRITABLE_FAMILIES)('$name', family => {
  const { profile } = family;
  const { original, transferred } = getExpectedRegisters(family);
  let harness;

  async function interruptTransfer(writeCount) {
    const review = await harness.reviewSupportedParams(profile);
    return sendUntilDisconnect(harness, review, writeCount);
  }

  beforeEach(async () => {
    harness = await createTransferHarness(family.createBoard());
  });

  test.each([
    ['an interrupted', () => interruptTransfer(2)],
    ['a successful', () => harness.transferProfile(profile)],
  ])(
    'a restore from %s re-send also reverts the first attempt',
    async (_, resend) => {
      await interruptTransfer(2);
      const { id } = await resend();

      await harness.restoreFromLog(id);

      expect(harness.board.getSavedRegisters()).toEqual(original);
    },
  );

  test('a re-send after an interrupted restore reaches the planned registers', async () => {
    const { id } = await harness.transferProfile(profile);
    await sendUntilDisconnect(
      harness,
      await harness.reviewRestoreFromLog(id),
      3,
    );

    await harness.transferProfile(profile);

    expect(harness.board.getSavedRegisters()).toEqual(transferred);
  });

  test('a re-send after a power cycle reaches the planned registers', async () => {
    await interruptTransfer(3);
    harness.board.powerCycle();
    await harness.connect();

    await harness.transferProfile(profile);

    expect(harness.board.getSavedRegisters()).toEqual(transferred);
  });

  if (family.hasFactoryMode) {
    test('a re-send saves although its diff is empty', async () => {
      const review = await harness.reviewProfile(profile);
      injectFaultAt(harness.board, JbdRegister.EXIT_FACTORY_MODE, 'refusal');
      await harness.sendReview(review);

      const { changedParams } = await harness.transferProfile(profile);

      expect([changedParams, harness.board.getSavedRegisters()]).toEqual([
        [],
        transferred,
      ]);
    });
  }
});

test('a JK board that acknowledges balance start 3.88 V and keeps 4.10 V fails with both values', async () => {
  const board = createJkBoard({
    pack: { chemistry: 'NMC' },
    registers: { [JK_BALANCE_START_REGISTER]: 4100 },
  });
  const harness = await createTransferHarness(board);
  injectFaultAt(board, JK_BALANCE_START_REGISTER, 'notStored');

  const log = await harness.transferProfile(
    buildProfile({ chemistry: 'NMC', params: { balanceStartV: 3.88 } }),
  );

  expect({ state: log.state, ...describeLogError(log) }).toEqual({
    state: 'failed',
    title: 'Read-back does not match',
    body: 'Balance start is 4.100 V instead of 3.880 V.',
  });
});
