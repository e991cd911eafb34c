import {
  getStepStates,
  getTransferProgress,
} from '../../../src/domain/transfer/transferSteps';
import { buildLog } from '../../support/buildLog';

test('the backup step is active until the log is stored', () => {
  expect(getStepStates(null)).toEqual({
    backup: 'active',
    send: 'waiting',
    verify: 'waiting',
  });
});

test.each([
  ['pending', 0, 'active', 'waiting'],
  ['sending', 1, 'active', 'waiting'],
  ['verifying', 1, 'done', 'active'],
  ['success', 1, 'done', 'done'],
  ['failed', 0, 'failed', 'waiting'],
  ['failed', 1, 'done', 'failed'],
])(
  'a %s log with %p of 1 sent has the steps %s, %s',
  (state, sentCount, send, verify) => {
    expect(getStepStates(buildLog({ state, sentCount }))).toEqual({
      backup: 'done',
      send,
      verify,
    });
  },
);

test.each([
  [{ state: 'pending' }, 0],
  [{ state: 'sending', sentCount: 0, changedParams: [] }, 0.15],
  [{ state: 'sending', sentCount: 1 }, 0.75],
  [{ state: 'verifying' }, 0.75],
  [{ state: 'success' }, 1],
])('the progress of %j is %p', (overrides, expected) => {
  expect(getTransferProgress(buildLog(overrides))).toBeCloseTo(expected);
});
