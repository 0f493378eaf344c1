import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnavailable } from '../../services/apiError';
import { getErrorText } from '../../utils/getErrorText';
import { StatusBlock } from '../ui/StatusBlock';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function QueryError({ error, onRetry }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusBlock
      status="error"
      title={t(isUnavailable(error) ? 'unavailable' : 'loadFailed')}
      message={getErrorText(error, t)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
