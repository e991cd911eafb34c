import { StyleSheet, View } from 'react-native';
import { Caption } from '../common/Caption';
import { Measurement } from '../common/Measurement';
import { Panel } from '../common/Panel';

/** Figures side by side. A metric is `{label, value, unit}`. */
export function MetricPanel({ metrics }) {
  return (
    <Panel style={styles.panel}>
      {metrics.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.metric}>
          <Caption>{label}</Caption>
          <Measurement value={value} unit={unit} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: 13,
  },
  metric: { flexGrow: 1 },
});
