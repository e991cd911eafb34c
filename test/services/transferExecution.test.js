import { createJbdBoard, createJkBoard } from '../../dev/simulator';
import { buildProfile } from '../support/buildProfile';
import { installFakeClock } from '../support/fakeClock';
import { createTransferHarness } from '../support/transferHarness';
import {
  WRITABLE_FAMILIES,
  getExpectedRegisters,
} from '../support/writableFamilies';

installFakeClock();

describe.each(WRITABLE_FAMILIES)('$name', family => {
  const { profile } = family;
  let harness;

  beforeEach(async () => {
    harness = await createTransferHarness(family.createBoard());
  });

  test('saves exactly the planned registers', async () => {
    await harness.transferProfile(profile);

    expect(harness.board.getSavedRegisters()).toEqual(
      getExpectedRegisters(family).transferred,
    );
  });

  test('moves from pending through sending and verifying to success', async () => {
    const states = new Set();

    await harness.sendReview(await harness.reviewSupportedParams(profile), {
      onProgress: ({ state }) => states.add(state),
    });

    expect([...states]).toEqual(['pending', 'sending', 'verifying', 'success']);
  });

  test('stores the old, requested and read-back values and a reading', async () => {
    const { id } = await harness.transferProfile(profile);

    expect(await harness.readStoredLog(id)).toMatchObject({
      profileName: 'House bank',
      previousSettings: { values: { cellOverVoltV: 3.75 } },
      targetSettings: { requestedValues: profile.params },
      readBackValues: { cellOverVoltV: 3.65 },
      statusAfter: { socPct: 82 },
    });
  });

  test('verifies a board that already matches without a write', async () => {
    await harness.transferProfile(profile);
    harness.board.clearRequests();

    const { state } = await harness.transferProfile(profile);

    expect([state, harness.board.parameterWrites]).toEqual(['success', []]);
  });

  test('stops before any write if a value changed since the review', async () => {
    const review = await harness.reviewSupportedParams(profile);
    const [[register, rawValue]] = Object.entries(family.changedRegisters);
    harness.board.setRegister(register, rawValue + 1);

    const { error } = await harness.sendReview(review);

    expect([error, harness.board.parameterWrites]).toEqual([
      'SETTINGS_CHANGED',
      [],
    ]);
  });
});

test('logs the JBD counters before the save clears them', async () => {
  const harness = await createTransferHarness(createJbdBoard());

  const { counters } = await harness.transferProfile(buildProfile());

  expect(counters).toMatchObject({ cellUnderVoltage: 14, restart: 5 });
});

test('fails without partial settings if the JK passcode is cancelled', async () => {
  const harness = await createTransferHarness(createJkBoard(), {
    passcode: null,
  });

  expect(await harness.transferProfile(buildProfile())).toMatchObject({
    error: 'PASSCODE_CANCELLED',
    mayBePartial: false,
    sentCount: 0,
  });
});

test('restores values that no valid profile can hold', async () => {
  // A pack under-voltage limit of 116 V, and cell voltage delays of 0 s.
  const board = createJbdBoard({ registers: { 0x22: 11600, 0x3d: 0 } });
  const originalRegisters = board.getRegisters();
  const harness = await createTransferHarness(board);
  const { id } = await harness.transferProfile(buildProfile());

  await harness.restoreFromLog(id);

  expect(board.getSavedRegisters()).toEqual(originalRegisters);
});
