import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type FocusEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { runAfterPaint } from '../../src/utils/runAfterPaint';

/** True if nothing has the focus, or a control of a screen that the navigator has hidden does. */
function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || Boolean(activeElement?.closest('[aria-hidden=true]'));
}

function focusHeading(scope: HTMLElement): void {
  const heading = scope.querySelector('h1');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}

export function BrowserFocusScope({ children }: PropsWithChildren): ReactElement {
  const isScreenActive = useIsFocused();
  const scopeRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const scope = scopeRef.current;
    if (!isScreenActive || !scope) return;

    const cancelFocus = runAfterPaint(() => {
      if (isFocusLost()) lastFocusedRef.current?.focus({ preventScroll: true });
      if (isFocusLost()) focusHeading(scope);
      observer.observe(scope, { childList: true, subtree: true });
    });
    // A screen that is loading adds or replaces its heading later.
    const observer = new MutationObserver(() => {
      const element = lastFocusedRef.current;
      const isHeadingPending = !element || (element.matches('h1') && !element.isConnected);
      if (isHeadingPending && isFocusLost()) focusHeading(scope);
    });

    return () => {
      cancelFocus();
      observer.disconnect();
    };
  }, [isScreenActive]);

  function recordFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // React also bubbles events from a modal's portal.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div ref={scopeRef} onFocus={recordFocus} className="screen" data-active={isScreenActive}>
      {children}
    </div>
  );
}
