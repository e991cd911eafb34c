import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../config/theme';
import { useFreshness, useLatestStatus } from '../../hooks/useReadings';

/**
 * Renders `renderStatus(status)` for each reading, dimmed unless it is live.
 * The rest of the screen does not render on a reading.
 */
export function LiveReading({ renderStatus, placeholder = null }) {
  const status = useLatestStatus();
  const isLive = useFreshness() === 'live';
  return status ? (
    <View style={[styles.content, !isLive && styles.dimmed]}>
      {renderStatus(status)}
    </View>
  ) : (
    placeholder
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  dimmed: { opacity: 0.5 },
});
