import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { isRetryable, toApiError } from '../services/apiError';
import { getErrorText } from '../utils/getErrorText';

type ShowError = (error: unknown, onRetry?: () => void) => void;

/** Returns a function that reports a failed request, and offers `onRetry` if a retry can help. */
export function useErrorSnackbar(): ShowError {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return useCallback(
    (error, onRetry) => {
      const apiError = toApiError(error);
      if (apiError.kind === 'cancelled') return;
      const retryAction = onRetry && { label: t('actions.retry'), onPress: onRetry };
      showSnackbar(getErrorText(apiError, t), isRetryable(apiError) ? retryAction : undefined);
    },
    [showSnackbar, t],
  );
}
