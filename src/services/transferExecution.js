import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';
import { CodedError, ErrorCode, serializeError } from '../domain/errors';
import { getExpectedValues } from '../domain/transfer/transferLog';
import { findMismatches } from '../domain/transfer/transferPlan';
import { getDeviceName } from '../utils/formatDevice';

/** `profile` is undefined for a restore. */
export function createPendingLog({ device, profile, review }) {
  const { plan, deviceSettings, targetSettings } = review;
  const now = dayjs();
  return {
    id: createUuid(),
    deviceId: device.id,
    device: {
      name: getDeviceName(device),
      maker: device.maker,
      model: device.model,
      firmwareVersion: device.firmwareVersion,
      serialNumber: deviceSettings.serialNumber ?? device.serialNumber,
    },
    profileId: profile?.id ?? null,
    profileName: profile?.name ?? null,
    startedAt: now.toISOString(),
    finishedAt: null,
    utcOffsetMinutes: now.utcOffset(),
    state: 'pending',
    sentCount: 0,
    mayBePartial: false,
    error: null,
    errorDetails: null,
    changedParams: plan.changes.map(({ key }) => key),
    plan,
    previousSettings: deviceSettings,
    targetSettings,
    readBackValues: null,
    counters: null,
    statusAfter: null,
    recordDetails: null,
  };
}

function assertValuesMatch(errorCode, expectedValues, actualValues) {
  const mismatches = findMismatches(expectedValues, actualValues);
  if (mismatches.length > 0) {
    throw new CodedError(
      errorCode,
      `Device values differ: ${JSON.stringify(mismatches)}`,
      { mismatches },
    );
  }
}

async function writeChanges(link, changes, { saveLog, reportProgress }) {
  await saveLog({ counters: await link.readCounters() });
  await link.beginWrite();
  try {
    const reviewedValues = Object.fromEntries(
      changes.map(({ key, oldValue }) => [key, oldValue]),
    );
    const presentValues = await link.readValues(Object.keys(reviewedValues));
    assertValuesMatch(
      ErrorCode.SETTINGS_CHANGED,
      reviewedValues,
      presentValues,
    );

    await saveLog({ state: 'sending', mayBePartial: true });
    for (const [index, { key, newValue }] of changes.entries()) {
      await link.writeParam(key, newValue);
      reportProgress({ sentCount: index + 1 });
    }
    await link.commitWrite();
  } catch (error) {
    await link.abortWrite();
    throw error;
  }
}

async function verifySettings(
  link,
  expectedValues,
  { saveLog, reportProgress },
) {
  await saveLog({ state: 'verifying' });
  const readBackValues = await link.readValues(Object.keys(expectedValues));
  reportProgress({ readBackValues });
  assertValuesMatch(
    ErrorCode.READ_BACK_MISMATCH,
    expectedValues,
    readBackValues,
  );

  // The settings are verified, so a missing reading does not fail the transfer.
  const [statusResult] = await Promise.allSettled([link.readStatus()]);
  reportProgress({ statusAfter: statusResult.value ?? null });
}

/**
 * Executes the plan of `pendingLog` and resolves the finished log. It rejects,
 * before any request, only if the log with the board's settings cannot be stored.
 */
export async function executeTransfer(
  { link, transferLogRepository },
  pendingLog,
  onProgress,
) {
  let log = pendingLog;

  function reportProgress(changes) {
    log = { ...log, ...changes };
    onProgress(log);
  }

  async function saveLog(changes) {
    await transferLogRepository.save({ ...log, ...changes });
    reportProgress(changes);
  }

  await saveLog({});
  try {
    if (log.plan.opensWrite) {
      await writeChanges(link, log.plan.changes, { saveLog, reportProgress });
    }
    await verifySettings(link, getExpectedValues(log), {
      saveLog,
      reportProgress,
    });
    await saveLog({
      state: 'success',
      mayBePartial: false,
      finishedAt: dayjs().toISOString(),
    });
  } catch (error) {
    const { code, details } = serializeError(error);
    log = {
      ...log,
      state: 'failed',
      error: code,
      errorDetails: details,
      finishedAt: dayjs().toISOString(),
    };
    // If this save fails too, the next start marks the stored log as failed.
    await Promise.allSettled([transferLogRepository.save(log)]);
  }
  return log;
}
