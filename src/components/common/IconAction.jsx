import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';

export function IconAction({ icon, label, color = 'text', disabled, onPress }) {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={colors[color]}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
