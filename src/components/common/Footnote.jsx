import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';
import { ThemedIcon } from './ThemedIcon';

export function Footnote({ icon, text }) {
  return (
    <View style={styles.row}>
      <ThemedIcon icon={icon} color="secondaryText" />
      <Caption>{text}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
