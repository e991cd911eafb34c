import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { downsampleSeries } from './trendSeries';

const BUCKET_WIDTH = 2;
const TICK_COUNT = 3;

/**
 * Spans the data, at least `minSpan`, and each limit within one such span of
 * it. A more distant limit would flatten the curve.
 */
function getValueDomain(values, { minSpan, limits }) {
  const [lowest, highest] = extent(values);
  const span = Math.max(highest - lowest, minSpan);
  const middle = (lowest + highest) / 2;
  const nearLimits = limits.filter(
    limit => Math.abs(limit - middle) <= 1.5 * span,
  );
  return extent([middle - span / 2, middle + span / 2, ...nearLimits]);
}

/**
 * Lays out one of `listTrends` in a plot of `height`, along `timeScale`.
 * Returns null if no reading has a value for it.
 */
export function layOutTrend(trend, readings, timeScale, height) {
  const bucketMs = timeScale.invert(BUCKET_WIDTH) - timeScale.invert(0);
  const runsBySeries = trend.series.map(({ getValue }) =>
    downsampleSeries(readings, getValue, bucketMs),
  );
  const values = runsBySeries.flat(2).map(({ value }) => value);
  if (values.length === 0) {
    return null;
  }

  const valueScale = scaleLinear(getValueDomain(values, trend), [
    height,
    0,
  ]).nice(TICK_COUNT * 2);
  const createPath = line(
    ({ timeMs }) => timeScale(timeMs),
    ({ value }) => valueScale(value),
  ).digits(1);
  const locateValue = value => ({ value, y: valueScale(value) });
  return {
    paths: runsBySeries.map(runs => runs.map(run => createPath(run)).join('')),
    ticks: valueScale.ticks(TICK_COUNT).map(locateValue),
    limits: trend.limits
      .map(locateValue)
      .filter(({ y }) => y >= 0 && y <= height),
  };
}
