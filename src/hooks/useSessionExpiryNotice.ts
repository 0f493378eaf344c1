import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { selectHasSessionExpired } from '../store/sessionSlice';
import { useAppSelector } from './useAppStore';

/** Explains why the sign-in screen appeared when the server ends the session. */
export function useSessionExpiryNotice(): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const hasExpired = useAppSelector(selectHasSessionExpired);

  useEffect(() => {
    if (hasExpired) showSnackbar(t('sessionExpired'));
  }, [hasExpired, showSnackbar, t]);
}
