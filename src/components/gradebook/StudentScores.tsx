import type { GradebookAssignment, GradebookRow } from '@quadside/rules/gradebook/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { useStyles } from '../../hooks/useStyles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { buildTableStyles } from './tableStyles';
import type { TableColumns } from './useVisibleColumns';

const EMPTY_CELL = '–';

interface StudentScoresProps {
  row: GradebookRow;
  columns: TableColumns;
}

export const StudentScores = memo(function StudentScores({
  row: { student, isMember, studentId, email, cells, totalScore },
  columns: { assignments, width, isStacked },
}: StudentScoresProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles(buildTableStyles);
  const formatNumber = useNumberFormatter();
  const navigation = useAppNavigation();
  const cellStyle = [styles.cell, { width }];

  function renderCell({ postId, title }: GradebookAssignment): ReactElement {
    const { name } = student;
    const cell = cells.find((candidate) => candidate.postId === postId);
    if (!cell) {
      const label = t('cell.label', { name, title, status: t('cell.noAnswer') });
      return (
        <View key={postId} accessible role="group" aria-label={label} style={cellStyle}>
          <Text tone="muted" align="center">
            {EMPTY_CELL}
          </Text>
        </View>
      );
    }
    const { answerId, score, late } = cell;
    const isGraded = score !== null;
    const status = isGraded ? formatNumber(score) : t('cell.toGrade');
    return (
      <Touchable
        key={postId}
        aria-label={t(late ? 'cell.lateLabel' : 'cell.label', { name, title, status })}
        style={cellStyle}
        onPress={() => navigation.navigate('Answer', { postId, answerId })}
      >
        <Text
          variant={isGraded ? 'body' : 'small'}
          tone={isGraded ? 'default' : 'accent'}
          align="center"
        >
          {status}
        </Text>
        {late && (
          <Text variant="small" tone="warning" align="center">
            {t('cell.late')}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={[styles.nameCell, isStacked ? styles.nameLine : styles.nameColumn]}>
        <Text variant="label" numberOfLines={3}>
          {student.name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {isMember ? (studentId ?? email) : t('formerMember')}
        </Text>
      </View>
      {assignments.map(renderCell)}
      <View
        accessible
        role="group"
        aria-label={
          totalScore === null ? t('noTotalLabel') : t('totalLabel', { score: totalScore })
        }
        style={cellStyle}
      >
        <Text variant="bodyBold" align="center">
          {totalScore === null ? EMPTY_CELL : formatNumber(totalScore)}
        </Text>
      </View>
    </View>
  );
});
