import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { ContentColumn } from './ContentColumn';

/** Holds a screen's main action within reach of the thumb. */
export function PageFooter({ children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <View
      style={!isKeyboardOpen && { paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <Divider bold />
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingVertical: 12 },
});
