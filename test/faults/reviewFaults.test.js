import { FAULT_TYPES } from '../../dev/simulator';
import { installFakeClock } from '../bms/linkHarness';
import { createTransferHarness } from '../support/transferHarness';
import { FAMILIES } from './families';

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

describe.each(FAMILIES)('$name', ({ createBoard, profile }) => {
  test.each(FAULTS)(
    '$type × $count at any request of the review never alters the diff silently',
    async fault => {
      const undisturbed = await createTransferHarness(createBoard());
      const { database } = undisturbed;
      const expected = await reviewChanges(undisturbed, profile);
      const diffs = [];

      for (const requestIndex of undisturbed.board.requests.keys()) {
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
