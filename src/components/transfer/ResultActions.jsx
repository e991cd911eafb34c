import { useNavigation } from '@react-navigation/native';
import { isRestorable } from '../../domain/transfer/transferLog';
import { useBatch } from '../../hooks/useBatch';
import { getRestoreLabel } from '../../utils/formatText';
import { ActionButton } from '../common/ActionButton';

export function ResultActions({ transfer }) {
  const navigation = useNavigation();
  const batch = useBatch();
  const { log, profile, isConnected } = transfer;

  if (log.state !== 'success') {
    return (
      <>
        <ActionButton
          icon="refresh"
          label={isConnected ? 'Review and re-send' : 'Reconnect and re-send'}
          onPress={transfer.reviewAgain}
        />
        {isRestorable(log) && (
          <ActionButton
            variant="outlined"
            icon="backup-restore"
            label={getRestoreLabel(log)}
            onPress={transfer.reviewRestore}
          />
        )}
      </>
    );
  }
  const logIds = batch.logIds.includes(log.id) ? batch.logIds : [log.id];
  return (
    <>
      <ActionButton
        icon="file-document-outline"
        label="Share commissioning record"
        onPress={() => navigation.navigate('Record', { logIds })}
      />
      {profile && (
        <ActionButton
          variant="outlined"
          label="Next pack"
          onPress={() => batch.startNextPack(log)}
        />
      )}
    </>
  );
}
