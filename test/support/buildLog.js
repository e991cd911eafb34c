import { createPendingLog } from '../../src/services/transferExecution';
import { buildDevice } from './buildDevice';
import { buildProfile } from './buildProfile';
import { buildReview } from './buildReview';
import { buildStatus } from './buildStatus';

/** A verified transfer, by default of cellOverVoltV from 3.75 V to 3.65 V. */
export function buildLog({
  device,
  review = buildReview({ board: { values: { cellOverVoltV: 3.75 } } }),
  ...overrides
} = {}) {
  return {
    ...createPendingLog({
      device: buildDevice(device),
      profile: buildProfile(),
      review,
    }),
    id: 'log-1',
    startedAt: '2026-03-14T09:30:00.000Z',
    finishedAt: '2026-03-14T09:30:08.000Z',
    utcOffsetMinutes: 60,
    state: 'success',
    sentCount: review.plan.changes.length,
    readBackValues: {
      ...review.deviceSettings.values,
      ...review.targetSettings.values,
    },
    statusAfter: buildStatus(),
    ...overrides,
  };
}

/** A transfer whose link dropped at the first write. */
export function buildInterruptedLog(overrides) {
  return buildLog({
    state: 'failed',
    error: 'CONNECTION_LOST',
    errorDetails: {},
    mayBePartial: true,
    sentCount: 0,
    readBackValues: null,
    statusAfter: null,
    ...overrides,
  });
}
