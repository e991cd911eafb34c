import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageSnackbar } from './MessageSnackbar';

/**
 * The frame of every screen. `isBranded` continues the navy header behind the
 * status bar. Messages appear above the footer and below the floating action.
 */
export function Page({ isBranded = false, footer, floatingAction, children }) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const statusBarColor = isBranded ? colors.header : colors.background;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isFocused && (
        <StatusBar
          barStyle={isBranded || dark ? 'light-content' : 'dark-content'}
        />
      )}
      <View style={{ height: insets.top, backgroundColor: statusBarColor }} />
      <View style={styles.fill}>
        {children}
        <View style={styles.overlay}>
          {floatingAction}
          {isFocused && <MessageSnackbar />}
        </View>
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
