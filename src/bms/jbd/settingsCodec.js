import { decodeLabel, getBitField, isBitSet, setBitField } from '../bytes';
import { createUnwritableValueError } from '../linkErrors';
import { createScale, scaleRaw } from '../scale';
import { createShortCircuitField } from './shortCircuitCodec';
import { TEMPERATURE_SCALE, getUnitStep } from './statusCodec';

// An address is a register, or an 0xFA index on a board that `usesBlocks`.
// `words` is a map from address to raw word; it lacks unsupported addresses.

const FIRST_BLOCK_REGISTER = 0x10;
const WHOLE_WORD = { shift: 0, width: 16 };
const HIGH_BYTE = { shift: 8, width: 8 };
const LOW_BYTE = { shift: 0, width: 8 };

const BOARD_REGISTERS = {
  capacity: 0x10,
  serialNumber: 0x16,
  shunt: 0x2c,
  functionBits: 0x2d,
  cellCount: 0x2f,
};
const BALANCING_ENABLED_BIT = 2;
const UNIT_FLAG_BIT = 12;
const FINE_SHUNT_BIT = 15;
const FINE_SHUNT_BITS = { shift: 0, width: 15 };

const CELL_VOLTAGE = createScale({ step: 0.001, rawMax: 0xffff });
const PACK_VOLTAGE = createScale({ step: 0.01, rawMax: 0xffff });

// With the current, delay and short-circuit fields, this is the write allow-list.
const WRITABLE_WORDS = [
  ['chargeOverTempC', 0x18, TEMPERATURE_SCALE],
  ['chargeOverTempReleaseC', 0x19, TEMPERATURE_SCALE],
  ['chargeUnderTempC', 0x1a, TEMPERATURE_SCALE],
  ['chargeUnderTempReleaseC', 0x1b, TEMPERATURE_SCALE],
  ['dischargeOverTempC', 0x1c, TEMPERATURE_SCALE],
  ['dischargeOverTempReleaseC', 0x1d, TEMPERATURE_SCALE],
  ['dischargeUnderTempC', 0x1e, TEMPERATURE_SCALE],
  ['dischargeUnderTempReleaseC', 0x1f, TEMPERATURE_SCALE],
  ['packOverVoltV', 0x20, PACK_VOLTAGE],
  ['packOverVoltReleaseV', 0x21, PACK_VOLTAGE],
  ['packUnderVoltV', 0x22, PACK_VOLTAGE],
  ['packUnderVoltReleaseV', 0x23, PACK_VOLTAGE],
  ['cellOverVoltV', 0x24, CELL_VOLTAGE],
  ['cellOverVoltReleaseV', 0x25, CELL_VOLTAGE],
  ['cellUnderVoltV', 0x26, CELL_VOLTAGE],
  ['cellUnderVoltReleaseV', 0x27, CELL_VOLTAGE],
  ['balanceStartV', 0x2a, createScale({ step: 0.001, rawMax: 0x7fff })],
  ['balanceDeltaMv', 0x2b, createScale({ step: 1, rawMax: 0xffff })],
];

const READ_ONLY_WORDS = [
  ['hardwareOverVoltV', 0x36, CELL_VOLTAGE],
  ['hardwareUnderVoltV', 0x37, CELL_VOLTAGE],
];

// [key, register, the sign that the signed word has]
const CURRENT_WORDS = [
  ['chargeOverCurrentA', 0x28, 1],
  ['dischargeOverCurrentA', 0x29, -1],
];

// [key, register, bits of the register, 0xFA index]; in whole seconds.
const DELAYS = [
  ['packUnderVoltDelayMs', 0x3c, HIGH_BYTE, 48],
  ['packOverVoltDelayMs', 0x3c, LOW_BYTE, 49],
  ['cellUnderVoltDelayMs', 0x3d, HIGH_BYTE, 50],
  ['protectionDelayMs', 0x3d, LOW_BYTE, 51],
];
const DELAY_STEP_MS = 1000;

export const ORDER_RULES = [
  {
    lowerKey: 'hardwareUnderVoltV',
    upperKey: 'cellUnderVoltV',
    allowEqual: true,
  },
  {
    lowerKey: 'cellOverVoltV',
    upperKey: 'hardwareOverVoltV',
    allowEqual: true,
  },
];

function getAddress(register, usesBlocks) {
  return usesBlocks ? register - FIRST_BLOCK_REGISTER : register;
}

/** The addresses that `decodeBoardConfig` needs. */
export function listBoardAddresses(usesBlocks) {
  return Object.values(BOARD_REGISTERS).map(register =>
    getAddress(register, usesBlocks),
  );
}

function decodeShunt(word, hasUnitFlag, usesBlocks) {
  if (usesBlocks && isBitSet(word, FINE_SHUNT_BIT)) {
    return scaleRaw(getBitField(word, FINE_SHUNT_BITS), 0.01);
  }
  return scaleRaw(word, hasUnitFlag ? 0.01 : 0.1);
}

/** Decodes the registers that are never written. An unknown value is null. */
export function decodeBoardConfig(words, usesBlocks) {
  const getWord = name =>
    words.get(getAddress(BOARD_REGISTERS[name], usesBlocks));
  const functionBits = getWord('functionBits');
  const config = {
    cellCount: getWord('cellCount') || null,
    serialNumber: getWord('serialNumber') ? `${getWord('serialNumber')}` : null,
    isBalancingEnabled: null,
    unitStep: null,
    capacityAh: null,
    shuntMilliohm: null,
  };
  if (functionBits === undefined) {
    return config;
  }
  const hasUnitFlag = isBitSet(functionBits, UNIT_FLAG_BIT);
  const unitStep = getUnitStep(hasUnitFlag);
  return {
    ...config,
    isBalancingEnabled: isBitSet(functionBits, BALANCING_ENABLED_BIT),
    unitStep,
    capacityAh: scaleRaw(getWord('capacity') ?? 0, unitStep) || null,
    shuntMilliohm: decodeShunt(getWord('shunt') ?? 0, hasUnitFlag, usesBlocks),
  };
}

function createCurrentScale(step, sign) {
  const magnitude = createScale({ step, rawMax: sign < 0 ? 0x8000 : 0x7fff });
  return {
    decode: word => magnitude.decode(Math.min(word, 0x10000 - word)),
    encode(value) {
      const raw = magnitude.encode(value);
      return raw === null ? null : (0x10000 + sign * raw) % 0x10000;
    },
    range: { ...magnitude.range, min: step },
  };
}

function createDelayField([key, register, registerBits, index], usesBlocks) {
  const bits = usesBlocks ? WHOLE_WORD : registerBits;
  const scale = createScale({
    step: DELAY_STEP_MS,
    rawMax: 2 ** bits.width - 1,
  });
  const range = { ...scale.range, min: DELAY_STEP_MS, roundsDown: true };
  return {
    key,
    address: usesBlocks ? index : register,
    bits,
    isWritable: true,
    getScale: () => ({ ...scale, range }),
  };
}

/**
 * Lists `{key, address, bits, isWritable, getScale(word)}` for a board, which is
 * `{usesBlocks, chipType, unitStep, shuntMilliohm}`.
 */
export function listFields(board) {
  const { usesBlocks, unitStep } = board;
  const createWordField = ([key, register, scale], isWritable) => ({
    key,
    address: getAddress(register, usesBlocks),
    bits: WHOLE_WORD,
    isWritable,
    getScale: () => scale,
  });
  const listCurrentFields = () => [
    ...CURRENT_WORDS.map(([key, register, sign]) =>
      createWordField(
        [key, register, createCurrentScale(unitStep, sign)],
        true,
      ),
    ),
    createShortCircuitField(board),
  ];

  return [
    ...WRITABLE_WORDS.map(entry => createWordField(entry, true)),
    ...READ_ONLY_WORDS.map(entry => createWordField(entry, false)),
    // With an unknown unit, a current could be wrong by a factor of 10.
    ...(unitStep ? listCurrentFields().filter(Boolean) : []),
    ...DELAYS.map(entry => createDelayField(entry, usesBlocks)),
  ];
}

/** A key gets a range only if writing its value back gives the same raw bits. */
export function decodeFields(fields, words) {
  const values = {};
  const ranges = {};
  fields
    .filter(({ address }) => words.has(address))
    .forEach(({ key, address, bits, isWritable, getScale }) => {
      const word = words.get(address);
      const scale = getScale(word);
      const raw = getBitField(word, bits);
      values[key] = scale.decode(raw);
      if (isWritable && scale.encode(values[key]) === raw) {
        ranges[key] = scale.range;
      }
    });
  return { values, ranges };
}

export function sharesWord(field) {
  return field.bits.width < WHOLE_WORD.width;
}

/** Returns `word` with the bits of `field` set to `value`. */
export function encodeField(field, value, word) {
  const raw = field.getScale(word).encode(value);
  if (raw === null) {
    throw createUnwritableValueError(field.key, value);
  }
  return setBitField(word, field.bits, raw);
}

/** Decodes a length byte followed by ASCII. Returns null for empty text. */
export function decodeBarcode(bytes) {
  return decodeLabel(bytes.subarray(1, 1 + bytes[0]));
}
