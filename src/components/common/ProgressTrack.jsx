import { StyleSheet, View } from 'react-native';
import { ProgressBar, useTheme } from 'react-native-paper';

export function ProgressTrack({
  label,
  progress,
  color = 'primary',
  trackColor = 'primaryContainer',
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <ProgressBar
        accessibilityLabel={label}
        progress={progress}
        color={colors[color]}
        style={[styles.track, { backgroundColor: colors[trackColor] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4 },
});
