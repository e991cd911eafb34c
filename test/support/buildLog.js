import {
  omitSettings,
  resolveTargetSettings,
} from '../../src/domain/transfer/targetSettings';
import { createPendingLog } from '../../src/services/transferExecution';
import { planReview } from '../../src/services/transferReview';
import { buildDeviceSettings } from './buildDeviceSettings';
import { buildProfile } from './buildProfile';
import { buildStatus } from './buildStatus';

export function buildDevice(overrides) {
  return {
    id: 'A4:C1:38:5E:21:0A',
    name: 'Garage pack',
    maker: 'JBD',
    model: 'SP16S020',
    firmwareVersion: '2.5',
    serialNumber: 'JB1234',
    lastSeenAt: '2026-03-14T09:00:00.000Z',
    lastConnectedAt: '2026-03-14T09:00:00.000Z',
    nickname: null,
    ...overrides,
  };
}

/** `profile`, `board` and `status` are overrides for the respective fixtures. */
export function buildReview({
  profile,
  board,
  status,
  omittedKeys = [],
  hasPartialSettings = false,
} = {}) {
  const deviceSettings = buildDeviceSettings(board);
  return planReview({
    targetSettings: omitSettings(
      resolveTargetSettings(buildProfile(profile), deviceSettings),
      omittedKeys,
    ),
    deviceSettings,
    status: buildStatus(status),
    hasPartialSettings,
  });
}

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
