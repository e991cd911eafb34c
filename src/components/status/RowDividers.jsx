import { range } from 'd3-array';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Divides its parent into `rowCount` equal rows, with a line above each. */
export const RowDividers = memo(function RowDividersView({ rowCount }) {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      {range(rowCount).map(index => (
        <View
          key={index}
          style={[styles.row, { borderColor: colors.divider }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, borderTopWidth: 1 },
});
