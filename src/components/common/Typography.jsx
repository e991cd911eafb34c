import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Text in a theme `variant` and `color` token, with tabular numerals. */
export function Typography({
  variant = 'bodyMedium',
  color = 'text',
  style,
  ...textProps
}) {
  const { colors, fonts } = useTheme();
  return (
    <Text
      style={[fonts[variant], styles.text, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
