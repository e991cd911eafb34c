import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { formatCount } from '../../domain/formatValue';
import { layOutCellBars } from '../../domain/status/cellChart';
import { usePanelWidth } from '../../hooks/usePanelWidth';
import { AxisLabel } from '../common/AxisLabel';

const AXIS_WIDTH = 32;
const PLOT_HEIGHT = 84;
const PLOT_TOP = 8;
const LABEL_ROW_HEIGHT = 22;
const MIN_LABEL_WIDTH = 17;

/** One bar per cell, showing its deviation from the average. */
export function CellChart({ cellVoltagesV, ratings }) {
  const { colors } = useTheme();
  const width = usePanelWidth();
  const plotWidth = width - AXIS_WIDTH;
  const { extentMv, bars } = layOutCellBars(
    cellVoltagesV,
    plotWidth,
    PLOT_HEIGHT,
  );
  const labelStep = Math.ceil((bars.length * MIN_LABEL_WIDTH) / plotWidth);
  return (
    <View
      accessible
      role="img"
      aria-label={`Deviation of ${formatCount(bars.length, 'cell')} from the average, within ${extentMv} mV`}
    >
      <Svg width={width} height={PLOT_TOP + PLOT_HEIGHT + LABEL_ROW_HEIGHT}>
        <G transform={`translate(${AXIS_WIDTH} ${PLOT_TOP})`}>
          <AxisLabel x={-AXIS_WIDTH} y={4} text={`+${extentMv}`} />
          <AxisLabel x={-AXIS_WIDTH} y={PLOT_HEIGHT / 2 + 3} text="avg" />
          <AxisLabel
            x={-AXIS_WIDTH}
            y={PLOT_HEIGHT + 2}
            text={`−${extentMv}`}
          />
          <Line
            x2={plotWidth}
            y1={PLOT_HEIGHT / 2}
            y2={PLOT_HEIGHT / 2}
            stroke={colors.divider}
          />
          {bars.map(({ cellNumber, ...bar }, index) => (
            <Rect
              key={cellNumber}
              testID="cell-bar"
              {...bar}
              rx={2}
              fill={colors[ratings[index] ?? 'chartSeries']}
            />
          ))}
          {bars
            .filter((bar, index) => index % labelStep === 0)
            .map(bar => (
              <AxisLabel
                key={bar.cellNumber}
                x={bar.x + bar.width / 2}
                y={PLOT_HEIGHT + 16}
                text={bar.cellNumber}
                anchor="middle"
              />
            ))}
        </G>
      </Svg>
    </View>
  );
}
