import { formatTemperatureNumber } from '../../domain/formatValue';
import { summarizeTemperatures } from '../../domain/status/statusSummary';
import { useTempUnit } from '../../hooks/useSettings';
import { RowPanel } from '../common/RowPanel';
import { ThemedIcon } from '../common/ThemedIcon';
import { ValueRow } from '../common/ValueRow';
import { MetricPanel } from './MetricPanel';

export function TemperaturePanel({ temperaturesC }) {
  const tempUnit = useTempUnit();
  const summary = summarizeTemperatures(temperaturesC);
  if (summary === null) {
    return (
      <RowPanel>
        <ValueRow
          leading={<ThemedIcon icon="thermometer-off" color="secondaryText" />}
          label="No temperature probe"
        />
      </RowPanel>
    );
  }
  const metrics = [
    ['Min temp', summary.minC],
    ['Average', summary.averageC],
    ['Max temp', summary.maxC],
  ].map(([label, temperatureC]) => ({
    label,
    value: formatTemperatureNumber(temperatureC, tempUnit),
    unit: `°${tempUnit}`,
  }));
  return <MetricPanel metrics={metrics} />;
}
