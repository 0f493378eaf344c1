import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from './useAppStore';

/** Calls `listener` after each matching action is reduced, before React renders its result. */
export function useActionListener<Action extends UnknownAction>(
  actionCreator: { match: (action: unknown) => action is Action },
  listener: (action: Action) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(listener);

  useEffect(() => {
    const subscription = addListener({
      matcher: actionCreator.match,
      effect: (action) => handleAction(action as Action),
    });
    // The listener middleware answers this action with a function that unsubscribes.
    return dispatch(subscription) as unknown as () => void;
  }, [actionCreator, dispatch]);
}
