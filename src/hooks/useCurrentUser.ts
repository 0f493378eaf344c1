import type { User } from '@quadside/rules/accounts/types';
import { useState } from 'react';
import { selectUser } from '../store/sessionSlice';
import { useAppSelector } from './useAppStore';

/** Returns the signed-in user. Call it only below a signed-in screen. */
export function useCurrentUser(): User {
  const sessionUser = useAppSelector(selectUser);
  // Portal content renders once more after sign-out, before it unmounts.
  const [userAtMount] = useState(sessionUser);
  const user = sessionUser ?? userAtMount;
  if (user === null) throw new Error('useCurrentUser requires a signed-in session');
  return user;
}
