import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { CheckboxIcon } from './CheckboxIcon';
import { Typography } from './Typography';

export function CheckRow({ label, isChecked, onToggle }) {
  return (
    <TouchableRipple
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
    >
      <View style={styles.row}>
        <CheckboxIcon isChecked={isChecked} />
        <Typography variant="labelLarge">{label}</Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
