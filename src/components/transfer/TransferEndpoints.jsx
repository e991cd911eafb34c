import { StyleSheet, View } from 'react-native';
import { Caption } from '../common/Caption';
import { Panel } from '../common/Panel';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

/** What goes where. Without a `profile` it is a restore. */
export function TransferEndpoints({ profile, deviceName }) {
  return (
    <Panel color="header" style={styles.panel}>
      <View accessible style={styles.endpoint}>
        <Caption color="headerSecondaryText">
          {profile ? 'Profile' : 'Restore'}
        </Caption>
        <Typography variant="labelMedium" color="onHeader">
          {profile?.name ?? 'Previous settings'}
        </Typography>
      </View>
      <ThemedIcon icon="arrow-right" color="onHeader" />
      <View accessible style={styles.endpoint}>
        <Caption color="headerSecondaryText">Device</Caption>
        <Typography variant="labelMedium" color="onHeader">
          {deviceName}
        </Typography>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 13,
  },
  endpoint: { flex: 1 },
});
