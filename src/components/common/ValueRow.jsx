import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { Caption } from './Caption';
import { Typography } from './Typography';

/** A label with an optional caption, and a `value` text or custom children. */
export const ValueRow = memo(function ValueRowView({
  leading,
  label,
  caption,
  value,
  children,
}) {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <Typography>{label}</Typography>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
      <View style={styles.values}>
        {children ?? (
          <Typography variant="labelLarge" style={styles.value}>
            {value}
          </Typography>
        )}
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
  labels: { flex: 1 },
  values: { maxWidth: '62%', alignItems: 'flex-end' },
  value: { maxWidth: '100%', textAlign: 'right' },
});
