import { getSetting } from '../../src/domain/parameters';
import { buildProfile } from './buildProfile';

const RANGES_BY_UNIT = {
  V: { min: 0, max: 655.35, step: 0.001 },
  A: { min: 0.01, max: 2000, step: 0.01 },
  '°C': { min: -50, max: 110, step: 0.1 },
  mV: { min: 0, max: 1000, step: 1 },
  ms: { min: 1000, max: 255000, step: 1000, roundsDown: true },
};

const WRITABLE_VALUES = {
  ...buildProfile().params,
  packOverVoltReleaseV: 56,
  packUnderVoltReleaseV: 44.8,
  chargeOverTempReleaseC: 35,
  chargeUnderTempReleaseC: 11,
  dischargeOverTempReleaseC: 45,
  dischargeUnderTempReleaseC: -10,
  cellUnderVoltDelayMs: 2000,
  packOverVoltDelayMs: 2000,
  packUnderVoltDelayMs: 2000,
};

const RANGES = Object.fromEntries(
  Object.keys(WRITABLE_VALUES).map(key => [
    key,
    RANGES_BY_UNIT[getSetting(key).unit],
  ]),
);

function mergeEntries(defaults, overrides) {
  return Object.fromEntries(
    Object.entries({ ...defaults, ...overrides }).filter(
      ([, value]) => value !== undefined,
    ),
  );
}

/**
 * A writable board that holds `buildProfile()`, with releases of its own. An
 * undefined entry in `values` or `ranges` removes that key.
 */
export function buildDeviceSettings({ values, ranges, ...overrides } = {}) {
  return {
    cellCount: 16,
    capacityAh: 100,
    values: mergeEntries(WRITABLE_VALUES, values),
    ranges: mergeEntries(RANGES, ranges),
    orderRules: [],
    isWritable: true,
    isBalancingEnabled: true,
    requiresCommit: true,
    commitEffects: [],
    serialNumber: null,
    ...overrides,
  };
}

/** The overrides for a board that lacks `keys`. */
export function buildAbsentSettings(...keys) {
  const entries = Object.fromEntries(keys.map(key => [key, undefined]));
  return { values: entries, ranges: entries };
}
