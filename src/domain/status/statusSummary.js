import { max, maxIndex, mean, min, minIndex } from 'd3-array';

export const STALE_AFTER_MS = 5000;

// Below this magnitude the current is shown as 0.0 A.
const IDLE_CURRENT_A = 0.05;

export function summarizeCells(cellVoltagesV) {
  const describeCell = index => ({
    cellNumber: index + 1,
    voltageV: cellVoltagesV[index],
  });
  const lowest = describeCell(minIndex(cellVoltagesV));
  const highest = describeCell(maxIndex(cellVoltagesV));
  const averageV = mean(cellVoltagesV);
  return {
    lowest,
    highest,
    deltaMv: Math.round((highest.voltageV - lowest.voltageV) * 1000),
    deviationsMv: cellVoltagesV.map(voltageV => (voltageV - averageV) * 1000),
  };
}

/** Returns null for a board without a temperature probe. */
export function summarizeTemperatures(temperaturesC) {
  if (temperaturesC.length === 0) {
    return null;
  }
  return {
    minC: min(temperaturesC),
    averageC: mean(temperaturesC),
    maxC: max(temperaturesC),
  };
}

export function getCurrentDirection(currentA) {
  if (Math.abs(currentA) < IDLE_CURRENT_A) {
    return 'Idle';
  }
  return currentA > 0 ? 'Charging' : 'Discharging';
}

export function getPowerW({ packVoltageV, currentA }) {
  return Math.abs(packVoltageV * currentA);
}
