import { groups } from 'd3-array';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Line, Path } from 'react-native-svg';
import { formatCount } from '../../domain/formatValue';
import { layOutCellBars } from '../../domain/status/cellChart';
import { usePanelWidth } from '../../hooks/usePanelWidth';
import { AxisLabel } from '../common/AxisLabel';

const AXIS_WIDTH = 32;
const PLOT_HEIGHT = 84;
const PLOT_TOP = 8;
const LABEL_ROW_HEIGHT = 22;
const MIN_LABEL_WIDTH = 17;

// A stroke of twice this width rounds the corners, so each bar is inset by it.
const CORNER_RADIUS = 1;

function createBarPath({ x, y, width, height }) {
  const innerWidth = width - 2 * CORNER_RADIUS;
  const innerHeight = height - 2 * CORNER_RADIUS;
  return `M${x + CORNER_RADIUS} ${y + CORNER_RADIUS}h${innerWidth}v${innerHeight}h${-innerWidth}z`;
}

/**
 * One bar per cell, showing its deviation from the average. The bars of one
 * colour are one path, so that a reading updates one element and not 32.
 */
export function CellChart({ cellVoltagesV, ratings }) {
  const { colors } = useTheme();
  const width = usePanelWidth();
  const plotWidth = width - AXIS_WIDTH;
  const { extentMv, bars } = layOutCellBars(
    cellVoltagesV,
    plotWidth,
    PLOT_HEIGHT,
  );
  const barsByColor = groups(
    bars,
    (bar, index) => colors[ratings[index] ?? 'chartSeries'],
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
          {barsByColor.map(([color, colorBars]) => (
            <Path
              key={color}
              testID="cell-bars"
              d={colorBars.map(createBarPath).join('')}
              fill={color}
              stroke={color}
              strokeWidth={2 * CORNER_RADIUS}
              strokeLinejoin="round"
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
