import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../config/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Caption } from './Caption';
import { Typography } from './Typography';

/** The inside of a list card: tile, title with an optional tag, and subtitle. */
export function CardContent({
  leading,
  title,
  tag,
  subtitle,
  trailing,
  hasAction,
}) {
  const isNarrow = useIsNarrow();
  return (
    <View
      style={[
        styles.content,
        isNarrow && styles.narrow,
        hasAction && styles.besideAction,
      ]}
    >
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Typography variant="labelLarge" numberOfLines={3}>
            {title}
          </Typography>
          {tag}
        </View>
        <Caption numberOfLines={4}>{subtitle}</Caption>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
  },
  narrow: { gap: 8, paddingHorizontal: 10 },
  besideAction: { paddingRight: 0 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
