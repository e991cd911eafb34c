import { bisector } from 'd3-array';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layOutTrend } from '../../domain/diagnostics/trendLayout';
import { formatNumber } from '../../domain/formatValue';
import { formatTime } from '../../utils/formatDate';
import { Caption } from '../common/Caption';
import { Typography } from '../common/Typography';
import { AXIS_WIDTH, PLOT_HEIGHT, TrendPlot } from './TrendPlot';

const findNearestIndex = bisector(reading => reading.timeMs).center;

/** One trend. Its readout shows the latest reading, or the one under the finger. */
export function TrendChart({ trend, readings, timeScale, alarmTimesMs }) {
  const { title, unit, decimals, series, limits } = trend;
  const [touchX, setTouchX] = useState(null);
  const layout = useMemo(
    () => layOutTrend(trend, readings, timeScale, PLOT_HEIGHT),
    [trend, readings, timeScale],
  );
  if (layout === null) {
    return null;
  }

  const touchedReading =
    touchX === null
      ? null
      : readings[findNearestIndex(readings, timeScale.invert(touchX))];
  const { status } = touchedReading ?? readings.at(-1);
  const readouts = series.map(({ label = '', getValue }) => {
    const value = getValue(status);
    return `${label} ${value === undefined ? '–' : formatNumber(value, decimals)} ${unit}`.trim();
  });
  const limitsText =
    limits.length > 0 &&
    `Limits ${limits.map(limit => formatNumber(limit, 0, decimals)).join(' / ')}`;
  const trackTouch = event =>
    setTouchX(event.nativeEvent.locationX - AXIS_WIDTH);
  const endTouch = () => setTouchX(null);

  return (
    <View>
      <View style={[styles.line, styles.heading]}>
        <Typography
          variant="labelMedium"
          role="heading"
        >{`${title} (${unit})`}</Typography>
        <Caption>
          {touchedReading
            ? `At ${formatTime(touchedReading.timeMs)}`
            : limitsText}
        </Caption>
      </View>
      <View style={styles.line}>
        {readouts.map((readout, index) => (
          <Caption key={index} color="text">
            <Caption color={series[index].color}>● </Caption>
            {readout}
          </Caption>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title} chart. ${readouts.join(', ')}`}
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={trackTouch}
        onResponderMove={trackTouch}
        onResponderRelease={endTouch}
        onResponderTerminate={endTouch}
      >
        <TrendPlot
          trend={trend}
          layout={layout}
          timeScale={timeScale}
          alarmTimesMs={alarmTimesMs}
          cursorTimeMs={touchedReading?.timeMs}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
  heading: { justifyContent: 'space-between' },
  // Makes `locationX` relative to this view and not to a shape inside it.
  touchArea: { pointerEvents: 'box-only', userSelect: 'none' },
});
