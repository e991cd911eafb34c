import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { ActionButton } from './ActionButton';

/** An open dialog. Each of `actions` holds the props of a text button. */
export function DialogFrame({ title, actions, onDismiss, children }) {
  const keyboardHeight = useKeyboardHeight();
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        style={[styles.dialog, { marginBottom: keyboardHeight }]}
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
    width: '88%',
    maxWidth: 440,
    maxHeight: '90%',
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
