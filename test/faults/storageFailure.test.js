import { installFakeClock } from '../support/fakeClock';
import { createTransferHarness } from '../support/transferHarness';
import {
  getExpectedRegisters,
  JBD_BLOCK_FAMILY,
} from '../support/writableFamilies';

const { createBoard, profile } = JBD_BLOCK_FAMILY;
const { original, transferred } = getExpectedRegisters(JBD_BLOCK_FAMILY);

installFakeClock();

let harness;

beforeEach(async () => {
  harness = await createTransferHarness(createBoard());
});

/** Fails `failureCount` saves of the log, from the one at `saveIndex`. */
async function sendWithFailingSaves(saveIndex, failureCount) {
  const { board, database } = harness;
  const review = await harness.reviewProfile(profile);
  board.clearRequests();
  const { executeBatch } = database;
  const spy = jest
    .spyOn(database, 'executeBatch')
    .mockImplementation(statements => {
      const offset = spy.mock.calls.length - 1 - saveIndex;
      database.setWriteFailure(offset >= 0 && offset < failureCount);
      return executeBatch(statements);
    });
  const log = await harness.sendReview(review);
  spy.mockRestore();
  database.setWriteFailure(false);
  return log;
}

test('a backup that cannot be stored rejects', async () => {
  await expect(sendWithFailingSaves(0, 1)).rejects.toMatchObject({
    code: 'STORAGE_FAILED',
  });
});

test('a backup that cannot be stored prevents every request', async () => {
  await Promise.allSettled([sendWithFailingSaves(0, 1)]);

  expect(harness.board.requests).toEqual([]);
});

describe.each([
  ['counters', 1, false],
  ['sending', 2, false],
  ['verifying', 3, true],
  ['success', 4, true],
])('a failure to save %s', (_, saveIndex, hasWritten) => {
  const failure = {
    state: 'failed',
    error: 'STORAGE_FAILED',
    mayBePartial: hasWritten,
  };

  test('is reported', async () => {
    expect(await sendWithFailingSaves(saveIndex, Infinity)).toMatchObject(
      failure,
    );
  });

  test('is stored if the next save works', async () => {
    const { id } = await sendWithFailingSaves(saveIndex, 1);

    expect(await harness.readStoredLog(id)).toMatchObject(failure);
  });

  test('is otherwise marked as failed at the next start', async () => {
    const { id } = await sendWithFailingSaves(saveIndex, Infinity);

    harness.killApp();
    await harness.startApp();

    expect(await harness.readStoredLog(id)).toMatchObject({ state: 'failed' });
  });

  test(`leaves ${hasWritten ? 'every' : 'no'} change on the board`, async () => {
    await sendWithFailingSaves(saveIndex, Infinity);

    expect(harness.board.getRegisters()).toEqual(
      hasWritten ? transferred : original,
    );
  });

  test('leaves factory mode', async () => {
    await sendWithFailingSaves(saveIndex, Infinity);

    expect(harness.board.isInFactoryMode()).toBe(false);
  });

  test('leaves a backup that restores the original registers', async () => {
    const { id } = await sendWithFailingSaves(saveIndex, Infinity);

    await harness.restoreFromLog(id);

    expect(harness.board.getSavedRegisters()).toEqual(original);
  });
});
