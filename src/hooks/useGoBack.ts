import { StackActions, useRoute } from '@react-navigation/native';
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
  const route = useRoute();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { name, params } = parent ?? { name: isSignedIn ? 'Tabs' : 'SignIn', params: undefined };

  return () => {
    const stack = navigation.getState();
    const routeIndex = stack.routes.findIndex(({ key }) => key === route.key);
    // A slow save can finish after its screen has been closed, or covered by another.
    if (routeIndex === -1) return;
    const action = routeIndex > 0 ? StackActions.pop() : StackActions.replace(name, params);
    // Without `target`, the action would apply to the top screen instead of this one.
    navigation.dispatch({ ...action, target: stack.key });
  };
}
