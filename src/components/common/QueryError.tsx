import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoHome } from '../../hooks/useGoHome';
import { hasMalformedId, isUnavailable } from '../../services/apiError';
import { getErrorText } from '../../utils/getErrorText';
import { Button } from '../ui/Button';
import { StatusBlock } from '../ui/StatusBlock';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function QueryError({ error, onRetry }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  const homeAction = { label: t('actions.goHome'), onPress: useGoHome() };
  const retryAction = { label: t('actions.retry'), onPress: (): void => onRetry() };
  const message = getErrorText(error, t);

  if (hasMalformedId(error)) {
    return (
      <StatusBlock
        status="error"
        icon="link-variant-off"
        title={t('unavailable')}
        message={t('links.incomplete')}
        action={homeAction}
      />
    );
  }
  if (isUnavailable(error)) {
    return (
      <StatusBlock status="error" title={t('unavailable')} message={message} action={homeAction}>
        <Button variant="text" {...retryAction} />
      </StatusBlock>
    );
  }
  return (
    <StatusBlock status="error" title={t('loadFailed')} message={message} action={retryAction} />
  );
}
