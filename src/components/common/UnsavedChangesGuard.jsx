import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is left, by any route, while `hasChanges` holds. */
export function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        body="What you typed here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
