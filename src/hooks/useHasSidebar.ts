import { selectIsSignedIn } from '../store/sessionSlice';
import { useAppSelector } from './useAppStore';
import { useBreakpoint } from './useBreakpoint';

export function useHasSidebar(): boolean {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return useBreakpoint() === 'wide' && isSignedIn;
}
