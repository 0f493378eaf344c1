import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '../styles/scales';
import { subscribeToDimensions } from '../utils/subscribeToDimensions';

type Breakpoint = 'compact' | 'medium' | 'wide';

function getBreakpoint(): Breakpoint {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.wide) {
    return 'wide';
  }
  return width >= breakpoints.medium ? 'medium' : 'compact';
}

/** Unlike `useWindowDimensions`, renders again only when the window crosses a breakpoint. */
export function useBreakpoint(): Breakpoint {
  return useSyncExternalStore(subscribeToDimensions, getBreakpoint);
}
