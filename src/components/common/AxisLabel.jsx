import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { Text } from 'react-native-svg';

/** Text inside a chart's SVG. */
export const AxisLabel = memo(function AxisLabelView({
  x,
  y,
  text,
  anchor = 'start',
  color = 'secondaryText',
}) {
  const { colors, fonts } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontSize={11}
      fontFamily={fonts.default.fontFamily}
    >
      {text}
    </Text>
  );
});
