import { useNavigation } from '@react-navigation/native';
import { useTerminatedLog } from '../../hooks/useTransferLogs';
import { PARTIAL_SETTINGS_MESSAGE } from '../../utils/errorMessages';
import { Notice } from '../common/Notice';

export function TerminatedTransferNotice() {
  const navigation = useNavigation();
  const { logId, dismiss } = useTerminatedLog();

  function openLog() {
    dismiss();
    navigation.navigate('TransferDetail', { logId });
  }

  return (
    logId && (
      <Notice
        tone="warning"
        title="Your last transfer did not finish"
        body={`${PARTIAL_SETTINGS_MESSAGE.title}. ${PARTIAL_SETTINGS_MESSAGE.body}`}
        actions={[
          { label: 'View transfer', onPress: openLog },
          { label: 'Dismiss', onPress: dismiss },
        ]}
      />
    )
  );
}
