import type { AnswerStatistics, Assignment } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { ChipRow } from '../ui/ChipRow';
import { FactTile, FactTileRow } from '../ui/FactTile';
import { countMatches, DESK_FILTERS, type DeskFilter } from './deskFilters';
import { ReminderControl } from './ReminderControl';
import { ScoreHistogram } from './ScoreHistogram';
import { ScoreHoldControl } from './ScoreHoldControl';
import { useDeskPermissions } from './useDeskPermissions';

interface DeskHeaderProps {
  postId: string;
  assignment: Assignment;
  statistics: AnswerStatistics | undefined;
  filter: DeskFilter;
  /** Hides what concerns the whole class, which also keeps the matches above the keyboard. */
  isSearching: boolean;
  onFilterChange: (filter: DeskFilter) => void;
}

/** Keeps its height while `statistics` loads, so that the rows below do not move. */
export function DeskHeader({
  postId,
  assignment: { maxScore, holdScores },
  statistics,
  filter,
  isSearching,
  onFilterChange,
}: DeskHeaderProps): ReactElement {
  const { t } = useTranslation(['grading', 'assignments']);
  const styles = useStyles(buildStyles);
  const formatNumber = useNumberFormatter();
  const { canGrade, canManageDeadlines } = useDeskPermissions(postId);
  const placeholder = t('assignments:answers.unknownCount');
  const missingCount = statistics ? countMatches(statistics, 'missing') : 0;
  const handedIn = statistics && { part: statistics.answerCount, total: statistics.studentCount };

  function formatStatistic(value: number | null = null): string {
    return value === null ? placeholder : formatNumber(value);
  }

  return (
    <>
      {!isSearching && (
        <View style={styles.summary}>
          <FactTileRow>
            <FactTile
              label={t('assignments:answers.handedIn')}
              value={handedIn ? t('assignments:answers.fraction', handedIn) : placeholder}
            />
            <FactTile
              label={t('assignments:answers.graded')}
              value={formatStatistic(statistics?.gradedCount)}
            />
            <FactTile label={t('median')} value={formatStatistic(statistics?.medianScore)} />
          </FactTileRow>
          <ScoreHistogram bins={statistics?.histogram ?? []} maxScore={maxScore} />
          {canGrade && <ScoreHoldControl postId={postId} isHeld={holdScores} />}
        </View>
      )}
      <ChipRow
        label={t('filters.label')}
        options={DESK_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={onFilterChange}
      />
      {!isSearching && filter === 'missing' && missingCount > 0 && canManageDeadlines && (
        <View style={styles.reminder}>
          <ReminderControl postId={postId} missingCount={missingCount} />
        </View>
      )}
    </>
  );
}

const buildStyles = defineStyles((palette) => ({
  summary: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
  reminder: {
    ...buildBottomBorder(palette),
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
}));
