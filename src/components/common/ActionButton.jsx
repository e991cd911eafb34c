import { StyleSheet, View } from 'react-native';
import {
  ActivityIndicator,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../config/theme';
import { ThemedIcon } from './ThemedIcon';
import { Typography } from './Typography';

/** Padding plus border. As a negative margin, it aligns a text button's label. */
export const TEXT_BUTTON_INSET = 11;

const VARIANTS = {
  filled: { color: 'onPrimary', fill: 'primary' },
  accent: { color: 'onHeaderAccent', fill: 'headerAccent' },
  outlined: { color: 'primary', border: 'outline' },
  text: { color: 'primary' },
  disabled: { color: 'onSurfaceDisabled', fill: 'surfaceDisabled' },
  disabledText: { color: 'onSurfaceDisabled' },
};

/** Unlike Paper's Button, its label wraps at large text sizes. */
export function ActionButton({
  label,
  icon,
  variant = 'filled',
  color,
  disabled = false,
  isBusy = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const isCompact = variant === 'text';
  const disabledVariant = isCompact ? 'disabledText' : 'disabled';
  const tokens = VARIANTS[disabled ? disabledVariant : variant];
  const { fill = 'transparent', border = 'transparent' } = tokens;
  const contentColor = color && !disabled ? color : tokens.color;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isBusy && <ActivityIndicator size={18} color={colors[contentColor]} />}
        {icon && !isBusy && (
          <ThemedIcon icon={icon} color={contentColor} size={20} />
        )}
        <Typography
          variant={isCompact ? 'labelMedium' : 'titleSmall'}
          color={contentColor}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
  },
  content: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  compactContent: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: 10,
  },
  label: { textAlign: 'center' },
});
