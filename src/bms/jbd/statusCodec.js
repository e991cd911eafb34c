import { CodedError, ErrorCode } from '../../domain/errors';
import { MAX_CELL_COUNT } from '../../domain/parameters';
import { decodeAlarmBits } from '../alarmBits';
import {
  createView,
  decodeWords,
  getBitField,
  isBitSet,
  isPrintableText,
  listSetBits,
} from '../bytes';
import { createScale, scaleRaw } from '../scale';
import { Register, createReadRequest } from './frameCodec';

const Offset = {
  PACK_VOLTAGE: 0,
  CURRENT: 2,
  REMAINING_CAPACITY: 4,
  CAPACITY: 6,
  CYCLE_COUNT: 8,
  BALANCING_CELLS_1_TO_16: 12,
  BALANCING_CELLS_17_TO_32: 14,
  PROTECTION_BITS: 16,
  FIRMWARE_VERSION: 18,
  SOC: 19,
  FET_BITS: 20,
  CELL_COUNT: 21,
  PROBE_COUNT: 22,
  TEMPERATURES: 23,
};
// Newer boards append these fields to the temperatures.
const ExtensionOffset = { HUMIDITY: 0, WARNING_BITS: 1 };

const CHARGE_FET_BIT = 0;
const DISCHARGE_FET_BIT = 1;
const UNIT_FLAG_BIT = 7;
// At Offset.PROBE_COUNT, a cell voltage reply holds the high byte of a voltage,
// which exceeds this value from 1.28 V.
const MAX_RECOGNIZED_PROBE_COUNT = 4;
const ABSENT_PROBE_WORDS = [0x0000, 0xffff];

const PROTECTION_ALARMS = {
  0: 'cellOverVoltage',
  1: 'cellUnderVoltage',
  2: 'packOverVoltage',
  3: 'packUnderVoltage',
  4: 'chargeOverTemperature',
  5: 'chargeUnderTemperature',
  6: 'dischargeOverTemperature',
  7: 'dischargeUnderTemperature',
  8: 'chargeOverCurrent',
  9: 'dischargeOverCurrent',
  10: 'shortCircuit',
  11: 'frontEndError',
  12: 'fetSoftwareLock',
  // Sources conflict on bit 13, so it is reported as unknown.
  14: 'dischargeFetFault',
};

// A healthy pack sets bit 15, so bits 12 to 15 are not warnings.
const WARNING_BITS = { shift: 0, width: 12 };
const WARNING_ALARMS = {
  0: 'cellOverVoltageWarning',
  1: 'cellUnderVoltageWarning',
  2: 'packOverVoltageWarning',
  3: 'packUnderVoltageWarning',
  4: 'chargeOverTemperatureWarning',
  5: 'chargeUnderTemperatureWarning',
  6: 'dischargeOverTemperatureWarning',
  7: 'dischargeUnderTemperatureWarning',
  8: 'chargeOverCurrentWarning',
  9: 'dischargeOverCurrentWarning',
  10: 'cellVoltageDifferenceWarning',
  11: 'socLowWarning',
};

const COUNTER_KEYS = [
  'shortCircuit',
  'chargeOverCurrent',
  'dischargeOverCurrent',
  'cellOverVoltage',
  'cellUnderVoltage',
  'chargeOverTemperature',
  'chargeUnderTemperature',
  'dischargeOverTemperature',
  'dischargeUnderTemperature',
  'packOverVoltage',
  'packUnderVoltage',
  'restart',
];

/** Temperatures are in 0.1 K. */
export const TEMPERATURE_SCALE = createScale({
  step: 0.1,
  offset: 2731,
  rawMax: 0xffff,
});

/** The step of currents in A and of capacities in Ah. */
export function getUnitStep(hasUnitFlag) {
  return hasUnitFlag ? 0.1 : 0.01;
}

function getExtensionOffset(data) {
  return Offset.TEMPERATURES + 2 * (data[Offset.PROBE_COUNT] ?? 0);
}

function resemblesBasicInfo(data) {
  return (
    data.length >= getExtensionOffset(data) &&
    data[Offset.PROBE_COUNT] <= MAX_RECOGNIZED_PROBE_COUNT &&
    data[Offset.CELL_COUNT] > 0 &&
    data[Offset.CELL_COUNT] <= MAX_CELL_COUNT
  );
}

function resemblesModel(data) {
  return isPrintableText(String.fromCharCode(...data));
}

export const BASIC_INFO_REQUEST = createReadRequest(
  Register.BASIC_INFO,
  resemblesBasicInfo,
);
export const MODEL_REQUEST = createReadRequest(Register.MODEL, resemblesModel);
export const COUNTERS_REQUEST = createReadRequest(Register.COUNTERS);

export function createCellVoltagesRequest(cellCount) {
  return createReadRequest(
    Register.CELL_VOLTAGES,
    data =>
      data.length === 2 * cellCount &&
      !resemblesBasicInfo(data) &&
      !resemblesModel(data),
  );
}

function assertLength(data, minLength, name) {
  if (data.length < minLength) {
    throw new CodedError(
      ErrorCode.INVALID_FRAME,
      `JBD ${name} has ${data.length} bytes, expected at least ${minLength}`,
    );
  }
}

function decodeWarnings(extension) {
  const [word = 0] = decodeWords(
    extension.subarray(ExtensionOffset.WARNING_BITS),
  );
  return decodeAlarmBits(getBitField(word, WARNING_BITS), WARNING_ALARMS);
}

export function decodeBasicInfo(data) {
  const extensionOffset = getExtensionOffset(data);
  assertLength(data, extensionOffset, 'basic info');
  const view = createView(data);
  const extension = data.subarray(extensionOffset);
  const fetBits = data[Offset.FET_BITS];
  // The maker puts the ×10 flag in the FET byte; a real pack, in the humidity byte.
  const unitStep = getUnitStep(
    isBitSet(fetBits, UNIT_FLAG_BIT) ||
      isBitSet(extension[ExtensionOffset.HUMIDITY] ?? 0, UNIT_FLAG_BIT),
  );
  const balancingBits =
    view.getUint16(Offset.BALANCING_CELLS_1_TO_16) +
    view.getUint16(Offset.BALANCING_CELLS_17_TO_32) * 2 ** 16;
  const versionDigits = data[Offset.FIRMWARE_VERSION].toString(16);

  return {
    socPct: data[Offset.SOC],
    packVoltageV: scaleRaw(view.getUint16(Offset.PACK_VOLTAGE), 0.01),
    currentA: scaleRaw(view.getInt16(Offset.CURRENT), unitStep),
    remainingCapacityAh: scaleRaw(
      view.getUint16(Offset.REMAINING_CAPACITY),
      unitStep,
    ),
    capacityAh: scaleRaw(view.getUint16(Offset.CAPACITY), unitStep),
    cycleCount: view.getUint16(Offset.CYCLE_COUNT),
    cellCount: data[Offset.CELL_COUNT],
    temperaturesC: decodeWords(
      data.subarray(Offset.TEMPERATURES, extensionOffset),
    )
      .filter(word => !ABSENT_PROBE_WORDS.includes(word))
      .map(TEMPERATURE_SCALE.decode),
    chargeFetOn: isBitSet(fetBits, CHARGE_FET_BIT),
    dischargeFetOn: isBitSet(fetBits, DISCHARGE_FET_BIT),
    alarms: decodeAlarmBits(
      view.getUint16(Offset.PROTECTION_BITS),
      PROTECTION_ALARMS,
    ),
    warnings: decodeWarnings(extension),
    balancingCellNumbers: listSetBits(balancingBits).map(index => index + 1),
    firmwareVersion: [...versionDigits.padStart(2, '0')].join('.'),
  };
}

export function decodeCellVoltages(data) {
  assertLength(data, 2, 'cell voltage reply');
  return decodeWords(data).map(word => scaleRaw(word, 0.001));
}

export function decodeCounters(data) {
  const counts = decodeWords(data).slice(0, COUNTER_KEYS.length);
  return Object.fromEntries(
    counts.map((count, index) => [COUNTER_KEYS[index], count]),
  );
}
