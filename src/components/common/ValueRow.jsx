import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { Caption } from './Caption';
import { Typography } from './Typography';

// Above this text size the value goes below its label, or words would split.
const MAX_INLINE_FONT_SCALE = 1.4;

/** A label with an optional caption, and a `value` text or custom children. */
export const ValueRow = memo(function ValueRowView({
  leading,
  label,
  caption,
  value,
  children,
}) {
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={[styles.fill, isInline && styles.inlineContent]}>
        <View style={isInline && styles.fill}>
          <Typography>{label}</Typography>
          {caption ? <Caption>{caption}</Caption> : null}
        </View>
        <View style={[styles.values, isInline && styles.inlineValues]}>
          {value !== undefined && (
            <Typography variant="labelLarge" style={styles.value}>
              {value}
            </Typography>
          )}
          {children}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
  fill: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  values: { alignItems: 'flex-end' },
  inlineValues: { maxWidth: '66%' },
  value: { maxWidth: '100%', textAlign: 'right' },
});
