import type { VisibleAnswer } from '@quadside/rules/assignments/types';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerList } from '../../components/assignments/AnswerList';
import { AnswersAccessGuard } from '../../components/assignments/AnswersAccessGuard';
import { AnswerSidePane } from '../../components/assignments/AnswerSidePane';
import { getVisibleData } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { parseDeskFilter } from '../../components/grading/deskFilters';
import { DownloadAnswersButton } from '../../components/grading/DownloadAnswersButton';
import { Page } from '../../components/ui/Page';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useGoBack } from '../../hooks/useGoBack';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { cacheAnswer, useGetAnswerStatisticsQuery } from '../../store/api/answersApi';
import { useGetPostQuery } from '../../store/api/postsApi';
import { sizes } from '../../styles/scales';

const LIST_WIDTH = 400;

export function AnswersScreen({ route, navigation }: ScreenProps<'Answers'>): ReactElement {
  const { t } = useTranslation('assignments');
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const isWide = useBreakpoint() === 'wide';
  const { postId, answerId } = route.params;
  const parent: ScreenTarget = { name: 'Post', params: { postId } };
  const backAction = { label: t('answers.backToAssignment'), onPress: useGoBack(parent) };

  const postQuery = useGetPostQuery(postId);
  const assignment = getVisibleData(postQuery)?.assignment;
  const filter = parseDeskFilter(route.params.filter, assignment?.isGrader ?? false);
  const statisticsQuery = useGetAnswerStatisticsQuery(assignment?.isGrader ? postId : skipToken);
  const statistics = statisticsQuery.currentData;
  const hasSidePane =
    isWide && assignment?.answersRefusal === null && statistics?.answerCount !== 0;

  const selectAnswer = useCallback(
    (answer: VisibleAnswer) => {
      dispatch(cacheAnswer(answer));
      if (isWide) navigation.setParams({ answerId: answer.id });
      else navigation.navigate('Answer', { postId, answerId: answer.id, filter });
    },
    [dispatch, isWide, navigation, postId, filter],
  );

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
                selectedId={hasSidePane ? answerId : undefined}
                emptyAction={backAction}
                onFilterChange={(value) =>
                  navigation.setParams({ filter: value, answerId: undefined })
                }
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
