import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface JoinCodeCardProps {
  forum: Forum;
}

export function JoinCodeCard({ forum }: JoinCodeCardProps): ReactElement {
  const { t } = useTranslation('forums');
  return (
    <Card title={t('joinCode.label')}>
      <Text selectable variant="codeLarge">
        {forum.joinCode}
      </Text>
      <Text variant="caption" tone="muted">
        {t(`joinCode.hint.${forum.visibility}`)}
      </Text>
    </Card>
  );
}
