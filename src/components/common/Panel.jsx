import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_PADDING, CARD_RADIUS } from '../../config/theme';

/** The tinted card that holds most content. */
export function Panel({ color = 'card', style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.panel, { backgroundColor: colors[color] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: CARD_RADIUS,
    padding: CARD_PADDING,
    overflow: 'hidden',
  },
});
