import { StyleSheet, View } from 'react-native';
import { useTempUnit } from '../../hooks/useSettings';
import {
  describeLogError,
  PARTIAL_SETTINGS_MESSAGE,
} from '../../utils/errorMessages';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';
import { OmittedParamsNotice } from './OmittedParamsNotice';
import { TransferSteps } from './TransferSteps';

/** Success or Failed, with the reason and the steps of a finished `log`. */
export function TransferOutcome({ log, summary }) {
  const tempUnit = useTempUnit();
  const isSuccess = log.state === 'success';
  const tone = isSuccess ? 'success' : 'error';
  const { omittedKeys } = log.targetSettings;
  return (
    <>
      <View style={styles.verdict}>
        <Panel color={`${tone}Container`} style={styles.badge}>
          <ThemedIcon
            icon={isSuccess ? 'check-bold' : 'close-thick'}
            color={tone}
            size={52}
          />
        </Panel>
        <Typography variant="headlineMedium" role="heading">
          {isSuccess ? 'Success' : 'Failed'}
        </Typography>
        <Typography
          variant="bodyLarge"
          color="secondaryText"
          style={styles.summary}
        >
          {summary}
        </Typography>
      </View>
      {!isSuccess && (
        <Notice tone="error" {...describeLogError(log, tempUnit)} />
      )}
      {log.mayBePartial && (
        <Notice tone="warning" {...PARTIAL_SETTINGS_MESSAGE} />
      )}
      <TransferSteps log={log} />
      <OmittedParamsNotice keys={omittedKeys} />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: 2, paddingTop: 12, paddingBottom: 14 },
  badge: {
    width: 100,
    height: 100,
    borderRadius: 50,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
  },
  summary: { textAlign: 'center' },
});
