import { CELL_VOLTAGES_BY_CHEMISTRY } from '../packOptions';
import { createFrameWriter, FrameType } from './jkFrames';

export const Register = {
  UNDER_VOLTAGE: 0x02,
  UNDER_VOLTAGE_RELEASE: 0x03,
  OVER_VOLTAGE: 0x04,
  OVER_VOLTAGE_RELEASE: 0x05,
  BALANCE_DELTA: 0x06,
  SOC_100: 0x07,
  SOC_0: 0x08,
  REQUESTED_CHARGE: 0x09,
  REQUESTED_FLOAT: 0x0a,
  POWER_OFF: 0x0b,
  CHARGE_OVER_TEMP: 0x14,
  CHARGE_OVER_TEMP_RELEASE: 0x15,
  DISCHARGE_OVER_TEMP: 0x16,
  DISCHARGE_OVER_TEMP_RELEASE: 0x17,
  CHARGE_UNDER_TEMP: 0x18,
  CHARGE_UNDER_TEMP_RELEASE: 0x19,
  SHORT_CIRCUIT_DELAY_32S: 0x21,
  BALANCE_START_32S: 0x22,
  SHORT_CIRCUIT_DELAY_24S: 0x25,
  BALANCE_START_24S: 0x26,
  DISCHARGE_UNDER_TEMP: 0x3a,
  DISCHARGE_UNDER_TEMP_RELEASE: 0x3b,
};

// Every other register has 4 bytes at offset 4 × register + 2.
const IRREGULAR_FIELDS = {
  [Register.SHORT_CIRCUIT_DELAY_24S]: { offset: 134, valueBytes: 4 },
  [Register.BALANCE_START_24S]: { offset: 138, valueBytes: 4 },
  [Register.DISCHARGE_UNDER_TEMP]: { offset: 296, valueBytes: 1 },
  [Register.DISCHARGE_UNDER_TEMP_RELEASE]: { offset: 297, valueBytes: 1 },
};

// [lower, upper, minimum difference in raw units (default 1)]
const ORDER_RULES = [
  [Register.POWER_OFF, Register.UNDER_VOLTAGE],
  [Register.UNDER_VOLTAGE, Register.UNDER_VOLTAGE_RELEASE],
  [Register.UNDER_VOLTAGE, Register.SOC_0],
  [Register.UNDER_VOLTAGE_RELEASE, Register.OVER_VOLTAGE_RELEASE],
  [Register.OVER_VOLTAGE_RELEASE, Register.OVER_VOLTAGE],
  [Register.OVER_VOLTAGE_RELEASE, Register.SOC_100, 0],
  [Register.SOC_100, Register.OVER_VOLTAGE],
  [Register.SOC_100, Register.REQUESTED_CHARGE, 0],
  [Register.REQUESTED_FLOAT, Register.REQUESTED_CHARGE],
  [Register.REQUESTED_CHARGE, Register.OVER_VOLTAGE],
  [Register.BALANCE_START_32S, Register.OVER_VOLTAGE],
  [Register.CHARGE_OVER_TEMP_RELEASE, Register.CHARGE_OVER_TEMP],
  [Register.DISCHARGE_OVER_TEMP_RELEASE, Register.DISCHARGE_OVER_TEMP],
  [Register.CHARGE_UNDER_TEMP, Register.CHARGE_UNDER_TEMP_RELEASE],
  [Register.DISCHARGE_UNDER_TEMP, Register.DISCHARGE_UNDER_TEMP_RELEASE],
];
const REGISTERS_ABSENT_AT_ZERO = [
  Register.SOC_100,
  Register.SOC_0,
  Register.REQUESTED_CHARGE,
  Register.REQUESTED_FLOAT,
];

export function getField(register) {
  return (
    IRREGULAR_FIELDS[register] ?? { offset: 4 * register + 2, valueBytes: 4 }
  );
}

/** Whether `values` breaks an order rule that involves `changedRegister`. */
export function hasOrderViolation(values, changedRegister) {
  const isPresent = register =>
    register in values &&
    (values[register] !== 0 || !REGISTERS_ABSENT_AT_ZERO.includes(register));
  return ORDER_RULES.some(
    ([lower, upper, minDifference = 1]) =>
      [lower, upper].includes(changedRegister) &&
      [lower, upper].every(isPresent) &&
      values[upper] - values[lower] < minDifference,
  );
}

/** Signed raw values in mV, mA, mAh, s and 0.1 °C; 0x3A and 0x3B are in °C. */
export function createFactoryRegisters({ pack, variant, softwareVersion }) {
  const cell = CELL_VOLTAGES_BY_CHEMISTRY[pack.chemistry];
  const version = parseFloat(softwareVersion);
  const [shortCircuitDelayRegister, balanceStartRegister] =
    variant === 'JK02_32S'
      ? [Register.SHORT_CIRCUIT_DELAY_32S, Register.BALANCE_START_32S]
      : [Register.SHORT_CIRCUIT_DELAY_24S, Register.BALANCE_START_24S];

  return {
    0x01: cell.overReleaseMv, // Sleep voltage
    [Register.UNDER_VOLTAGE]: cell.underMv + 80,
    [Register.UNDER_VOLTAGE_RELEASE]: cell.underReleaseMv,
    [Register.OVER_VOLTAGE]: cell.overMv,
    [Register.OVER_VOLTAGE_RELEASE]: cell.overReleaseMv,
    [Register.BALANCE_DELTA]: 10,
    [Register.SOC_100]: version >= 11.2 ? cell.overReleaseMv + 20 : 0,
    [Register.SOC_0]: version >= 11.2 ? cell.underMv + 150 : 0,
    [Register.REQUESTED_CHARGE]: version >= 12 ? cell.overReleaseMv + 30 : 0,
    [Register.REQUESTED_FLOAT]: version >= 12 ? cell.overReleaseMv - 100 : 0,
    [Register.POWER_OFF]: cell.underMv,
    0x0c: 60000, // Charge current limit, delay and release time
    0x0d: 30,
    0x0e: 60,
    0x0f: 110000, // Discharge current limit, delay and release time
    0x10: 300,
    0x11: 60,
    0x12: 60, // Short-circuit release time
    0x13: 2000, // Balance current limit
    [Register.CHARGE_OVER_TEMP]: 700,
    [Register.CHARGE_OVER_TEMP_RELEASE]: 600,
    [Register.DISCHARGE_OVER_TEMP]: 700,
    [Register.DISCHARGE_OVER_TEMP_RELEASE]: 600,
    [Register.CHARGE_UNDER_TEMP]: -100,
    [Register.CHARGE_UNDER_TEMP_RELEASE]: 0,
    0x1a: 1000, // MOSFET over-temperature and its release
    0x1b: 800,
    0x1c: pack.cellCount,
    0x1d: 1, // Charge, discharge and balancer enable
    0x1e: 1,
    0x1f: 1,
    0x20: Math.round(pack.capacityAh * 1000),
    [shortCircuitDelayRegister]: 1500,
    [balanceStartRegister]: cell.balanceStartMv,
    ...(version >= 19.07 && {
      [Register.DISCHARGE_UNDER_TEMP]: -25,
      [Register.DISCHARGE_UNDER_TEMP_RELEASE]: -20,
    }),
  };
}

export function encodeSettings(values, variant, counter) {
  const frame = createFrameWriter(FrameType.SETTINGS, counter);
  Object.entries(values).forEach(([register, value]) => {
    const { offset, valueBytes } = getField(Number(register));
    const setValue = valueBytes === 1 ? frame.setInt8 : frame.setInt32;
    setValue(offset, value);
  });
  frame.setVariantMarker(variant);
  return frame.toBytes();
}
