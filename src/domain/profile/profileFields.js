import { CHEMISTRIES, CHEMISTRY_NAMES } from '../chemistry';
import { formatNumber } from '../formatValue';
import { MAX_CELL_COUNT, PARAMETERS, roundValue } from '../parameters';

export const PROFILE_SCHEMA_VERSION = 1;
export const MAX_NOTES_LENGTH = 500;

const PACK_TOLERANCE_V = 0.5;
const CELL_COUNT_RANGE = { min: 1, max: MAX_CELL_COUNT };
const RANGES_BY_UNIT = {
  cells: CELL_COUNT_RANGE,
  Ah: { min: 1, max: 2000 },
  A: { min: 0.001, max: Infinity },
  '°C': { min: -40, max: 100 },
  mV: { min: 5, max: 500 },
  ms: { min: 100, max: 60000 },
};

function definePackField(key, label, unit, precision) {
  return { key, label, fieldLabel: label, group: 'pack', unit, precision };
}

/** Every number in a profile. Forms pad to at most two decimals: "3.40". */
export const NUMBER_FIELDS = [
  definePackField('cellCount', 'Cells in series', 'cells', 0),
  definePackField('capacityAh', 'Capacity', 'Ah', 3),
  ...PARAMETERS,
].map(field => ({
  ...field,
  path: field.group === 'pack' ? field.key : `params.${field.key}`,
  minDecimals: Math.min(field.minDecimals ?? 0, 2),
}));

export function getNumberField(key) {
  return NUMBER_FIELDS.find(field => field.key === key);
}

/** The id of the group that shows `key`. Name and notes belong to the pack. */
export function getFieldGroup(key) {
  return getNumberField(key)?.group ?? 'pack';
}

/** Reads `field` from a profile, or from any object of the same shape. */
export function getFieldValue(profile, { key, group }) {
  return group === 'pack' ? profile[key] : profile.params?.[key];
}

export function isValidCellCount(cellCount) {
  return (
    Number.isInteger(cellCount) &&
    cellCount >= CELL_COUNT_RANGE.min &&
    cellCount <= CELL_COUNT_RANGE.max
  );
}

function getPackVoltageRange(key, { minV, maxV }, { cellCount, params }) {
  if (!isValidCellCount(cellCount)) {
    return null;
  }
  const getCellLimit = (limitV, defaultV) =>
    limitV >= minV && limitV <= maxV ? limitV : defaultV;
  const minCellV =
    key === 'packUnderVoltV' ? getCellLimit(params.cellUnderVoltV, minV) : minV;
  const maxCellV =
    key === 'packOverVoltV' ? getCellLimit(params.cellOverVoltV, maxV) : maxV;
  return {
    min: roundValue(key, minCellV * cellCount - PACK_TOLERANCE_V),
    max: roundValue(key, maxCellV * cellCount + PACK_TOLERANCE_V),
  };
}

/** Returns null while the range depends on a field that is itself invalid. */
export function getAllowedRange(key, profile) {
  const { unit, group } = getNumberField(key);
  if (unit !== 'V') {
    return RANGES_BY_UNIT[unit];
  }
  if (!CHEMISTRY_NAMES.includes(profile.chemistry)) {
    return null;
  }
  const chemistry = CHEMISTRIES[profile.chemistry];
  return group === 'packVoltage'
    ? getPackVoltageRange(key, chemistry, profile)
    : { min: chemistry.minV, max: chemistry.maxV };
}

function formatFieldNumber(key, value) {
  const { minDecimals, precision } = getNumberField(key);
  return formatNumber(value, minDecimals, precision);
}

export function formatFieldValue(key, value) {
  return `${formatFieldNumber(key, value)} ${getNumberField(key).unit}`;
}

export function formatAllowedRange(key, { min, max }) {
  return max === Infinity
    ? `above ${formatFieldValue(key, 0)}`
    : `${formatFieldNumber(key, min)} to ${formatFieldValue(key, max)}`;
}
