import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ThemedIcon } from './ThemedIcon';
import { Typography } from './Typography';

/** A rounded tile with an `icon` or a short `text`, tinted by `tone`. */
export const IconTile = memo(function IconTileView({
  icon,
  text,
  tone = 'primary',
  size = 44,
}) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors[`${tone}Container`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      {icon ? (
        <ThemedIcon icon={icon} color={tone} size={Math.max(24, size * 0.48)} />
      ) : (
        <Typography variant="labelMedium" color={tone} allowFontScaling={false}>
          {text}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
