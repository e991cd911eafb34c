import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../config/theme';
import { Panel } from './Panel';
import { Typography } from './Typography';

/** A single choice among `options`, each `{value, label}`. */
export const SegmentedControl = memo(function SegmentedControlView({
  label,
  options,
  value,
  onChange,
  trackColor,
}) {
  const { colors } = useTheme();
  return (
    <Panel
      role="radiogroup"
      aria-label={label}
      color={trackColor}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Typography
              variant="labelMedium"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
            >
              {option.label}
            </Typography>
          </TouchableRipple>
        );
      })}
    </Panel>
  );
});

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CONTROL_RADIUS, padding: 0 },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
});
