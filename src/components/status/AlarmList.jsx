import { StyleSheet, View } from 'react-native';
import { describeAlarms } from '../../domain/status/alarmText';
import { useTempUnit } from '../../hooks/useSettings';
import { Footnote } from '../common/Footnote';
import { Notice } from '../common/Notice';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

export function AlarmList({ status }) {
  const entries = describeAlarms(status, useTempUnit());
  const alarms = entries.filter(({ severity }) => severity !== 'notice');
  const notices = entries.filter(({ severity }) => severity === 'notice');
  return (
    <View style={styles.list}>
      {alarms.length === 0 && (
        <View style={styles.line}>
          <ThemedIcon icon="check-circle-outline" color="success" />
          <Typography variant="labelLarge" color="success">
            No active alarms
          </Typography>
        </View>
      )}
      {alarms.map(({ key, label, detail, severity }) => (
        <Notice
          key={key}
          tone={severity === 'fault' ? 'error' : 'warning'}
          title={label}
          body={detail}
        />
      ))}
      {notices.map(({ key, label }) => (
        <Footnote key={key} icon="information-outline" text={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
