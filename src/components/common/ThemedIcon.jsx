import { Icon, useTheme } from 'react-native-paper';

export function ThemedIcon({ icon, color = 'primary', size = 22 }) {
  const { colors } = useTheme();
  return (
    <Icon
      source={icon}
      size={size}
      color={colors[color]}
      allowFontScaling={false}
    />
  );
}
