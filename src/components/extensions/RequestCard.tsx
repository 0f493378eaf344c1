import type { ExtensionRequest } from '@quadside/rules/extensions/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface RequestCardProps {
  request: ExtensionRequest;
}

export function RequestCard({ request: { reason, requestedAt } }: RequestCardProps): ReactElement {
  const { t } = useTranslation('extensions');
  const { formatDayAndTime } = useDateFormatters();
  return (
    <Card title={t('grant.requestTitle')}>
      {reason ? (
        <Text selectable>{reason}</Text>
      ) : (
        <Text tone="muted">{t('grant.reasonHidden')}</Text>
      )}
      <Text variant="caption" tone="muted">
        {t('grant.requestedAt', { time: formatDayAndTime(requestedAt) })}
      </Text>
    </Card>
  );
}
