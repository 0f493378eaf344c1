import type { VisibleAnswer } from '@quadside/rules/assignments/types';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArchiveBanner } from '../../components/archive/ArchiveBanner';
import { AnswerList } from '../../components/assignments/AnswerList';
import { AnswersAccessGuard } from '../../components/assignments/AnswersAccessGuard';
import { AnswerSidePane } from '../../components/assignments/AnswerSidePane';
import { getVisibleData } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { parseDeskFilter } from '../../components/grading/deskFilters';
import { DownloadAnswersButton } from '../../components/grading/DownloadAnswersButton';
import { Page } from '../../components/ui/Page';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useSearchText } from '../../hooks/useSearchText';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { cacheAnswer, useGetAnswerStatisticsQuery } from '../../store/api/answersApi';
import { useGetPostQuery } from '../../store/api/postsApi';
import { sizes } from '../../styles/scales';

const LIST_WIDTH = 400;

export function AnswersScreen({ route, navigation }: ScreenProps<'Answers'>): ReactElement {
  const { t } = useTranslation(['assignments', 'gradebook']);
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const isWide = useBreakpoint() === 'wide';
  const { postId, answerId } = route.params;
  const parent: ScreenTarget = { name: 'Post', params: { postId } };
  const backAction = { label: t('answers.backToAssignment'), onPress: useGoBack(parent) };

  const postQuery = useGetPostQuery(postId);
  const assignment = getVisibleData(postQuery)?.assignment;
  const isArchived = useIsArchived(postQuery.currentData?.forumId);
  const filter = parseDeskFilter(route.params.filter, assignment?.isGrader ?? false);
  const { fieldProps, searchText } = useSearchText();
  const statisticsQuery = useGetAnswerStatisticsQuery(assignment?.isGrader ? postId : skipToken);
  const statistics = statisticsQuery.currentData;
  const hasSidePane =
    isWide && assignment?.answersRefusal === null && statistics?.answerCount !== 0;

  const selectAnswer = useCallback(
    (answer: VisibleAnswer) => {
      dispatch(cacheAnswer(answer));
      const listParams = { postId, filter, searchText: searchText || undefined };
      if (isWide) navigation.setParams({ answerId: answer.id });
      else navigation.navigate('Answer', { ...listParams, answerId: answer.id });
    },
    [dispatch, isWide, navigation, postId, filter, searchText],
  );

  function changeSearchText(text: string): void {
    fieldProps.onChangeText(text);
    // The open answer may not be among the new matches.
    if (answerId) navigation.setParams({ answerId: undefined });
  }

  function getTitle(): string {
    if (assignment?.isGrader === false) return t('classmates.title');
    if (!statistics) return t('answers.title');
    return t('answers.titleWithCount', { total: statistics.answerCount });
  }

  return (
    <View style={styles.row}>
      <View style={hasSidePane ? styles.listColumn : styles.fill}>
        <Screen
          title={getTitle()}
          subtitle={assignment?.title}
          parent={parent}
          actions={Boolean(statistics?.answerCount) && <DownloadAnswersButton postId={postId} />}
          fullWidth={hasSidePane}
        >
          {isArchived && <ArchiveBanner />}
          {assignment?.isGrader && (
            <SearchBar
              label={t('gradebook:search')}
              value={fieldProps.value}
              onChangeText={changeSearchText}
            />
          )}
          <AnswersAccessGuard
            postQuery={postQuery}
            skeleton={<SkeletonRows />}
            refusalAction={backAction}
          >
            {(readableAssignment) => (
              <AnswerList
                postId={postId}
                assignment={readableAssignment}
                statistics={statistics}
                filter={filter}
                searchText={searchText}
                selectedId={hasSidePane ? answerId : undefined}
                emptyAction={backAction}
                onFilterChange={(value) =>
                  navigation.setParams({ filter: value, answerId: undefined })
                }
                onClearSearch={() => changeSearchText('')}
                onSelect={selectAnswer}
                onRefresh={readableAssignment.isGrader ? statisticsQuery.refetch : undefined}
              />
            )}
          </AnswersAccessGuard>
        </Screen>
      </View>
      {hasSidePane && (
        <Page fullWidth>
          {answerId ? (
            <AnswerSidePane
              postId={postId}
              answerId={answerId}
              assignment={assignment}
              filter={filter}
              searchText={searchText}
              onSelect={selectAnswer}
            />
          ) : (
            <StatusBlock
              status="empty"
              icon="clipboard-check-outline"
              title={t('answers.chooseTitle')}
              message={t(
                filter === 'missing' ? 'answers.chooseFilterMessage' : 'answers.chooseMessage',
              )}
            />
          )}
        </Page>
      )}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listColumn: {
    width: LIST_WIDTH,
    borderRightWidth: sizes.border,
    borderRightColor: palette.border,
  },
}));
