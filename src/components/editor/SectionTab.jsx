import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

export const SectionTab = memo(function SectionTabView({
  group,
  isActive,
  isInvalid,
  onSelect,
  onOffset,
}) {
  const { colors } = useTheme();
  const { id, label } = group;
  return (
    <TouchableRipple
      borderless
      role="tab"
      aria-label={isInvalid ? `${label}, needs attention` : label}
      aria-selected={isActive}
      onPress={() => onSelect(id)}
      onLayout={event => onOffset(id, event.nativeEvent.layout.x)}
      style={styles.tab}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isActive ? colors.primary : colors.card },
        ]}
      >
        <Typography
          variant="labelMedium"
          color={isActive ? 'onPrimary' : 'primary'}
        >
          {label}
        </Typography>
        {isInvalid && (
          <ThemedIcon
            icon="alert-circle"
            color={isActive ? 'errorContainer' : 'error'}
            size={16}
          />
        )}
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
});
