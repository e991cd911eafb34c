import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../config/theme';
import { formatCount } from '../../domain/formatValue';
import { ActionButton } from '../common/ActionButton';
import { Panel } from '../common/Panel';
import { TabHeader } from '../layout/TabHeader';
import { ScanProgress } from './ScanProgress';

function getSubtitle(phase, batteryCount) {
  const batteries = formatCount(batteryCount, 'battery', 'batteries');
  return {
    idle: 'Find a battery over Bluetooth',
    scanning: `Scanning · ${batteries} so far`,
    finished: `${batteries} in range`,
  }[phase];
}

export function ScanHeader({ scan, batteryCount }) {
  return (
    <TabHeader
      overline="Cellwright"
      title="Devices"
      subtitle={getSubtitle(scan.phase, batteryCount)}
    >
      {scan.endsAtMs ? (
        <Panel color="headerTile" style={styles.progressPanel}>
          <View style={styles.progress}>
            <ScanProgress
              endsAtMs={scan.endsAtMs}
              durationMs={scan.durationMs}
            />
          </View>
          <ActionButton
            variant="text"
            color="onHeader"
            label="Stop"
            onPress={scan.stopScan}
          />
        </Panel>
      ) : (
        <ActionButton
          variant="accent"
          icon="bluetooth-audio"
          label="Scan"
          onPress={scan.startScan}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  // As tall as the button, so that the list does not move under a finger.
  progressPanel: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: CONTROL_RADIUS,
    paddingVertical: 0,
    paddingRight: 6,
  },
  progress: { flex: 1 },
});
