import { CHEMISTRIES, inferChemistry } from '../chemistry';
import { getLimitKey } from './dependentSettings';
import { getRangeBounds, isWithinRange } from './deviceRange';
import { findViolatedRules } from './orderRules';

const CELL_LIMIT_KEYS = [
  'cellOverVoltV',
  'cellUnderVoltV',
  'cellOverVoltReleaseV',
  'cellUnderVoltReleaseV',
];

/** The refusals that are known before any parameter is read. */
export function findDeviceErrors(targetCellCount, { isWritable, cellCount }) {
  if (!isWritable) {
    return [{ type: 'readOnly' }];
  }
  if (cellCount !== targetCellCount) {
    return [{ type: 'cellCount', targetCellCount, deviceCellCount: cellCount }];
  }
  return [];
}

function findChemistryError(changes, deviceSettings) {
  const deviceLimitV = deviceSettings.values.cellOverVoltV;
  const deviceChemistry = inferChemistry(deviceLimitV);
  const { minV: min, maxV: max } = CHEMISTRIES[deviceChemistry];
  const unsafeChange = CELL_LIMIT_KEYS.flatMap(key =>
    changes.filter(change => change.key === key),
  ).find(({ key, newValue }) => !isWithinRange(key, newValue, { min, max }));
  return (
    unsafeChange && {
      type: 'unsafeForChemistry',
      key: unsafeChange.key,
      value: unsafeChange.newValue,
      deviceChemistry,
      deviceLimitV,
    }
  );
}

/** A dependent setting is reported only if its limit is within range. */
function findRangeErrors(changes, { ranges }) {
  const errors = changes
    .filter(({ key, newValue }) => !isWithinRange(key, newValue, ranges[key]))
    .map(({ key, newValue }) => ({
      type: 'outOfRange',
      key,
      value: newValue,
      ...getRangeBounds(ranges[key]),
    }));
  const keys = errors.map(({ key }) => key);
  return errors.filter(({ key }) => !keys.includes(getLimitKey(key)));
}

function findOrderErrors(changes, deviceSettings) {
  const newValues = Object.fromEntries(
    changes.map(({ key, newValue }) => [key, newValue]),
  );
  const values = { ...deviceSettings.values, ...newValues };
  const describeSide = key => ({
    key,
    value: values[key],
    isChanged: key in newValues,
  });
  return findViolatedRules(values, deviceSettings.orderRules)
    .map(({ lowerKey, upperKey, allowEqual = false }) => ({
      type: 'orderConflict',
      lower: describeSide(lowerKey),
      upper: describeSide(upperKey),
      allowEqual,
    }))
    .filter(({ lower, upper }) => lower.isChanged || upper.isChanged);
}

/** A wrong chemistry is reported alone, since the other errors follow from it. */
export function findValueErrors(changes, deviceSettings) {
  const chemistryError = findChemistryError(changes, deviceSettings);
  return chemistryError
    ? [chemistryError]
    : [
        ...findRangeErrors(changes, deviceSettings),
        ...findOrderErrors(changes, deviceSettings),
      ];
}
