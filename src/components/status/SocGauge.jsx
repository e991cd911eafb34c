import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { formatNumber } from '../../domain/formatValue';
import { Caption } from '../common/Caption';
import { Measurement } from '../common/Measurement';

const STROKE_FRACTION = 0.085;
const MIN_SIZE_FOR_LARGE_TEXT = 140;
const LOW_SOC_PCT = 20;

export const SocGauge = memo(function SocGaugeView({ socPct, size }) {
  const { colors } = useTheme();
  const center = size / 2;
  const strokeWidth = size * STROKE_FRACTION;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  const hasLargeText = size >= MIN_SIZE_FOR_LARGE_TEXT;
  const socText = formatNumber(socPct);
  return (
    <View accessible role="img" aria-label={`State of charge ${socText} %`}>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={colors.headerTile} />
        <Circle
          {...ring}
          stroke={
            socPct < LOW_SOC_PCT ? colors.headerWarning : colors.headerAccent
          }
          strokeLinecap="round"
          strokeDasharray={[(circumference * socPct) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.labels]}>
        <Measurement
          value={socText}
          unit="%"
          variant={hasLargeText ? 'displayMedium' : 'displaySmall'}
          color="onHeader"
          unitColor="headerSecondaryText"
        />
        <Caption
          variant={hasLargeText ? 'bodySmall' : 'labelSmall'}
          color="headerSecondaryText"
          maxFontSizeMultiplier={1.1}
        >
          State of charge
        </Caption>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { alignItems: 'center', justifyContent: 'center', paddingBottom: 6 },
});
