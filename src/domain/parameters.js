export const MAX_CELL_COUNT = 32;

export const GROUPS = [
  { id: 'pack', title: 'Pack', label: 'Pack' },
  {
    id: 'cellVoltage',
    title: 'Cell Voltage Protection',
    label: 'Cell voltage',
  },
  {
    id: 'packVoltage',
    title: 'Pack Voltage Protection',
    label: 'Pack voltage',
  },
  { id: 'current', title: 'Current Protection', label: 'Current' },
  { id: 'temperature', title: 'Temperature Protection', label: 'Temperature' },
  { id: 'balancing', title: 'Balancing', label: 'Balancing' },
];

// `precision` is the number of decimals at which values are compared.
// `minDecimals` is the number of decimals that tables always show.
const VOLTS = { unit: 'V', precision: 3 };
const CELL_VOLTAGE = { ...VOLTS, group: 'cellVoltage', minDecimals: 3 };
const PACK_VOLTAGE = { ...VOLTS, group: 'packVoltage', minDecimals: 1 };
const CURRENT = { group: 'current', unit: 'A', precision: 3 };
const TEMPERATURE = { group: 'temperature', unit: '°C', precision: 1 };
const BALANCE_START = { ...CELL_VOLTAGE, group: 'balancing' };
const BALANCE_DELTA = { group: 'balancing', unit: 'mV', precision: 0 };
const CELL_DELAY = { group: 'cellVoltage', unit: 'ms', precision: 0 };
const PACK_DELAY = { ...CELL_DELAY, group: 'packVoltage' };

function defineSetting([key, quantity, label, fieldLabel = label]) {
  return { key, label, fieldLabel, minDecimals: 0, ...quantity };
}

/** The parameters of a profile, in the order of the profile file. */
export const PARAMETERS = [
  ['cellOverVoltV', CELL_VOLTAGE, 'Cell over-voltage', 'Over-voltage'],
  [
    'cellOverVoltReleaseV',
    CELL_VOLTAGE,
    'Cell over-voltage release',
    'Over-voltage release',
  ],
  ['cellUnderVoltV', CELL_VOLTAGE, 'Cell under-voltage', 'Under-voltage'],
  [
    'cellUnderVoltReleaseV',
    CELL_VOLTAGE,
    'Cell under-voltage release',
    'Under-voltage release',
  ],
  ['packOverVoltV', PACK_VOLTAGE, 'Pack over-voltage', 'Over-voltage'],
  ['packUnderVoltV', PACK_VOLTAGE, 'Pack under-voltage', 'Under-voltage'],
  ['chargeOverCurrentA', CURRENT, 'Charge over-current'],
  ['dischargeOverCurrentA', CURRENT, 'Discharge over-current'],
  ['shortCircuitA', CURRENT, 'Short circuit'],
  ['chargeOverTempC', TEMPERATURE, 'Charge over-temperature'],
  ['chargeUnderTempC', TEMPERATURE, 'Charge under-temperature'],
  ['dischargeOverTempC', TEMPERATURE, 'Discharge over-temperature'],
  ['dischargeUnderTempC', TEMPERATURE, 'Discharge under-temperature'],
  ['balanceStartV', BALANCE_START, 'Balance start'],
  ['balanceDeltaMv', BALANCE_DELTA, 'Balance delta'],
  ['protectionDelayMs', CELL_DELAY, 'Protection delay'],
].map(defineSetting);

/** Settings that some boards hold and a profile lacks. */
const BOARD_SETTINGS = [
  ['packOverVoltReleaseV', PACK_VOLTAGE, 'Pack over-voltage release'],
  ['packUnderVoltReleaseV', PACK_VOLTAGE, 'Pack under-voltage release'],
  ['chargeOverTempReleaseC', TEMPERATURE, 'Charge over-temp. release'],
  ['chargeUnderTempReleaseC', TEMPERATURE, 'Charge under-temp. release'],
  ['dischargeOverTempReleaseC', TEMPERATURE, 'Discharge over-temp. release'],
  ['dischargeUnderTempReleaseC', TEMPERATURE, 'Discharge under-temp. release'],
  ['cellUnderVoltDelayMs', CELL_DELAY, 'Cell under-voltage delay'],
  ['packOverVoltDelayMs', PACK_DELAY, 'Pack over-voltage delay'],
  ['packUnderVoltDelayMs', PACK_DELAY, 'Pack under-voltage delay'],
  ['hardwareOverVoltV', CELL_VOLTAGE, 'Hardware over-voltage'],
  ['hardwareUnderVoltV', CELL_VOLTAGE, 'Hardware under-voltage'],
  ['soc100V', CELL_VOLTAGE, 'Full-charge voltage (SOC100)'],
  ['soc0V', CELL_VOLTAGE, 'Empty voltage (SOC0)'],
  ['requestedChargeV', CELL_VOLTAGE, 'Requested charge voltage (RCV)'],
  ['powerOffV', CELL_VOLTAGE, 'Power-off voltage'],
].map(defineSetting);

export const PARAMETER_KEYS = PARAMETERS.map(({ key }) => key);

const SETTINGS_BY_KEY = new Map(
  [...PARAMETERS, ...BOARD_SETTINGS].map(setting => [setting.key, setting]),
);

export function getSetting(key) {
  return SETTINGS_BY_KEY.get(key);
}

export function scaleToInteger(key, value) {
  return Math.round(value * 10 ** getSetting(key).precision);
}

/** Rounds `value` to the precision of `key`: 1 mV, 1 mA, 0.1 °C or 1 ms. */
export function roundValue(key, value) {
  // Adding 0 converts negative zero to zero.
  return scaleToInteger(key, value) / 10 ** getSetting(key).precision + 0;
}

/** Compares at the precision of `key`. The result is negative if left < right. */
export function compareValues(key, left, right) {
  return scaleToInteger(key, left) - scaleToInteger(key, right);
}
