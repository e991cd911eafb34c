import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Text in a theme `variant` and `color` token, with tabular numerals. */
export const Typography = memo(function TypographyView({
  variant = 'bodyMedium',
  color = 'text',
  style,
  ...textProps
}) {
  const { fontStyles, textColorStyles } = useTheme();
  return (
    <Text
      style={[fontStyles[variant], textColorStyles[color], styles.text, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
