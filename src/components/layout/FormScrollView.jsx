import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';
import { ScrollContent } from './ScrollContent';

// Room below the focused field for an error that appears while typing.
const FIELD_MARGIN = 24;

export const FieldFocusContext = createContext(null);

/** Keeps the focused field, with the line below it, above the keyboard. */
export function FormScrollView({ ref, onScroll, children }) {
  const scrollRef = useRef(null);
  const viewport = useRef({ offset: 0, height: 0, focusedField: null });
  useImperativeHandle(ref, () => scrollRef.current);

  const scrollFieldIntoView = useCallback(field => {
    viewport.current.focusedField = field;
    field?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (x, y, width, height) => {
        const requiredOffset = Math.min(
          y,
          y + height + FIELD_MARGIN - viewport.current.height,
        );
        if (requiredOffset > viewport.current.offset) {
          scrollRef.current?.scrollTo({ y: requiredOffset });
        }
      },
    );
  }, []);

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk) {
      scrollFieldIntoView(viewport.current.focusedField);
    }
  }

  function handleScroll({ nativeEvent }) {
    viewport.current.offset = nativeEvent.contentOffset.y;
    onScroll?.(nativeEvent);
  }

  // The iOS decimal pad has no return key, so dragging closes the keyboard.
  function dismissKeyboard() {
    viewport.current.focusedField = null;
    Keyboard.dismiss();
  }

  return (
    <FieldFocusContext value={scrollFieldIntoView}>
      <ScrollContent
        ref={scrollRef}
        scrollEventThrottle={32}
        onLayout={handleLayout}
        onScroll={handleScroll}
        onScrollBeginDrag={dismissKeyboard}
      >
        {children}
      </ScrollContent>
    </FieldFocusContext>
  );
}
