import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useAppNavigation } from './useAppNavigation';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks for confirmation before the screen or its browser tab closes with unsaved changes. Returns
 * a function that turns the guard off, to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);
  const { browserTab } = useServices();

  useEffect(
    () => (hasUnsavedChanges ? browserTab?.warnBeforeClosing() : undefined),
    [browserTab, hasUnsavedChanges],
  );

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    if (await confirmDiscard()) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else void confirmLeaving(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
