import { CodedError, ErrorCode } from '../../domain/errors';
import { MAX_CELL_COUNT } from '../../domain/parameters';
import { decodeAlarmBits } from '../alarmBits';
import {
  decodeLabel,
  decodeText,
  decodeWords,
  isPrintableText,
} from '../bytes';
import { createUnsupportedError } from '../linkErrors';
import { scaleRaw } from '../scale';
import { ALARM_WORDS } from './alarms';
import { Block } from './frameCodec';

const Register = {
  CELL_VOLTAGES: 0x00,
  TEMPERATURES: 0x20,
  PACK_VOLTAGE: 0x28,
  CURRENT: 0x29,
  SOC: 0x2a,
  STATE: 0x2f,
  REMAINING_CAPACITY: 0x30,
  CELL_COUNT: 0x31,
  PROBE_COUNT: 0x32,
  CYCLE_COUNT: 0x33,
  BALANCING: 0x34,
  CHARGE_FET: 0x35,
  DISCHARGE_FET: 0x36,
  MOSFET_TEMPERATURE: 0x42,
  CAPACITY: 0x80,
  ACQUISITION_BOARD_COUNT: 0x82,
  CELL_COUNTS_BY_BOARD: 0x83,
};

// Byte ranges of the versions block.
const SOFTWARE_VERSION_RANGE = [0, 16];
const HARDWARE_VERSION_RANGE = [16, 32];

const MAX_PROBE_COUNT = 8;
const MAX_ACQUISITION_BOARD_COUNT = 3;
const UNIMPLEMENTED_WORD = 0xffff;
const ABSENT_PROBE_WORDS = [0xff, UNIMPLEMENTED_WORD];
const ZERO_CURRENT_WORD = 30000;
const ZERO_CELSIUS_WORD = 40;
const CURRENT_SIGN_BY_STATE = { 1: 1, 2: -1 }; // Charging, discharging

const decodeTenths = word => scaleRaw(word, 0.1);
const decodeCellVoltage = word => scaleRaw(word, 0.001);
const decodeTemperature = word => word - ZERO_CELSIUS_WORD;
const decodeCurrentLimit = word =>
  decodeTenths(Math.abs(word - ZERO_CURRENT_WORD));

// Level 2 is the protection limit; the register before each holds a warning.
const SETTINGS = [
  ['cellOverVoltV', 0x8c, decodeCellVoltage],
  ['cellUnderVoltV', 0x8e, decodeCellVoltage],
  ['packOverVoltV', 0x90, decodeTenths],
  ['packUnderVoltV', 0x92, decodeTenths],
  ['chargeOverCurrentA', 0x94, decodeCurrentLimit],
  ['dischargeOverCurrentA', 0x96, decodeCurrentLimit],
  ['chargeOverTempC', 0x98, decodeTemperature],
  ['chargeUnderTempC', 0x9a, decodeTemperature],
  ['dischargeOverTempC', 0x9c, decodeTemperature],
  ['dischargeUnderTempC', 0x9e, decodeTemperature],
  ['balanceStartV', 0xa3, decodeCellVoltage],
  ['balanceDeltaMv', 0xa4, word => word],
];
const CURRENT_LIMIT_REGISTERS = [0x93, 0x94, 0x95, 0x96];

function createRegisterReader(data, { firstRegister }) {
  const words = decodeWords(data);
  return {
    getWord: register => words[register - firstRegister],
    getWords: (register, count) =>
      words.slice(register - firstRegister, register - firstRegister + count),
  };
}

/** The maker and the captures disagree on the sign, so the state decides. */
function decodeCurrent(word, state) {
  const raw = word - ZERO_CURRENT_WORD;
  const sign = CURRENT_SIGN_BY_STATE[state] ?? Math.sign(raw);
  return decodeTenths(sign * Math.abs(raw));
}

export function decodeStatus(data) {
  const { getWord, getWords } = createRegisterReader(data, Block.STATUS);
  const cellCount = getWord(Register.CELL_COUNT);
  if (cellCount === 0) {
    throw new CodedError(
      ErrorCode.INVALID_FRAME,
      'Daly status has cellCount 0',
    );
  }
  if (cellCount > MAX_CELL_COUNT) {
    throw createUnsupportedError(
      `a Daly board with more than ${MAX_CELL_COUNT} cells`,
    );
  }
  const probeCount = Math.min(getWord(Register.PROBE_COUNT), MAX_PROBE_COUNT);

  return {
    socPct: decodeTenths(getWord(Register.SOC)),
    packVoltageV: decodeTenths(getWord(Register.PACK_VOLTAGE)),
    currentA: decodeCurrent(getWord(Register.CURRENT), getWord(Register.STATE)),
    cellVoltagesV: getWords(Register.CELL_VOLTAGES, cellCount).map(
      decodeCellVoltage,
    ),
    temperaturesC: getWords(Register.TEMPERATURES, probeCount)
      .filter(word => !ABSENT_PROBE_WORDS.includes(word))
      .map(decodeTemperature),
    chargeFetOn: getWord(Register.CHARGE_FET) === 1,
    dischargeFetOn: getWord(Register.DISCHARGE_FET) === 1,
    isBalancing: getWord(Register.BALANCING) !== 0,
    alarms: ALARM_WORDS.flatMap(([register, alarmKeys], wordIndex) =>
      decodeAlarmBits(getWord(register), alarmKeys, 16 * wordIndex),
    ),
    balancingCellNumbers: [],
    cycleCount: getWord(Register.CYCLE_COUNT),
    remainingCapacityAh: decodeTenths(getWord(Register.REMAINING_CAPACITY)),
  };
}

export function decodeMosfetTemperature(data) {
  const { getWord } = createRegisterReader(data, Block.EXTENDED_STATUS);
  const word = getWord(Register.MOSFET_TEMPERATURE);
  return word === 0 || ABSENT_PROBE_WORDS.includes(word)
    ? null
    : decodeTemperature(word);
}

export function decodeSettings(data) {
  const { getWord, getWords } = createRegisterReader(data, Block.SETTINGS);
  const isImplemented = register => getWord(register) !== UNIMPLEMENTED_WORD;
  const boardCount = Math.min(
    getWord(Register.ACQUISITION_BOARD_COUNT),
    MAX_ACQUISITION_BOARD_COUNT,
  );
  const cellCounts = getWords(Register.CELL_COUNTS_BY_BOARD, boardCount);

  return {
    cellCount: cellCounts.reduce((sum, count) => sum + count, 0),
    capacityAh: isImplemented(Register.CAPACITY)
      ? decodeTenths(getWord(Register.CAPACITY))
      : null,
    values: Object.fromEntries(
      SETTINGS.filter(([, register]) => isImplemented(register)).map(
        ([key, register, decode]) => [key, decode(getWord(register))],
      ),
    ),
  };
}

/** Stand-alone balancers use this protocol, with every current limit at 0 A. */
export function isBalancer(settingsData) {
  const { getWord } = createRegisterReader(settingsData, Block.SETTINGS);
  return CURRENT_LIMIT_REGISTERS.every(
    register => getWord(register) === ZERO_CURRENT_WORD,
  );
}

/** Daly has no model field; the hardware version is the nearest equivalent. */
export function decodeVersions(data) {
  const reversedVersion = decodeLabel(data.subarray(...SOFTWARE_VERSION_RANGE));
  return {
    model: decodeLabel(data.subarray(...HARDWARE_VERSION_RANGE)),
    firmwareVersion: reversedVersion && [...reversedVersion].reverse().join(''),
  };
}

/** Some boards hold GPS data in these registers, so only text is accepted. */
export function decodeSerialNumber(data) {
  return isPrintableText(decodeText(data)) ? decodeLabel(data) : null;
}
