import { useCallback, useRef, useState } from 'react';

// A section becomes active once its top is this close to the top of the view.
const ACTIVATION_DISTANCE = 120;
const SCROLL_MARGIN = 8;

/** Links a scroll view's offset to the active one of `sectionIds`, both ways. */
export function useSectionScroll(sectionIds) {
  const scrollRef = useRef(null);
  const offsetsById = useRef({});
  const [activeId, setActiveId] = useState(sectionIds[0]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }) {
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const reachedId = sectionIds.findLast(
      id =>
        isAtEnd ||
        offsetsById.current[id] <= contentOffset.y + ACTIVATION_DISTANCE,
    );
    setActiveId(reachedId ?? sectionIds[0]);
  }

  const scrollToSection = useCallback(id => {
    scrollRef.current.scrollTo({ y: offsetsById.current[id] - SCROLL_MARGIN });
  }, []);

  return {
    scrollRef,
    activeId,
    handleScroll,
    setSectionOffset(id, offset) {
      offsetsById.current[id] = offset;
    },
    scrollToSection,
  };
}
