import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/formatValue';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

// The weakest signal that earns one, two and three bars.
const BAR_THRESHOLDS_DBM = [-Infinity, -80, -65];

export function SignalStrength({ rssi }) {
  const barCount = BAR_THRESHOLDS_DBM.filter(
    threshold => rssi >= threshold,
  ).length;
  return (
    <View style={styles.container}>
      <ThemedIcon icon={`signal-cellular-${barCount}`} size={20} />
      <Typography
        variant="labelSmall"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
      >
        {`${formatNumber(rssi)} dBm`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
