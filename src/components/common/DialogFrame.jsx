import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../config/theme';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { ActionButton } from './ActionButton';

const MAX_WIDTH = 440;

/** An open dialog. Each of `actions` holds the props of a text button. */
export function DialogFrame({ title, actions, onDismiss, children }) {
  const keyboardHeight = useKeyboardHeight();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // On iOS, Paper resolves a percentage against the content and not the window.
  const bounds = {
    width: Math.min(width - 2 * SCREEN_PADDING, MAX_WIDTH),
    maxHeight: height - top - bottom - keyboardHeight - SCREEN_PADDING,
    marginBottom: keyboardHeight,
  };
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        style={[styles.dialog, bounds]}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <Dialog.Title>{title}</Dialog.Title>
          <View style={styles.content}>{children}</View>
        </ScrollView>
        <View style={styles.actions}>
          {actions.map(action => (
            <ActionButton key={action.label} variant="text" {...action} />
          ))}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginTop: 0,
    alignSelf: 'center',
    marginHorizontal: 0,
  },
  content: { gap: 12, paddingHorizontal: 24 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    padding: 14,
  },
});
