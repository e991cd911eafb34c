import { compareValues } from '../parameters';
import { TRANSFER_KEYS } from './dependentSettings';

/**
 * What the board must hold afterwards: the target, and every other writable
 * setting unchanged.
 */
export function getExpectedValues({ previousSettings, targetSettings }) {
  const writableEntries = Object.entries(previousSettings.values).filter(
    ([key]) => key in previousSettings.ranges,
  );
  return { ...Object.fromEntries(writableEntries), ...targetSettings.values };
}

function getRowOutcome({ key, before, target, readBack }) {
  if (target === null) {
    return 'omitted';
  }
  if (readBack === null) {
    return 'unverified';
  }
  if (compareValues(key, target, readBack) !== 0) {
    return 'mismatch';
  }
  return compareValues(key, target, before) === 0 ? 'unchanged' : 'changed';
}

/**
 * One row per setting of a log, from its stored values alone. `requested` is
 * the profile's value and `target` that value at the board's resolution.
 */
export function listLogRows(log) {
  const { previousSettings, targetSettings, readBackValues } = log;
  const { requestedValues, omittedKeys } = targetSettings;
  const expectedValues = getExpectedValues(log);
  return TRANSFER_KEYS.map(key => {
    const target = omittedKeys.includes(key)
      ? null
      : (expectedValues[key] ?? null);
    const row = {
      key,
      before: previousSettings.values[key] ?? null,
      requested: requestedValues[key] ?? target,
      target,
      readBack: readBackValues?.[key] ?? null,
    };
    return { ...row, outcome: getRowOutcome(row) };
  }).filter(
    ({ key, outcome }) =>
      key in targetSettings.values ||
      omittedKeys.includes(key) ||
      outcome === 'mismatch',
  );
}

/** A pack that was sent to twice counts once. */
export function countPacks(logs) {
  return new Set(logs.map(log => log.deviceId)).size;
}

/** The site details of the last of `logs` that has any, or null. */
export function findRecordDetails(logs) {
  return logs.findLast(log => log.recordDetails)?.recordDetails ?? null;
}

/** True if the transfer changed, or may have changed, a value on the board. */
export function isRestorable({ state, mayBePartial, changedParams }) {
  return changedParams.length > 0 && (state === 'success' || mayBePartial);
}
