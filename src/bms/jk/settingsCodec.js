import { createView } from '../bytes';
import {
  createUnwritableKeyError,
  createUnwritableValueError,
} from '../linkErrors';
import { createScale } from '../scale';
import { encodeCommand } from './frameCodec';

const Register = { CELL_COUNT: 0x1c, BALANCER_ENABLED: 0x1f, CAPACITY: 0x20 };

const UINT32 = {
  byteCount: 4,
  rawMin: 0,
  rawMax: 2 ** 32 - 1,
  readRaw: (view, offset) => view.getUint32(offset, true),
};
const INT32 = {
  byteCount: 4,
  rawMin: -(2 ** 31),
  rawMax: 2 ** 31 - 1,
  readRaw: (view, offset) => view.getInt32(offset, true),
};
const INT8 = {
  byteCount: 1,
  rawMin: -128,
  rawMax: 127,
  readRaw: (view, offset) => view.getInt8(offset),
};

const THOUSANDTHS = { ...UINT32, step: 0.001 };
const WHOLE_MILLIVOLTS = { ...UINT32, step: 1 };
const TENTH_DEGREES = { ...INT32, step: 0.1 };
const WHOLE_DEGREES = { ...INT8, step: 1 };

// The other registers are 32-bit values at offset 4 × register + 2.
const BYTE_REGISTER_OFFSETS = { 0x3a: 296, 0x3b: 297 };

function getOffset(register) {
  return BYTE_REGISTER_OFFSETS[register] ?? 4 * register + 2;
}

function defineField([key, register, encoding, min, max]) {
  const range = { min, max, step: encoding.step };
  return { key, register, encoding, scale: createScale(encoding), range };
}

// The write allow-list: [key, register, encoding, client minimum, client maximum].
// Offsets hold for both variants, register numbers only for JK02_32S: on
// JK02_24S, those from 0x21 calibrate the board.
const WRITABLE_FIELDS = [
  ['cellUnderVoltV', 0x02, THOUSANDTHS, 1.2, 4.35],
  ['cellUnderVoltReleaseV', 0x03, THOUSANDTHS, 1.2, 4.35],
  ['cellOverVoltV', 0x04, THOUSANDTHS, 1.2, 4.35],
  ['cellOverVoltReleaseV', 0x05, THOUSANDTHS, 1.2, 4.35],
  ['balanceDeltaMv', 0x06, WHOLE_MILLIVOLTS, 3, 1000],
  ['chargeOverCurrentA', 0x0c, THOUSANDTHS, 1, 600],
  ['dischargeOverCurrentA', 0x0f, THOUSANDTHS, 1, 1200],
  ['chargeOverTempC', 0x14, TENTH_DEGREES, 30, 80],
  ['chargeOverTempReleaseC', 0x15, TENTH_DEGREES, 30, 80],
  ['dischargeOverTempC', 0x16, TENTH_DEGREES, 30, 80],
  ['dischargeOverTempReleaseC', 0x17, TENTH_DEGREES, 30, 80],
  ['chargeUnderTempC', 0x18, TENTH_DEGREES, -45, 20],
  ['chargeUnderTempReleaseC', 0x19, TENTH_DEGREES, -45, 20],
  ['balanceStartV', 0x22, THOUSANDTHS, 1.2, 4.25],
  ['dischargeUnderTempC', 0x3a, WHOLE_DEGREES, -40, 100],
  ['dischargeUnderTempReleaseC', 0x3b, WHOLE_DEGREES, -40, 100],
].map(defineField);

const READ_ONLY_FIELDS = [
  ['soc100V', 0x07, THOUSANDTHS],
  ['soc0V', 0x08, THOUSANDTHS],
  ['requestedChargeV', 0x09, THOUSANDTHS],
  ['powerOffV', 0x0b, THOUSANDTHS],
].map(defineField);

// Firmware that lacks a group reports 0 for all of its keys.
const OPTIONAL_GROUPS = [
  ...READ_ONLY_FIELDS.map(({ key }) => [key]),
  ['dischargeUnderTempC', 'dischargeUnderTempReleaseC'],
];

// One captured board has the release equal to SOC100, and SOC0 above the
// under-voltage release, so neither of those is a conflict.
export const ORDER_RULES = [
  ['powerOffV', 'cellUnderVoltV', false],
  ['cellUnderVoltV', 'soc0V', false],
  ['cellOverVoltReleaseV', 'soc100V', true],
  ['soc100V', 'cellOverVoltV', false],
  ['requestedChargeV', 'cellOverVoltV', false],
  ['balanceStartV', 'cellOverVoltV', false],
].map(([lowerKey, upperKey, allowEqual]) => ({
  lowerKey,
  upperKey,
  allowEqual,
}));

/** `ranges` applies only if the board is a JK02_32S. */
export function decodeSettings(bytes) {
  const view = createView(bytes);
  const readUint32 = register => UINT32.readRaw(view, getOffset(register));

  const values = Object.fromEntries(
    [...WRITABLE_FIELDS, ...READ_ONLY_FIELDS].map(
      ({ key, register, encoding, scale }) => [
        key,
        scale.decode(encoding.readRaw(view, getOffset(register))),
      ],
    ),
  );
  OPTIONAL_GROUPS.filter(keys => keys.every(key => values[key] === 0))
    .flat()
    .forEach(key => delete values[key]);

  const presentFields = WRITABLE_FIELDS.filter(({ key }) => key in values);
  return {
    cellCount: readUint32(Register.CELL_COUNT),
    capacityAh: readUint32(Register.CAPACITY) / 1000 || null,
    isBalancingEnabled: readUint32(Register.BALANCER_ENABLED) !== 0,
    values,
    ranges: Object.fromEntries(
      presentFields.map(({ key, range }) => [key, range]),
    ),
  };
}

/** Encodes a write command for a JK02_32S board. */
export function encodeWrite(key, value) {
  const field = WRITABLE_FIELDS.find(entry => entry.key === key);
  if (!field) {
    throw createUnwritableKeyError(key);
  }
  const raw = field.scale.encode(value);
  if (raw === null) {
    throw createUnwritableValueError(key, value);
  }
  // In little-endian two's complement, a narrower integer is a prefix.
  const bytes = new Uint8Array(INT32.byteCount);
  createView(bytes).setInt32(0, raw, true);
  return encodeCommand(
    field.register,
    bytes.slice(0, field.encoding.byteCount),
  );
}
