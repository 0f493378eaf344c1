import { createContext, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

type RevealError = (errorView: HostInstance) => void;

/** Null outside a FormScrollView. */
export const RevealErrorContext = createContext<RevealError | null>(null);

/** Scrolls to a FieldError that appears outside the viewport; to the first, if several do. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onScroll'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const isRevealScheduled = useRef(false);

  const revealError = useCallback<RevealError>((errorView) => {
    function centerError(viewportTop: number, viewportHeight: number): void {
      errorView.measureInWindow((_left, errorTop, _width, errorHeight) => {
        const top = errorTop - viewportTop;
        if (top >= 0 && top + errorHeight <= viewportHeight) return;
        const y = Math.max(0, scrollOffset.current + top - viewportHeight / 2);
        scrollRef.current?.scrollTo({ y });
      });
    }

    if (isRevealScheduled.current) return;
    isRevealScheduled.current = true;
    requestAnimationFrame(() => {
      isRevealScheduled.current = false;
      const viewport = scrollRef.current?.getNativeScrollRef();
      viewport?.measureInWindow((_left, top, _width, height) => centerError(top, height));
    });
  }, []);

  return (
    <RevealErrorContext value={revealError}>
      <ScrollView
        {...props}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
      />
    </RevealErrorContext>
  );
}
