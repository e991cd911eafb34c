import { sum } from 'd3-array';
import { useCallback, useRef, useState } from 'react';
import { CARD_GAP } from '../config/theme';

// A section becomes active once its top is this close to the top of the view.
const ACTIVATION_DISTANCE = 120;
const SCROLL_MARGIN = 8;

/** Sums the heights above, since a section's own `y` can be out of date. */
function getSectionOffset(sectionIds, layoutsById, id) {
  const idsAbove = sectionIds.slice(0, sectionIds.indexOf(id));
  return (
    layoutsById[sectionIds[0]]?.y +
    sum(idsAbove, idAbove => layoutsById[idAbove]?.height + CARD_GAP)
  );
}

/** Links a scroll view's offset to the active one of `sectionIds`, both ways. */
export function useSectionScroll(sectionIds) {
  const scrollRef = useRef(null);
  const layoutsById = useRef({});
  const [activeId, setActiveId] = useState(sectionIds[0]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }) {
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const reachedId = sectionIds.findLast(
      id =>
        isAtEnd ||
        getSectionOffset(sectionIds, layoutsById.current, id) <=
          contentOffset.y + ACTIVATION_DISTANCE,
    );
    setActiveId(reachedId ?? sectionIds[0]);
  }

  const scrollToSection = useCallback(
    id => {
      scrollRef.current.scrollTo({
        y:
          getSectionOffset(sectionIds, layoutsById.current, id) - SCROLL_MARGIN,
      });
    },
    [sectionIds],
  );

  return {
    scrollRef,
    activeId,
    handleScroll,
    setSectionLayout(id, layout) {
      layoutsById.current[id] = layout;
    },
    scrollToSection,
  };
}
