import { DialogFrame } from './DialogFrame';
import { Typography } from './Typography';

/** Asks before an action that destroys something. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  return (
    <DialogFrame
      title={title}
      onDismiss={onCancel}
      actions={[
        { label: cancelLabel, onPress: onCancel },
        { label: confirmLabel, color: 'error', onPress: onConfirm },
      ]}
    >
      <Typography color="secondaryText">{body}</Typography>
    </DialogFrame>
  );
}
