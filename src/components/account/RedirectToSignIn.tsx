import { useEffect } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Rendered by a signed-out screen that a link opened when it has nothing to show. */
export function RedirectToSignIn(): null {
  const navigation = useAppNavigation();
  useEffect(() => navigation.popTo('SignIn'), [navigation]);
  return null;
}
