import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FailureMessage } from '../common/FailureMessage';

/** Replaces the whole app while it cannot start or render. */
export function FatalErrorView({ error, onRetry }) {
  const { colors, dark } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <FailureMessage error={error} onRetry={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
