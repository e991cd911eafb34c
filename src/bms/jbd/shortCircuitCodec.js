import { isBitSet } from '../bytes';

export const TI_CHIP_TYPE = 0;

const TI_REGISTER = 0x38;
const TI_CODE_BITS = { shift: 8, width: 3 };
// Never written, because it also rescales the secondary over-current limit.
const TI_HIGH_RANGE_BIT = 15;
const TI_LOW_RANGE_MV = [22, 33, 44, 56, 67, 78, 89, 100];
const TI_HIGH_RANGE_MV = [44, 67, 89, 111, 133, 155, 178, 200];

const BLOCK_INDEX = 41;
const BLOCK_CODE_BITS = { shift: 4, width: 4 };

function listThresholds(firstMv, stepMv) {
  return Array.from({ length: 16 }, (_, code) => firstMv + stepMv * code);
}

// Chip type 4 has no published table.
const THRESHOLDS_MV_BY_CHIP_TYPE = {
  1: listThresholds(20, 20),
  2: listThresholds(20, 40),
  3: [
    50, 80, 110, 140, 170, 200, 230, 260, 290, 320, 350, 400, 500, 600, 800,
    1000,
  ],
  5: [19, 30, 41, 53, 64, 75, 87, 98, 110, 120, 132, 143, 155, 166, 177, 190],
  6: listThresholds(40, 40),
};

function createStepScale(thresholdsMv, shuntMilliohm) {
  const steps = thresholdsMv.map(thresholdMv =>
    Math.round(thresholdMv / shuntMilliohm),
  );
  return {
    decode: code => steps[code],
    encode: value => (steps.includes(value) ? steps.indexOf(value) : null),
    range: { steps },
  };
}

/**
 * The field of `shortCircuitA`, a code for a voltage across the shunt. Returns
 * null if the shunt or the chip's code table is unknown.
 */
export function createShortCircuitField({
  chipType,
  usesBlocks,
  shuntMilliohm,
}) {
  if (!shuntMilliohm) {
    return null;
  }
  if (chipType === TI_CHIP_TYPE) {
    return {
      key: 'shortCircuitA',
      address: TI_REGISTER,
      bits: TI_CODE_BITS,
      isWritable: true,
      getScale: word =>
        createStepScale(
          isBitSet(word, TI_HIGH_RANGE_BIT)
            ? TI_HIGH_RANGE_MV
            : TI_LOW_RANGE_MV,
          shuntMilliohm,
        ),
    };
  }
  const thresholdsMv = THRESHOLDS_MV_BY_CHIP_TYPE[chipType];
  if (!usesBlocks || !thresholdsMv) {
    return null;
  }
  return {
    key: 'shortCircuitA',
    address: BLOCK_INDEX,
    bits: BLOCK_CODE_BITS,
    isWritable: false,
    getScale: () => createStepScale(thresholdsMv, shuntMilliohm),
  };
}
