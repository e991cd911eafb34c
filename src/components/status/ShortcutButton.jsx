import { StyleSheet, View } from 'react-native';
import {
  ActivityIndicator,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { CARD_RADIUS } from '../../config/theme';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

export function ShortcutButton({ icon, label, disabled, isBusy, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={styles.content}>
        <View style={[styles.tile, { backgroundColor: colors.tabBar }]}>
          {isBusy ? (
            <ActivityIndicator size={22} />
          ) : (
            <ThemedIcon icon={icon} size={26} />
          )}
        </View>
        <Typography variant="labelSmall">{label}</Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '23%', borderRadius: 8 },
  disabled: { opacity: 0.45 },
  content: { alignItems: 'center', gap: 6, paddingVertical: 2 },
  tile: {
    width: 54,
    height: 48,
    borderRadius: CARD_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
