import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CONTROL_RADIUS, MAX_CONTENT_WIDTH } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMessage } from '../../hooks/useMessage';

const DURATION_MS = 5000;

export function MessageSnackbar() {
  const { text, sequenceNumber, dismiss } = useMessage();
  useAnnouncement(text);
  return (
    text && (
      <Snackbar
        key={sequenceNumber}
        visible
        duration={DURATION_MS}
        onDismiss={dismiss}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  wrapper: {
    position: 'relative',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  snackbar: { borderRadius: CONTROL_RADIUS, marginHorizontal: 12 },
});
