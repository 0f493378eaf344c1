import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '../styles/scales';

type Breakpoint = 'compact' | 'medium' | 'wide';

function getBreakpoint(): Breakpoint {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.wide) {
    return 'wide';
  }
  return width >= breakpoints.medium ? 'medium' : 'compact';
}

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Unlike `useWindowDimensions`, renders again only when the window crosses a breakpoint. */
export function useBreakpoint(): Breakpoint {
  return useSyncExternalStore(subscribeToDimensions, getBreakpoint);
}
