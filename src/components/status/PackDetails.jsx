import { formatNumber, formatTemperature } from '../../domain/formatValue';
import { useTempUnit } from '../../hooks/useSettings';
import { ValueTable } from '../common/ValueTable';

function describeBalancing({ isBalancing, balancingCellNumbers }) {
  if (balancingCellNumbers.length > 0) {
    return `${balancingCellNumbers.length === 1 ? 'Cell' : 'Cells'} ${balancingCellNumbers.join(', ')}`;
  }
  return isBalancing ? 'Active' : 'Idle';
}

/** The remaining values of a status, where the board reports them. */
export function PackDetails({ status }) {
  const tempUnit = useTempUnit();
  const formatProbe = temperatureC => formatTemperature(temperatureC, tempUnit);
  const rows = [
    [
      'Remaining capacity',
      status.remainingCapacityAh,
      capacityAh => `${formatNumber(capacityAh, 1)} Ah`,
    ],
    ['Cycles', status.cycleCount, String],
    ['Balancing', status, describeBalancing],
    ...status.temperaturesC.map((temperatureC, index) => [
      `Probe ${index + 1}`,
      temperatureC,
      formatProbe,
    ]),
    ['Switch temperature', status.mosfetTemperatureC, formatProbe],
  ]
    .filter(([, value]) => value !== null)
    .map(([label, value, formatValue]) => [label, formatValue(value)]);
  return <ValueTable rows={rows} />;
}
