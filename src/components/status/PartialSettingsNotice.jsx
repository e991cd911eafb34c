import { useNavigation } from '@react-navigation/native';
import { useInterruptedLog } from '../../hooks/useTransferLogs';
import { PARTIAL_SETTINGS_MESSAGE } from '../../utils/errorMessages';
import { Notice } from '../common/Notice';

/** Shows from a transfer that may have written partly until the next success. */
export function PartialSettingsNotice({ deviceId }) {
  const navigation = useNavigation();
  const log = useInterruptedLog(deviceId);
  return (
    log && (
      <Notice
        tone="warning"
        {...PARTIAL_SETTINGS_MESSAGE}
        actions={[
          {
            label: 'View transfer',
            onPress: () =>
              navigation.navigate('TransferDetail', { logId: log.id }),
          },
        ]}
      />
    )
  );
}
