import { Fragment } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { G, Line, Path } from 'react-native-svg';
import { formatNumber } from '../../domain/formatValue';
import { formatTime } from '../../utils/formatDate';
import { AxisLabel } from '../common/AxisLabel';

export const AXIS_WIDTH = 36;
export const PLOT_HEIGHT = 96;
const PLOT_TOP = 10;
const TIME_AXIS_HEIGHT = 20;
const LIMIT_LABEL_HEIGHT = 14;

export function TrendPlot({
  trend,
  layout,
  timeScale,
  alarmTimesMs,
  cursorTimeMs,
}) {
  const { colors } = useTheme();
  const [startMs, endMs] = timeScale.domain();
  const [, width] = timeScale.range();
  const formatValue = value => formatNumber(value, 0, trend.decimals);
  const createVerticalLinePath = timeMs =>
    `M${timeScale(timeMs).toFixed(1)} 0v${PLOT_HEIGHT}`;

  return (
    <Svg
      width={AXIS_WIDTH + width + 2}
      height={PLOT_TOP + PLOT_HEIGHT + TIME_AXIS_HEIGHT}
    >
      <G transform={`translate(${AXIS_WIDTH} ${PLOT_TOP})`}>
        {layout.ticks.map(({ value, y }) => (
          <Fragment key={value}>
            <Line x2={width} y1={y} y2={y} stroke={colors.divider} />
            <AxisLabel x={-AXIS_WIDTH} y={y + 4} text={formatValue(value)} />
          </Fragment>
        ))}
        {layout.limits.map(({ value, y }) => (
          <Fragment key={value}>
            <Line
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.error}
              strokeDasharray="4 3"
            />
            <AxisLabel
              x={2}
              y={y < LIMIT_LABEL_HEIGHT ? y + 12 : y - 4}
              text={`Limit ${formatValue(value)} ${trend.unit}`}
              color="error"
            />
          </Fragment>
        ))}
        {alarmTimesMs.length > 0 && (
          <Path
            d={alarmTimesMs.map(createVerticalLinePath).join('')}
            stroke={colors.error}
            strokeOpacity={0.6}
          />
        )}
        {layout.paths.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={colors[trend.series[index].color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {cursorTimeMs !== undefined && (
          <Path d={createVerticalLinePath(cursorTimeMs)} stroke={colors.text} />
        )}
        <AxisLabel x={0} y={PLOT_HEIGHT + 17} text={formatTime(startMs)} />
        <AxisLabel
          x={width}
          y={PLOT_HEIGHT + 17}
          text={formatTime(endMs)}
          anchor="end"
        />
      </G>
    </Svg>
  );
}
