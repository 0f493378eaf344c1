import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { Text } from '../ui/Text';

interface ScoreProps {
  score: number;
  maxScore: number;
}

export function Score({ score, maxScore }: ScoreProps): ReactElement {
  const { t } = useTranslation('assignments');
  const formatNumber = useNumberFormatter();
  return (
    <Text variant="bodyBold">
      {formatNumber(score)}{' '}
      <Text variant="caption" tone="muted">
        {t('outOf', { maxScore })}
      </Text>
    </Text>
  );
}
