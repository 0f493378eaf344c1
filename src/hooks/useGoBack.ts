import { StackActions } from '@react-navigation/native';
import type { ScreenTarget } from '../navigation/types';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useAppNavigation } from './useAppNavigation';
import { useAppSelector } from './useAppStore';

/**
 * Returns a function that leaves the screen. After a deep link or a reload there is no previous
 * screen, so it opens `parent`, which defaults to Home or to Sign in.
 */
export function useGoBack(parent?: ScreenTarget): () => void {
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return () => {
    // A slow save can finish after the user has left, and must not close the next screen.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else if (parent) navigation.dispatch(StackActions.replace(parent.name, parent.params));
    else navigation.replace(isSignedIn ? 'Tabs' : 'SignIn');
  };
}
