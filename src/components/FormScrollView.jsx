import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from './theme/tokens';

/** A function that scrolls the enclosing form down until the given view is visible. */
export const RevealViewContext = createContext(() => {});

/** A scroll view for fields: its buttons work with the keyboard open, and errors scroll into view. */
export function FormScrollView({ children, ...props }) {
  const scrollView = useRef(null);
  const metrics = useRef({ offset: 0, height: Infinity });

  const revealView = useCallback(view => {
    view.measureLayout(scrollView.current.getInnerViewRef(), (_x, y, _width, height) => {
      const requiredOffset = y + height + SPACING.xs - metrics.current.height;
      if (requiredOffset > metrics.current.offset) {
        scrollView.current?.scrollTo({ y: requiredOffset });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => (metrics.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={event => (metrics.current.height = event.nativeEvent.layout.height)}
      {...props}
    >
      <RevealViewContext value={revealView}>{children}</RevealViewContext>
    </ScrollView>
  );
}
