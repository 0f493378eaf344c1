import type {
  AnswerStatistics,
  Assignment,
  VisibleAnswer,
} from '@quadside/rules/assignments/types';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItem } from 'react-native';
import { MANUAL_CATCH_UP, useCatchUp } from '../../hooks/useCatchUp';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useListAnswersInfiniteQuery } from '../../store/api/answersApi';
import { flattenPages, getItemId } from '../../store/api/pagination';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { PagedList } from '../common/PagedList';
import type { ButtonAction } from '../ui/Button';
import { FactTile, FactTileRow } from '../ui/FactTile';
import { NewItemsPill } from '../ui/NewItemsPill';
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
  const query = useListAnswersInfiniteQuery(postId, MANUAL_CATCH_UP);
  const { refetch } = query;
  const reloadAnswers = useCallback(() => refetch({ refetchCachedPages: true }), [refetch]);
  useCatchUp(reloadAnswers);

  // A new answer sorts between the rows being graded, so it waits unless there are none.
  const rowCount = flattenPages(query.currentData).length;
  const isListComplete = query.currentData !== undefined && !query.hasNextPage;
  const newAnswerCount = isListComplete ? (statistics?.answerCount ?? 0) - rowCount : 0;
  const hasFirstAnswers = rowCount === 0 && newAnswerCount > 0;
  useEffect(() => {
    if (hasFirstAnswers) void reloadAnswers();
  }, [hasFirstAnswers, reloadAnswers]);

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
    <NewItemsPill
      icon="refresh"
      edge="bottom"
      label={t('newAnswers', { count: newAnswerCount })}
      isVisible={rowCount > 0 && newAnswerCount > 0 && !query.isFetching}
      onPress={reloadAnswers}
    >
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
    </NewItemsPill>
  );
}

const buildStyles = defineStyles((palette) => ({
  statistics: {
    ...buildBottomBorder(palette),
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
}));
