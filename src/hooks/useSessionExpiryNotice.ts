import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearConfirmations } from '../components/ui/Confirmation';
import { useSnackbar } from '../components/ui/Snackbar';
import { selectHasSessionExpired } from '../store/sessionSlice';
import { useAppSelector } from './useAppStore';

/** Explains why the sign-in screen appeared when the server ends the session. */
export function useSessionExpiryNotice(): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const clearConfirmations = useClearConfirmations();
  const hasExpired = useAppSelector(selectHasSessionExpired);

  useEffect(() => {
    if (!hasExpired) return;
    // A dialog outlives its screen, and would show the account's content over the sign-in screen.
    clearConfirmations();
    showSnackbar(t('sessionExpired'));
  }, [clearConfirmations, hasExpired, showSnackbar, t]);
}
