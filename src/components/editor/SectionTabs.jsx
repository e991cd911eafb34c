import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../config/theme';
import { GROUPS } from '../../domain/parameters';
import { getFieldGroup } from '../../domain/profile/profileFields';
import { useEditor } from './EditorProvider';
import { SectionTab } from './SectionTab';

// Keeps part of the previous tab in view.
const SCROLL_OFFSET = 100;

/** Jumps to a section, and marks the sections that show an error. */
export function SectionTabs({ activeId, onSelect }) {
  const { form } = useEditor();
  const invalidIds = form.invalidKeys
    .filter(form.getVisibleError)
    .map(getFieldGroup);
  const scrollRef = useRef(null);
  const offsetsById = useRef({});
  const setOffset = useCallback((id, offset) => {
    offsetsById.current[id] = offset;
  }, []);

  useEffect(() => {
    const offset = offsetsById.current[activeId] ?? 0;
    scrollRef.current.scrollTo({ x: Math.max(0, offset - SCROLL_OFFSET) });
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
      {GROUPS.map(group => (
        <SectionTab
          key={group.id}
          group={group}
          isActive={group.id === activeId}
          isInvalid={invalidIds.includes(group.id)}
          onSelect={onSelect}
          onOffset={setOffset}
        />
      ))}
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
});
