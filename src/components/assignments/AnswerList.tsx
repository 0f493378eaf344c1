import type {
  AnswerStatistics,
  Assignment,
  VisibleAnswer,
} from '@quadside/rules/assignments/types';
import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatchUp } from '../../hooks/useCatchUp';
import { flattenPages, getItemId } from '../../store/api/pagination';
import { PagedList } from '../common/PagedList';
import type { DeskFilter } from '../grading/deskFilters';
import { DeskHeader } from '../grading/DeskHeader';
import { MissingStudentRow } from '../grading/MissingStudentRow';
import { useDeskPermissions } from '../grading/useDeskPermissions';
import { useDeskRows, type DeskRow } from '../grading/useDeskRows';
import { useScrollToSelection } from '../grading/useScrollToSelection';
import type { ButtonAction } from '../ui/Button';
import { NewItemsPill } from '../ui/NewItemsPill';
import { AnswerRow } from './AnswerRow';
import { EmptyAnswerList } from './EmptyAnswerList';

interface AnswerListProps {
  postId: string;
  assignment: Assignment;
  statistics: AnswerStatistics | undefined;
  filter: DeskFilter;
  searchText: string;
  selectedId: string | undefined;
  emptyAction: ButtonAction;
  onFilterChange: (filter: DeskFilter) => void;
  onClearSearch: () => void;
  onSelect: (answer: VisibleAnswer) => void;
  onRefresh: (() => unknown) | undefined;
}

export function AnswerList({
  postId,
  assignment,
  statistics,
  filter,
  searchText,
  selectedId,
  emptyAction,
  onFilterChange,
  onClearSearch,
  onSelect,
  onRefresh,
}: AnswerListProps): ReactElement {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();
  const { maxScore, isGrader } = assignment;
  const { canManageDeadlines } = useDeskPermissions(postId);
  const { query, newAnswerCount, reloadRows } = useDeskRows(postId, filter, searchText, statistics);
  const rows = flattenPages(query.currentData);
  const scrollProps = useScrollToSelection(rows, selectedId);
  useCatchUp(reloadRows);

  // A new answer sorts between the answers being graded, so it waits unless there are none.
  const hasFirstAnswers =
    newAnswerCount > 0 && filter !== 'missing' && !rows.some((row) => 'student' in row);
  const loadFirstAnswers = useEffectEvent(reloadRows);
  useEffect(() => {
    if (hasFirstAnswers) void loadFirstAnswers();
  }, [hasFirstAnswers]);

  const openExtension = useCallback(
    (userId: string) => navigation.navigate('Extension', { postId, userId }),
    [navigation, postId],
  );
  const renderRow = useCallback<ListRenderItem<DeskRow>>(
    ({ item }) =>
      'student' in item ? (
        <AnswerRow
          answer={item}
          maxScore={maxScore}
          isGrader={isGrader}
          isSelected={item.id === selectedId}
          onSelect={onSelect}
        />
      ) : (
        <MissingStudentRow
          student={item}
          onSelect={canManageDeadlines ? openExtension : undefined}
        />
      ),
    [maxScore, isGrader, selectedId, onSelect, canManageDeadlines, openExtension],
  );

  return (
    <NewItemsPill
      icon="refresh"
      edge="bottom"
      label={t('answers.newAnswers', { count: newAnswerCount })}
      isVisible={rows.length > 0 && newAnswerCount > 0 && !query.isFetching}
      onPress={reloadRows}
    >
      <PagedList
        // Resets the scroll offset for each search.
        key={searchText}
        {...scrollProps}
        query={query}
        keyExtractor={getItemId}
        renderItem={renderRow}
        onRefresh={onRefresh}
        ListHeaderComponent={
          isGrader ? (
            <DeskHeader
              postId={postId}
              assignment={assignment}
              statistics={statistics}
              filter={filter}
              isSearching={searchText !== ''}
              onFilterChange={onFilterChange}
            />
          ) : null
        }
        empty={
          <EmptyAnswerList
            filter={filter}
            isSearching={searchText !== ''}
            backAction={emptyAction}
            onClearFilter={() => onFilterChange('all')}
            onClearSearch={onClearSearch}
          />
        }
      />
    </NewItemsPill>
  );
}
