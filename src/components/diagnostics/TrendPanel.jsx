import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listStartedAlarms } from '../../domain/alarms';
import { HISTORY_DURATION_MS } from '../../domain/diagnostics/readingHistory';
import { listTrends } from '../../domain/diagnostics/trends';
import { usePanelWidth } from '../../hooks/usePanelWidth';
import { useReadingHistory } from '../../hooks/useReadings';
import { useTempUnit } from '../../hooks/useSettings';
import { Caption } from '../common/Caption';
import { Panel } from '../common/Panel';
import { SegmentedControl } from '../common/SegmentedControl';
import { StateMessage } from '../common/StateMessage';
import { TrendChart } from './TrendChart';
import { AXIS_WIDTH } from './TrendPlot';

const MIN_READING_COUNT = 3;
const PERIODS = [
  { value: 5 * 60 * 1000, label: '5 min' },
  { value: 15 * 60 * 1000, label: '15 min' },
  { value: HISTORY_DURATION_MS, label: '1 h' },
];

function listAlarmTimesMs(readings) {
  return pairs(readings)
    .filter(
      ([previous, next]) =>
        listStartedAlarms(previous.status.alarms, next.status.alarms).length >
        0,
    )
    .map(([, next]) => next.timeMs);
}

export function TrendPanel({ deviceValues = {} }) {
  const history = useReadingHistory();
  const tempUnit = useTempUnit();
  const plotWidth = usePanelWidth() - AXIS_WIDTH;
  const [periodMs, setPeriodMs] = useState(PERIODS[0].value);
  if (history.length < MIN_READING_COUNT) {
    return (
      <StateMessage
        icon="chart-line"
        title="Collecting readings"
        body="Trends start in a few seconds and cover up to an hour of this connection."
      />
    );
  }

  const endMs = history.at(-1).timeMs;
  const startMs = Math.max(history[0].timeMs, endMs - periodMs);
  const readings = history.filter(({ timeMs }) => timeMs >= startMs);
  const timeScale = scaleLinear([startMs, endMs], [0, plotWidth]);
  const alarmTimesMs = listAlarmTimesMs(readings);
  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={periodMs}
        onChange={setPeriodMs}
      />
      <Panel style={styles.panel}>
        {listTrends(deviceValues, tempUnit).map(trend => (
          <TrendChart
            key={trend.title}
            trend={trend}
            readings={readings}
            timeScale={timeScale}
            alarmTimesMs={alarmTimesMs}
          />
        ))}
        <Caption>
          Touch a chart to read its values. A red vertical line marks the start
          of an alarm.
        </Caption>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 16 },
});
