import { FAULT_TYPES } from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { createTransferHarness } from '../support/transferHarness';
import { WRITABLE_FAMILIES } from '../support/writableFamilies';

const FAULTS = FAULT_TYPES.filter(type => type !== 'notStored').flatMap(type =>
  [1, 2].map(count => ({ type, count })),
);

installFakeClock();

/** The changes that the user could send; null if the review fails or refuses. */
async function reviewChanges(harness, profile) {
  const [{ value: review }] = await Promise.allSettled([
    harness.reviewSupportedParams(profile),
  ]);
  return review?.plan.opensWrite
    ? {
        changes: review.plan.changes,
        omittedKeys: review.targetSettings.omittedKeys,
      }
    : null;
}

describe.each(WRITABLE_FAMILIES)('$name', ({ createBoard, profile }) => {
  test.each(FAULTS)(
    '$type × $count at any request of the review never alters the diff silently',
    async fault => {
      const baseline = await createTransferHarness(createBoard());
      const { database } = baseline;
      const expected = await reviewChanges(baseline, profile);
      const diffs = [];

      for (const requestIndex of baseline.board.requests.keys()) {
        jest.clearAllTimers();
        const harness = await createTransferHarness(createBoard(), {
          database,
        });
        harness.board.scheduleFault({ ...fault, requestIndex });
        const result = await reviewChanges(harness, profile);
        // A further unsupported parameter is named to the user, so it is not silent.
        if (result?.omittedKeys.length === expected.omittedKeys.length) {
          diffs.push({ requestIndex, ...result });
        }
      }

      expect(diffs).toEqual(
        diffs.map(({ requestIndex }) => ({ requestIndex, ...expected })),
      );
    },
  );
});
