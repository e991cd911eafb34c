import { inferChemistry } from '../chemistry';
import { compareValues, PARAMETER_KEYS, roundValue } from '../parameters';
import { DEPENDENT_SETTINGS, getLimitKey } from './dependentSettings';
import { quantizeValue } from './deviceRange';

/**
 * Returns the values that the board should hold for `profile`, at the board's
 * resolution. A dependent setting is included when its limit changes, or when
 * `interruptedKeys`, the changes of a failed transfer, names it or its limit.
 */
export function resolveTargetSettings(
  profile,
  deviceSettings,
  interruptedKeys = [],
) {
  const { values: deviceValues, ranges } = deviceSettings;
  const isHeldByDevice = (key, value) =>
    compareValues(key, value, deviceValues[key]) === 0;

  const values = {};
  for (const key of PARAMETER_KEYS) {
    const value = profile.params[key];
    values[key] = isHeldByDevice(key, value)
      ? deviceValues[key]
      : quantizeValue(key, value, ranges[key]);
  }
  for (const { key, limitKey, deriveValue } of DEPENDENT_SETTINGS) {
    const isAffected =
      !isHeldByDevice(limitKey, values[limitKey]) ||
      interruptedKeys.includes(key) ||
      interruptedKeys.includes(limitKey);
    if (isAffected && key in ranges && limitKey in ranges) {
      const value = deriveValue(values[limitKey], profile);
      values[key] = quantizeValue(key, roundValue(key, value), ranges[key]);
    }
  }

  return {
    isRestore: false,
    chemistry: profile.chemistry,
    cellCount: profile.cellCount,
    capacityAh: profile.capacityAh,
    requestedValues: profile.params,
    values,
    omittedKeys: [],
  };
}

/**
 * The target that returns a board to the writable values that it once held.
 * The backup of a re-send is half-written, so the `interruptedChanges` (newest
 * first) that it contains are reverted too.
 */
export function resolveRestoreSettings(
  previousSettings,
  interruptedChanges = [],
) {
  const { cellCount, values: previousValues, ranges } = previousSettings;
  const values = Object.fromEntries(
    Object.keys(ranges).map(key => [key, previousValues[key]]),
  );
  for (const { key, oldValue, newValue } of interruptedChanges) {
    if (compareValues(key, newValue, values[key]) === 0) {
      values[key] = oldValue;
    }
  }
  return {
    isRestore: true,
    chemistry: inferChemistry(values.cellOverVoltV),
    cellCount,
    capacityAh: null,
    requestedValues: values,
    values,
    omittedKeys: [],
  };
}

/** Leaves `keys` and their dependent settings out of the target. */
export function omitSettings(targetSettings, keys) {
  return {
    ...targetSettings,
    values: Object.fromEntries(
      Object.entries(targetSettings.values).filter(
        ([key]) => !keys.includes(getLimitKey(key) ?? key),
      ),
    ),
    omittedKeys: [...targetSettings.omittedKeys, ...keys],
  };
}
