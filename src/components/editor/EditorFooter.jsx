import { StyleSheet, View } from 'react-native';
import { GROUPS } from '../../domain/parameters';
import { getFieldGroup } from '../../domain/profile/profileFields';
import { useConnection } from '../../hooks/useConnection';
import { formatErrorCount } from '../../utils/formatText';
import { ActionButton, TEXT_BUTTON_INSET } from '../common/ActionButton';
import { Caption } from '../common/Caption';
import { PageFooter } from '../layout/PageFooter';
import { useEditor } from './EditorProvider';

export function EditorFooter({ isCompact, onShowSection }) {
  const { form, saveAndClose, saveAndTransfer } = useEditor();
  const { isConnected } = useConnection();
  const errorCount = form.invalidKeys.length;
  const isValid = errorCount === 0;

  function showFirstError() {
    const invalidIds = form.invalidKeys.map(getFieldGroup);
    onShowSection(GROUPS.find(({ id }) => invalidIds.includes(id)).id);
  }

  return (
    <PageFooter>
      {!isCompact && !isValid && (
        <ActionButton
          variant="text"
          color="error"
          icon="alert-circle"
          label={formatErrorCount(errorCount)}
          onPress={showFirstError}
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
          onPress={saveAndTransfer}
          style={styles.button}
        />
        <ActionButton
          label="Save"
          disabled={!isValid}
          onPress={saveAndClose}
          style={styles.button}
        />
      </View>
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  errorButton: {
    alignSelf: 'flex-start',
    marginLeft: -TEXT_BUTTON_INSET,
    marginTop: -12,
    marginBottom: -10,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
});
