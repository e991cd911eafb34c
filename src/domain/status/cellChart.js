import { max, median } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';
import { getAlarm } from '../alarms';
import { summarizeCells } from './statusSummary';

const AXIS_STEP_MV = 25;
const OUTLIER_DEVIATION_MV = 50;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;

/** Per cell: 'error' if a fault names it, 'warning' if an outlier, else null. */
export function rateCells({ cellVoltagesV, alarms }) {
  const { lowest, highest } = summarizeCells(cellVoltagesV);
  const cellsByMeasurement = { lowestCell: lowest, highestCell: highest };
  const faultCellNumbers = alarms
    .map(getAlarm)
    .filter(({ severity }) => severity === 'fault')
    .map(({ measurement }) => cellsByMeasurement[measurement]?.cellNumber);
  const medianV = median(cellVoltagesV);
  return cellVoltagesV.map((voltageV, index) => {
    if (faultCellNumbers.includes(index + 1)) {
      return 'error';
    }
    const deviationMv = Math.round(Math.abs(voltageV - medianV) * 1000);
    return deviationMv > OUTLIER_DEVIATION_MV ? 'warning' : null;
  });
}

/**
 * Bars of each cell's deviation from the average, in a `width` × `height` plot
 * whose axis spans ±`extentMv`.
 */
export function layOutCellBars(cellVoltagesV, width, height) {
  const { deviationsMv } = summarizeCells(cellVoltagesV);
  const largestMv = Math.round(max(deviationsMv, Math.abs));
  const extentMv =
    Math.max(1, Math.ceil(largestMv / AXIS_STEP_MV)) * AXIS_STEP_MV;
  const xScale = scaleBand(cellVoltagesV.keys(), [0, width]).padding(0.3);
  const heightScale = scaleLinear([0, extentMv], [0, height / 2]).clamp(true);
  const barWidth = Math.min(xScale.bandwidth(), MAX_BAR_WIDTH);

  const bars = deviationsMv.map((deviationMv, index) => {
    const barHeight = Math.max(
      heightScale(Math.abs(deviationMv)),
      MIN_BAR_HEIGHT,
    );
    return {
      cellNumber: index + 1,
      x: xScale(index) + (xScale.bandwidth() - barWidth) / 2,
      y: deviationMv >= 0 ? height / 2 - barHeight : height / 2,
      width: barWidth,
      height: barHeight,
    };
  });
  return { extentMv, bars };
}
