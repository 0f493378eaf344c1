import type { FillInCounts } from '@quadside/rules/sheets/fillIn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { StatusBlock } from '../ui/StatusBlock';

interface FillInSummaryProps {
  counts: FillInCounts;
}

export function FillInSummary({ counts }: FillInSummaryProps): ReactElement {
  const { t } = useTranslation('sheets');
  const { changedCellCount, replacedCellCount, excusedCellCount } = counts;
  return (
    <>
      <StatusBlock
        status="empty"
        icon="check"
        title={t('changedCount', { count: changedCellCount })}
        message={t('resultHint')}
      />
      {replacedCellCount > 0 && (
        <Banner variant="box" message={t('replacedCount', { count: replacedCellCount })} />
      )}
      {excusedCellCount > 0 && (
        <Banner variant="box" message={t('excusedCount', { count: excusedCellCount })} />
      )}
    </>
  );
}
