import { createJbdBoard, createJkBoard } from '../../dev/simulator';
import { buildProfile } from './buildProfile';

// Each profile starts from the values of a new simulator. It tightens one
// temperature limit and relaxes another, so that one release is written before
// its limit and one after. `changedRegisters` holds the raw values that the
// protocols define, and must not be computed with the drivers' code.

const UNCHANGED_PARAMS = {
  cellOverVoltReleaseV: 3.5,
  cellUnderVoltReleaseV: 2.8,
  chargeOverCurrentA: 60,
  dischargeOverTempC: 70,
  balanceStartV: 3.35,
};

const CHANGED_PARAMS = {
  cellOverVoltV: 3.65,
  cellUnderVoltV: 2.6,
  dischargeOverCurrentA: 100,
  chargeOverTempC: 45,
  chargeUnderTempC: -15,
};

const JBD_PARAMS = {
  ...UNCHANGED_PARAMS,
  ...CHANGED_PARAMS,
  balanceDeltaMv: 30,
  protectionDelayMs: 3000,
};

const JBD_REGISTERS = {
  0x18: 3181, // 45 °C in 0.1 K
  0x19: 3131, // 40 °C
  0x1a: 2581, // −15 °C
  0x1b: 2631, // −10 °C
  0x20: 5840, // 58.4 V in 10 mV
  0x22: 4160, // 41.6 V; both pack releases already have their derived values
  0x24: 3650, // mV
  0x26: 2600,
  0x29: 0xd8f0, // −100 A in 10 mA
  0x3c: 0x0303, // Two delays of 3 s
  0x3d: 0x0303,
};

export const JBD_REGISTER_FAMILY = {
  name: 'JBD per-register',
  createBoard: () => createJbdBoard(),
  hasFactoryMode: true,
  profile: buildProfile({ params: JBD_PARAMS }),
  // The two delays of a register are written one at a time.
  intermediateRegisters: { 0x3c: [0x0203, 0x0302], 0x3d: [0x0203, 0x0302] },
  // Short-circuit code 0 is 440 A, the step below 500 A. The other bits remain.
  changedRegisters: { ...JBD_REGISTERS, 0x38: 0x885c },
};

export const JBD_BLOCK_FAMILY = {
  ...JBD_REGISTER_FAMILY,
  name: 'JBD 0xFA',
  createBoard: () => createJbdBoard({ generation: 'block' }),
  changedRegisters: JBD_REGISTERS,
};

export const JK_32S_FAMILY = {
  name: 'JK02_32S',
  createBoard: () => createJkBoard(),
  hasFactoryMode: false,
  profile: buildProfile({
    params: { ...UNCHANGED_PARAMS, ...CHANGED_PARAMS, balanceDeltaMv: 10 },
  }),
  changedRegisters: {
    0x02: 2600, // mV
    0x04: 3650,
    0x0f: 100000, // mA
    0x14: 450, // 0.1 °C
    0x15: 400,
    0x18: -150,
    0x19: -100,
  },
};

export const WRITABLE_FAMILIES = [
  JBD_REGISTER_FAMILY,
  JBD_BLOCK_FAMILY,
  JK_32S_FAMILY,
];

/** The raw registers of a new board of `family`, and those after its transfer. */
export function getExpectedRegisters({ createBoard, changedRegisters }) {
  const original = createBoard().getRegisters();
  return { original, transferred: { ...original, ...changedRegisters } };
}
