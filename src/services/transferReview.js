import { validateProfile } from '../domain/profile/profileSchema';
import { findDeviceErrors } from '../domain/transfer/planErrors';
import {
  omitSettings,
  resolveRestoreSettings,
  resolveTargetSettings,
} from '../domain/transfer/targetSettings';
import {
  createRefusedPlan,
  createTransferPlan,
} from '../domain/transfer/transferPlan';

/** Adds the `plan` that follows from the other fields of a review. */
export function planReview(review) {
  const { targetSettings, deviceSettings, status, hasPartialSettings } = review;
  return {
    ...review,
    plan: createTransferPlan(
      targetSettings,
      deviceSettings,
      status,
      hasPartialSettings,
    ),
  };
}

/** Plans `review` again without `keys` and their dependent settings. */
export function omitReviewParams(review, keys) {
  return planReview({
    ...review,
    targetSettings: omitSettings(review.targetSettings, keys),
  });
}

/** Plans `review` again if a further limit would trip at `status`; else null. */
export function replanForNewTrip(review, status) {
  if (review.plan.changes.length === 0) {
    return null;
  }
  const listTripKeys = ({ plan }) =>
    plan.warnings
      .filter(({ type }) => type === 'wouldTrip')
      .map(({ key }) => key);
  const knownKeys = listTripKeys(review);
  const nextReview = planReview({ ...review, status });
  return listTripKeys(nextReview).every(key => knownKeys.includes(key))
    ? null
    : nextReview;
}

async function readReview(
  { link, transferLogRepository },
  device,
  cellCount,
  resolveTarget,
) {
  // Reading parameters can take a write frame, so these refusals come first.
  const status = await link.readStatus();
  const errors = findDeviceErrors(cellCount, {
    isWritable: device.isWritable,
    cellCount: status.cellVoltagesV.length,
  });
  if (errors.length > 0) {
    return { plan: createRefusedPlan(errors) };
  }

  const deviceSettings = await link.readParams();
  const interruptedLog = await transferLogRepository.findInterrupted(device.id);
  return planReview({
    targetSettings: resolveTarget(
      deviceSettings,
      interruptedLog?.changedParams,
    ),
    deviceSettings,
    status,
    hasPartialSettings: interruptedLog !== null,
  });
}

/** Reads the connected `device` and plans the transfer of `profile` to it. */
export async function reviewProfileTransfer(services, device, profile) {
  if (Object.keys(validateProfile(profile)).length > 0) {
    return { plan: createRefusedPlan([{ type: 'invalidProfile' }]) };
  }
  return readReview(
    services,
    device,
    profile.cellCount,
    (deviceSettings, interruptedKeys) =>
      resolveTargetSettings(profile, deviceSettings, interruptedKeys),
  );
}

/**
 * Plans the return to the settings that the log `logId` saved before writing.
 * With `isResend`, that log is a failed restore and its own target is sent again.
 */
export async function reviewRestore(services, device, logId, isResend = false) {
  const { transferLogRepository } = services;
  const [log] = await transferLogRepository.listByIds([logId]);
  if (log.deviceId !== device.id) {
    return {
      plan: createRefusedPlan([
        { type: 'otherDevice', deviceName: log.device.name },
      ]),
    };
  }
  const interruptedChanges =
    await transferLogRepository.listInterruptedChangesBefore(logId);
  return readReview(services, device, log.previousSettings.cellCount, () =>
    isResend
      ? log.targetSettings
      : resolveRestoreSettings(log.previousSettings, interruptedChanges),
  );
}
