import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  SCREEN_PADDING,
} from '../../config/theme';
import { GROUPS } from '../../domain/parameters';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

// Keeps part of the previous tab in view.
const SCROLL_LEAD = 80;

/** Jumps to a section, and marks the sections that show an error. */
export function SectionTabs({ activeId, invalidIds, onSelect }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const offsetsById = useRef({});

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, (offsetsById.current[activeId] ?? 0) - SCROLL_LEAD),
    });
  }, [activeId]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {GROUPS.map(({ id, label }) => {
        const isActive = id === activeId;
        const isInvalid = invalidIds.includes(id);
        return (
          <TouchableRipple
            key={id}
            borderless
            role="tab"
            aria-label={isInvalid ? `${label}, needs attention` : label}
            aria-selected={isActive}
            onPress={() => onSelect(id)}
            onLayout={event => {
              offsetsById.current[id] = event.nativeEvent.layout.x;
            }}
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
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexGrow: 0,
    flexShrink: 0,
  },
  tabs: { gap: 8, paddingHorizontal: SCREEN_PADDING },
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
