import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ErrorCode } from '../../domain/errors';
import { describeError } from '../../utils/errorMessages';
import { getDeviceName } from '../../utils/formatDevice';
import { DialogFrame } from '../common/DialogFrame';
import { Typography } from '../common/Typography';

/** Shows the progress or the failure of a `useConnectionAttempt` result. */
export function ConnectionDialog({ attempt }) {
  const { device, error, connect, cancel } = attempt;
  if (!device) {
    return null;
  }
  if (error) {
    const { title, body } = describeError(error);
    const retryActions =
      error.code === ErrorCode.UNSUPPORTED_DEVICE
        ? []
        : [{ label: 'Try again', onPress: () => connect(device) }];
    return (
      <DialogFrame
        title={title}
        onDismiss={cancel}
        actions={[{ label: 'Close', onPress: cancel }, ...retryActions]}
      >
        <Typography color="secondaryText">{body}</Typography>
      </DialogFrame>
    );
  }
  return (
    <DialogFrame
      title="Connecting"
      onDismiss={cancel}
      actions={[{ label: 'Cancel', onPress: cancel }]}
    >
      <View style={styles.progress}>
        <ActivityIndicator size={32} />
        <Typography variant="labelLarge">{getDeviceName(device)}</Typography>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 8,
  },
});
