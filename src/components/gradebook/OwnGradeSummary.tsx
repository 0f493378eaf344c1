import type { OwnGrades } from '@quadside/rules/gradebook/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes } from '../../styles/scales';
import { FactTile, FactTileRow } from '../ui/FactTile';

export function OwnGradeSummary({ grades }: OwnGrades): ReactElement {
  const { t } = useTranslation(['gradebook', 'assignments']);
  const styles = useStyles(buildStyles);
  const formatNumber = useNumberFormatter();
  const assignments = grades
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ assignment }) => assignment);
  const answered = assignments.filter(({ myAnswer }) => myAnswer !== null);
  const graded = answered.filter(({ myAnswer }) => myAnswer?.score !== null);
  const totals = {
    score: graded.reduce((sum, { myAnswer }) => sum + (myAnswer?.score ?? 0), 0),
    maxScore: graded.reduce((sum, { maxScore }) => sum + maxScore, 0),
  };

  return (
    <View style={styles.summary}>
      <FactTileRow>
        <FactTile
          label={t('own.totalSoFar')}
          value={graded.length > 0 ? t('own.totalValue', totals) : t('own.noTotal')}
        />
        <FactTile
          label={t('assignments:answers.handedIn')}
          value={t('assignments:answers.fraction', {
            part: answered.length,
            total: assignments.length,
          })}
        />
        <FactTile label={t('assignments:answers.graded')} value={formatNumber(graded.length)} />
      </FactTileRow>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  summary: { padding: sizes.gutter, ...buildBottomBorder(palette) },
}));
