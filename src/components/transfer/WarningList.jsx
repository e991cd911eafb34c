import { StyleSheet, View } from 'react-native';
import { bindUnits } from '../../utils/formatText';
import { Panel } from '../common/Panel';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

/** Several warnings in one compact panel, which keeps the diff in view. */
export function WarningList({ messages }) {
  return (
    <Panel color="warningContainer" style={styles.panel}>
      {messages.map(({ title, body }) => (
        <View key={title + body} style={styles.row}>
          <ThemedIcon icon="alert" color="warning" size={20} />
          <Typography variant="labelMedium" color="warning" style={styles.body}>
            <Typography
              variant="labelMedium"
              color="warning"
            >{`${title}.`}</Typography>
            {` ${bindUnits(body)}`}
          </Typography>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, paddingVertical: 13 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  body: { fontWeight: '400' },
});
