import { sumValues } from './bytes';
import { CELL_VOLTAGES_BY_CHEMISTRY } from './packOptions';

const CELL_RESISTANCE_MOHM = 0.8;
const CELL_OFFSETS_MV = [1, -2, 3, 0, -3, 2, -5, 1, 4, -1, 0, 6, -2, 1, -4, -1];

function getResistanceMohm({ weakCell }, index) {
  const factor =
    weakCell?.cellNumber === index + 1 ? weakCell.resistanceFactor : 1;
  return CELL_RESISTANCE_MOHM * factor;
}

function computeDeviationsMv(options, currentA) {
  return Array.from(
    { length: options.cellCount },
    (_, index) =>
      CELL_OFFSETS_MV[index % CELL_OFFSETS_MV.length] +
      Math.round(currentA * getResistanceMohm(options, index)),
  );
}

/**
 * Cell voltages at `currentA`. At `referenceCurrentA` their sum is exactly
 * `options.packVoltageV`; any other current moves each cell by I × R.
 */
export function computeCellVoltagesMv(options, currentA, referenceCurrentA) {
  const { cellCount, chemistry, packVoltageV } = options;
  const packVoltageMv = Math.round(
    packVoltageV === null
      ? CELL_VOLTAGES_BY_CHEMISTRY[chemistry].readingMv * cellCount
      : packVoltageV * 1000,
  );
  const sharedMv =
    packVoltageMv - sumValues(computeDeviationsMv(options, referenceCurrentA));
  // Adding the index distributes the remainder of the division, 1 mV per cell.
  return computeDeviationsMv(options, currentA).map(
    (deviationMv, index) =>
      Math.floor((sharedMv + index) / cellCount) + deviationMv,
  );
}
