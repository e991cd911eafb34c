import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReadConfig } from '../../hooks/useProfileActions';
import { useSaveSnapshot } from '../../hooks/useSnapshots';
import { ShortcutButton } from './ShortcutButton';

export function StatusShortcuts({ deviceId, isConnected, isLive }) {
  const navigation = useNavigation();
  const saveSnapshot = useSaveSnapshot(deviceId);
  const { readConfig, isReading } = useReadConfig();
  return (
    <View style={styles.row}>
      <ShortcutButton
        icon="camera-outline"
        label="Save Snapshot"
        disabled={!isLive}
        onPress={saveSnapshot}
      />
      <ShortcutButton
        icon="shield-check-outline"
        label="Protection"
        disabled={!isConnected}
        onPress={() => navigation.navigate('Protection')}
      />
      <ShortcutButton
        icon="tray-arrow-down"
        label="Read Config"
        disabled={!isConnected}
        isBusy={isReading}
        onPress={readConfig}
      />
      <ShortcutButton
        icon="chart-line"
        label="Diagnostics"
        onPress={() => navigation.navigate('Diagnostics')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    marginHorizontal: -12,
  },
});
