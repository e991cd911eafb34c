import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatNumber } from '../../domain/formatValue';
import { Typography } from '../common/Typography';

export const CellVoltage = memo(function CellVoltageView({
  cellNumber,
  voltageV,
  rating,
  width,
}) {
  const { colors } = useTheme();
  const voltageText = formatNumber(voltageV, 3);
  return (
    <View
      accessible
      aria-label={`Cell ${cellNumber}, ${voltageText} V`}
      style={[styles.cell, { width, borderColor: colors.divider }]}
    >
      <Typography
        variant="labelSmall"
        color="secondaryText"
        style={styles.number}
      >
        {cellNumber}
      </Typography>
      <Typography variant="labelMedium" color={rating ?? 'text'}>
        {voltageText}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'baseline',
    borderTopWidth: 1,
    paddingVertical: 7,
  },
  number: { width: '28%' },
});
