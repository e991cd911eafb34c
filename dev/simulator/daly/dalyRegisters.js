import { createMaskWord, encodeText, readWord } from '../bytes';
import { CELL_VOLTAGES_BY_CHEMISTRY } from '../packOptions';

export const Register = {
  CELL_UNDER_VOLTAGE: 0x8e,
  BALANCE_START: 0xa3,
  BALANCE_DELTA: 0xa4,
};

const CHEMISTRY_CODES = { LFP: 0, NMC: 1, LTO: 2 };
const CURRENT_OFFSET = 30000;
const TEMPERATURE_OFFSET = 40;
const ALARM_WORD_INDICES = [0, 1, 2, 3];

export function encodeCurrent(currentA) {
  return CURRENT_OFFSET + Math.round(currentA * 10);
}

function encodeTemperature(temperatureC) {
  return TEMPERATURE_OFFSET + Math.round(temperatureC);
}

function encodeChargeState(currentA) {
  if (currentA === 0) {
    return 0;
  }
  return currentA > 0 ? 1 : 2;
}

function createRange(firstRegister, values) {
  return Object.fromEntries(
    values.map((value, index) => [firstRegister + index, value]),
  );
}

function createTextRange(firstRegister, registerCount, text) {
  const bytes = encodeText(text, registerCount * 2);
  return createRange(
    firstRegister,
    Array.from({ length: registerCount }, (_, index) =>
      readWord(bytes, index * 2),
    ),
  );
}

/** Settings and identity. Each limit is a pair: warning level, then protection. */
export function createFactoryRegisters(options) {
  const { pack, isBalancer } = options;
  const { overMv, underMv, readingMv, balanceStartMv } =
    CELL_VOLTAGES_BY_CHEMISTRY[pack.chemistry];
  const cellLimitsMv = [overMv - 100, overMv, underMv + 100, underMv];
  const packLimitsDecivolts = cellLimitsMv.map(limitMv =>
    Math.round((limitMv * pack.cellCount) / 100),
  );
  // Charge limits are negative, opposite to the status current.
  const currentLimitsA = isBalancer ? [0, 0, 0, 0] : [-50, -60, 100, 110];
  // Charge over, charge under, discharge over, discharge under.
  const temperatureLimitsC = [50, 55, 5, 0, 60, 65, -15, -20];
  const reversedVersion = [...options.softwareVersion].reverse().join('');

  return {
    ...createTextRange(0x57, 12, options.serialNumber),
    0x80: Math.round(pack.capacityAh * 10),
    0x81: Math.floor(readingMv / 100) * 100 - 100, // Nominal cell voltage
    0x82: 1, // Acquisition board count
    ...createRange(0x83, [pack.cellCount, 0, 0]),
    ...createRange(0x86, [pack.temperaturesC.length, 0, 0]),
    0x89: CHEMISTRY_CODES[pack.chemistry],
    0x8a: 0xffff, // Sleep disabled
    ...createRange(0x8b, cellLimitsMv),
    ...createRange(0x8f, packLimitsDecivolts),
    ...createRange(0x93, currentLimitsA.map(encodeCurrent)),
    ...createRange(0x97, temperatureLimitsC.map(encodeTemperature)),
    ...createRange(0x9f, [500, 800]), // Cell voltage difference in mV
    ...createRange(0xa1, [10, 15]), // Temperature difference in °C
    [Register.BALANCE_START]: balanceStartMv,
    [Register.BALANCE_DELTA]: 20,
    0xa5: Number(!isBalancer), // Charge FET enable
    0xa6: Number(!isBalancer), // Discharge FET enable
    0xa8: 87, // MOSFET over-temperature
    ...createTextRange(0xa9, 8, reversedVersion),
    ...createTextRange(0xb1, 8, options.hardwareVersion),
    ...createTextRange(0xb9, 16, 'BMS'), // Machine code
    ...createTextRange(0xc9, 3, options.settingsPasscode),
    0xcf: 1, // Balancer enable
  };
}

export function createStatusRegisters(reading) {
  const { cellVoltagesMv, packVoltageMv, currentA } = reading;
  const highestMv = Math.max(...cellVoltagesMv);
  const lowestMv = Math.min(...cellVoltagesMv);
  const probes = reading.temperaturesC.map(encodeTemperature);
  const hasProbes = probes.length > 0;

  return {
    ...createRange(0x00, cellVoltagesMv),
    ...createRange(0x20, probes),
    0x28: packVoltageMv / 100,
    0x29: encodeCurrent(currentA),
    0x2a: reading.socPct * 10,
    0x2b: highestMv,
    0x2c: lowestMv,
    0x2d: hasProbes ? Math.max(...probes) : 0,
    0x2e: hasProbes ? Math.min(...probes) : 0,
    0x2f: encodeChargeState(currentA),
    0x30: reading.remainingCapacityAh * 10,
    0x31: cellVoltagesMv.length,
    0x32: probes.length,
    0x33: reading.cycleCount,
    0x34: Number(reading.balancingIndices.length > 0),
    0x35: Number(reading.chargeFetOn),
    0x36: Number(reading.dischargeFetOn),
    0x37: packVoltageMv / cellVoltagesMv.length,
    0x38: highestMv - lowestMv,
    0x39: Math.abs(packVoltageMv * currentA) / 1000,
    ...createRange(
      0x3a,
      ALARM_WORD_INDICES.map(index => createMaskWord(reading.alarmBits, index)),
    ),
    0x40: CURRENT_OFFSET, // No balance current
    0x42: encodeTemperature(reading.mosfetTemperatureC),
    0xa7: reading.socPct * 10,
  };
}
