import type {
  AnswerStatistics,
  Assignment,
  VisibleAnswer,
} from '@quadside/rules/assignments/types';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItem } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useListAnswersInfiniteQuery } from '../../store/api/answersApi';
import { getItemId } from '../../store/api/pagination';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { PagedList } from '../common/PagedList';
import type { ButtonAction } from '../ui/Button';
import { FactTile, FactTileRow } from '../ui/FactTile';
import { StatusBlock } from '../ui/StatusBlock';
import { AnswerRow } from './AnswerRow';

interface AnswerListProps {
  postId: string;
  assignment: Assignment;
  statistics: AnswerStatistics | undefined;
  selectedId: string | undefined;
  emptyAction: ButtonAction;
  onSelect: (answer: VisibleAnswer) => void;
  onRefresh: (() => unknown) | undefined;
}

export function AnswerList({
  postId,
  assignment: { maxScore, isGrader },
  statistics,
  selectedId,
  emptyAction,
  onSelect,
  onRefresh,
}: AnswerListProps): ReactElement {
  const { t } = useTranslation('assignments', { keyPrefix: 'answers' });
  const styles = useStyles(buildStyles);
  const query = useListAnswersInfiniteQuery(postId);

  const renderAnswer = useCallback<ListRenderItem<VisibleAnswer>>(
    ({ item }) => (
      <AnswerRow
        answer={item}
        maxScore={maxScore}
        isGrader={isGrader}
        isSelected={item.id === selectedId}
        onSelect={onSelect}
      />
    ),
    [maxScore, isGrader, selectedId, onSelect],
  );

  // The tiles keep their height while loading, so that the rows do not move under a finger.
  const header = (
    <View style={styles.statistics}>
      <FactTileRow>
        <FactTile
          label={t('handedIn')}
          value={
            statistics
              ? t('fraction', { part: statistics.answerCount, total: statistics.studentCount })
              : t('unknownCount')
          }
        />
        <FactTile
          label={t('graded')}
          value={statistics ? String(statistics.gradedCount) : t('unknownCount')}
        />
      </FactTileRow>
    </View>
  );

  return (
    <PagedList
      query={query}
      keyExtractor={getItemId}
      renderItem={renderAnswer}
      onRefresh={onRefresh}
      ListHeaderComponent={isGrader ? header : null}
      empty={
        <StatusBlock
          status="empty"
          icon="clipboard-text-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}

const buildStyles = defineStyles((palette) => ({
  statistics: {
    ...buildBottomBorder(palette),
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
}));
