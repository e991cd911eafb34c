import { StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BrandMark } from '../../components/common/BrandMark';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label="Cellwright is starting"
      style={[styles.screen, { backgroundColor: colors.header }]}
    >
      <StatusBar barStyle="light-content" />
      <BrandMark size={288} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
