import { maxIndex, median, pairs } from 'd3-array';
import { hasGapBetween } from './readingHistory';

export const MIN_STEP_A = 10;

// Two steady readings, one that may fall inside the step, and two steady ones.
// Boards sample current and cells at different times, so only the outer two count.
const WINDOW_LENGTH = 5;
const STEADY_FRACTION = 0.2;

// Noise of ±2 mV per reading separates two equal drops by at most 8 mV.
const DROP_NOISE_MV = 4;
const MIN_EXCESS_MV = 10;
const OUTLIER_RATIO = 1.5;

function findCurrentStep(readingWindow) {
  const [before, beforeEdge, , afterEdge, after] = readingWindow.map(
    ({ status }) => status,
  );
  const stepA = Math.abs(after.currentA - before.currentA);
  const isSteady = (left, right) =>
    Math.abs(left.currentA - right.currentA) <= STEADY_FRACTION * stepA;
  const isUsable =
    stepA >= MIN_STEP_A &&
    isSteady(before, beforeEdge) &&
    isSteady(after, afterEdge) &&
    before.cellVoltagesV.length === after.cellVoltagesV.length &&
    !pairs(readingWindow, hasGapBetween).includes(true);
  return isUsable ? { before, after, stepA } : null;
}

function compareCellDrops({ before, after, stepA }) {
  const sign = Math.sign(after.currentA - before.currentA);
  const dropsMv = after.cellVoltagesV.map((voltageV, index) =>
    Math.round(sign * (voltageV - before.cellVoltagesV[index]) * 1000),
  );
  const cellIndex = maxIndex(dropsMv);
  const dropMv = dropsMv[cellIndex];
  const otherDropMv = median(dropsMv.filter((_, index) => index !== cellIndex));
  const measurements = { stepA, dropMv, otherDropMv };

  const isOutlier =
    otherDropMv > 0 &&
    dropMv >= OUTLIER_RATIO * otherDropMv &&
    dropMv - otherDropMv >= MIN_EXCESS_MV;
  if (isOutlier) {
    return { verdict: 'outlier', cellNumber: cellIndex + 1, ...measurements };
  }
  // Otherwise noise could be hiding a cell with twice the resistance.
  const isConclusive =
    dropMv + DROP_NOISE_MV < 2 * (otherDropMv - DROP_NOISE_MV);
  return {
    verdict: isConclusive ? 'uniform' : 'stepTooSmall',
    ...measurements,
  };
}

/**
 * Compares the cells' voltage drops over the latest conclusive current step.
 * `verdict` is 'outlier', 'uniform', 'stepTooSmall', 'noStep' or 'singleCell'.
 */
export function findWeakCell(readings) {
  if (readings.at(-1)?.status.cellVoltagesV.length === 1) {
    return { verdict: 'singleCell' };
  }
  let inconclusiveResult = null;
  for (
    let endIndex = readings.length;
    endIndex >= WINDOW_LENGTH;
    endIndex -= 1
  ) {
    const step = findCurrentStep(
      readings.slice(endIndex - WINDOW_LENGTH, endIndex),
    );
    if (step === null) {
      continue;
    }
    const result = compareCellDrops(step);
    if (result.verdict !== 'stepTooSmall') {
      return result;
    }
    inconclusiveResult ??= result;
  }
  return inconclusiveResult ?? { verdict: 'noStep' };
}
