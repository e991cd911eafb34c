import { memo } from 'react';
import { Icon, useTheme } from 'react-native-paper';

export const ThemedIcon = memo(function ThemedIconView({
  icon,
  color = 'primary',
  size = 22,
}) {
  const { colors } = useTheme();
  return (
    <Icon
      source={icon}
      size={size}
      color={colors[color]}
      allowFontScaling={false}
    />
  );
});
