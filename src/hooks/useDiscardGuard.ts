import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ui/Confirmation';
import { useServices } from '../contexts/ServicesContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Asks for confirmation before the screen or its browser tab closes with unsaved changes. Returns
 * a function that turns the guard off, to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);
  const { browserTab } = useServices();

  useEffect(
    () => (hasUnsavedChanges ? browserTab?.warnBeforeClosing() : undefined),
    [browserTab, hasUnsavedChanges],
  );

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else void confirmLeaving(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
