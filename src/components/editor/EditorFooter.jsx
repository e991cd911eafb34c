import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/formatValue';
import { useConnection } from '../../hooks/useConnection';
import { ActionButton } from '../common/ActionButton';
import { Caption } from '../common/Caption';
import { PageFooter } from '../layout/PageFooter';

export function EditorFooter({
  errorCount,
  isCompact,
  onShowError,
  onTransfer,
  onSave,
}) {
  const { isConnected } = useConnection();
  const isValid = errorCount === 0;
  return (
    <PageFooter>
      {!isCompact && !isValid && (
        <ActionButton
          variant="text"
          color="error"
          icon="alert-circle"
          label={`${formatCount(errorCount, 'value needs', 'values need')} attention`}
          onPress={onShowError}
          style={styles.errorButton}
        />
      )}
      {!isCompact && isValid && !isConnected && (
        <Caption>To transfer, connect to a battery under Devices.</Caption>
      )}
      <View style={styles.buttons}>
        <ActionButton
          variant="outlined"
          label="Transfer"
          disabled={!isValid || !isConnected}
          onPress={onTransfer}
          style={styles.button}
        />
        <ActionButton
          label="Save"
          disabled={!isValid}
          onPress={onSave}
          style={styles.button}
        />
      </View>
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  errorButton: {
    alignSelf: 'flex-start',
    marginLeft: -11,
    marginTop: -12,
    marginBottom: -10,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
});
