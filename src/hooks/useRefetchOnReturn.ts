import { useEffect, useEffectEvent } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';
import { useAppNavigation } from './useAppNavigation';

/**
 * Calls `refetch` when the user navigates back to this screen, which stayed mounted meanwhile.
 * Unlike `useIsFocused`, the listeners do not render the screen again while another one opens.
 */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useAppNavigation();
  const onReturn = useEffectEvent(refetch);

  useEffect(() => {
    let hasLostFocus = !navigation.isFocused();
    let cancelRefetch: (() => void) | undefined;
    const removeBlurListener = navigation.addListener('blur', () => {
      hasLostFocus = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasLostFocus) cancelRefetch = runAfterPaint(() => onReturn());
    });
    return () => {
      cancelRefetch?.();
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
