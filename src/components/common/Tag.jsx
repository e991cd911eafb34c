import { StyleSheet } from 'react-native';
import { Panel } from './Panel';
import { Typography } from './Typography';

export function Tag({ label, tone = 'primary' }) {
  return (
    <Panel color={`${tone}Container`} style={styles.tag}>
      <Typography variant="labelSmall" color={tone}>
        {label}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 2 },
});
