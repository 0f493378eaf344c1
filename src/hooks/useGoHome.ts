import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes every screen above the tabs and selects Home. */
export function useGoHome(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Home' });
}
