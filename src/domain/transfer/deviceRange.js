import { compareValues, roundValue, scaleToInteger } from '../parameters';

export function getRangeBounds({ min, max, steps }) {
  return steps ? { min: steps[0], max: steps.at(-1) } : { min, max };
}

export function isWithinRange(key, value, range) {
  const { min, max } = getRangeBounds(range);
  return (
    compareValues(key, value, min) >= 0 && compareValues(key, value, max) <= 0
  );
}

/**
 * Returns the value that the board would hold for `value`. A value outside
 * `range` is not clamped, so that the plan refuses it.
 */
export function quantizeValue(key, value, range) {
  if (!range || !isWithinRange(key, value, range)) {
    return roundValue(key, value);
  }
  if (range.steps) {
    return range.steps.findLast(step => compareValues(key, step, value) <= 0);
  }
  const roundStepCount = range.roundsDown ? Math.floor : Math.round;
  const stepCount = roundStepCount(
    scaleToInteger(key, value) / scaleToInteger(key, range.step),
  );
  return roundValue(key, stepCount * range.step);
}
