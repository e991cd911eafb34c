import { compareValues } from '../parameters';
import { sortInWriteOrder } from './orderRules';
import { findDeviceErrors, findValueErrors } from './planErrors';
import { findWarnings } from './planWarnings';

export function createRefusedPlan(errors) {
  return {
    changes: [],
    matchingKeys: [],
    opensWrite: false,
    errors,
    warnings: [],
  };
}

/**
 * Returns `changes` in write order, blocking `errors`, and `warnings`.
 * `opensWrite` can be true without changes: after a failed transfer, values
 * that read back correctly may still be unsaved.
 */
export function createTransferPlan(
  targetSettings,
  deviceSettings,
  status,
  hasPartialSettings = false,
) {
  const deviceErrors = findDeviceErrors(
    targetSettings.cellCount,
    deviceSettings,
  );
  if (deviceErrors.length > 0) {
    return createRefusedPlan(deviceErrors);
  }

  const changes = [];
  const matchingKeys = [];
  const unsupportedKeys = [];
  for (const [key, newValue] of Object.entries(targetSettings.values)) {
    const oldValue = deviceSettings.values[key];
    if (compareValues(key, newValue, oldValue) === 0) {
      matchingKeys.push(key);
    } else if (key in deviceSettings.ranges) {
      changes.push({ key, oldValue, newValue });
    } else {
      unsupportedKeys.push(key);
    }
  }

  // A restore returns values that this board held, even ones that break a rule.
  const errors = targetSettings.isRestore
    ? []
    : findValueErrors(changes, deviceSettings);
  if (unsupportedKeys.length > 0) {
    errors.push({ type: 'unsupported', keys: unsupportedKeys });
  }
  if (errors.length > 0) {
    return createRefusedPlan(errors);
  }

  const plan = {
    changes: sortInWriteOrder(changes),
    matchingKeys,
    opensWrite:
      changes.length > 0 ||
      (hasPartialSettings && deviceSettings.requiresCommit),
    errors,
  };
  return {
    ...plan,
    warnings: findWarnings(plan, targetSettings, deviceSettings, status),
  };
}

/** The confirmations, 'chemistry' and 'changes', that must precede Send. */
export function listRequiredConfirmations({ opensWrite, warnings }) {
  const hasChemistryMismatch = warnings.some(
    ({ type }) => type === 'chemistryMismatch',
  );
  return [
    ...(hasChemistryMismatch ? ['chemistry'] : []),
    ...(opensWrite ? ['changes'] : []),
  ];
}

/** Lists each key of `expectedValues` that `actualValues` lacks or contradicts. */
export function findMismatches(expectedValues, actualValues) {
  return Object.entries(expectedValues)
    .filter(
      ([key, expected]) =>
        compareValues(key, expected, actualValues[key]) !== 0,
    )
    .map(([key, expected]) => ({
      key,
      expected,
      actual: actualValues[key] ?? null,
    }));
}
