import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { formatNumber } from '../../domain/formatValue';
import { Caption } from '../common/Caption';
import { Measurement } from '../common/Measurement';

const STROKE_WIDTH = 13;
const LOW_SOC_PCT = 20;

export const SocGauge = memo(function SocGaugeView({ socPct, size }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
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
          variant="displayMedium"
          color="onHeader"
          unitColor="headerSecondaryText"
        />
        <Caption color="headerSecondaryText" maxFontSizeMultiplier={1.1}>
          State of charge
        </Caption>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { alignItems: 'center', justifyContent: 'center', paddingBottom: 6 },
});
