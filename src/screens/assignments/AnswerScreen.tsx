import type { ReactElement } from 'react';
import { ArchiveBanner } from '../../components/archive/ArchiveBanner';
import { AnswerPane } from '../../components/assignments/AnswerPane';
import { AnswersAccessGuard } from '../../components/assignments/AnswersAccessGuard';
import { StepButton } from '../../components/assignments/StepButton';
import { useAnswerStepper } from '../../components/assignments/useAnswerStepper';
import { Screen } from '../../components/common/Screen';
import { parseDeskFilter } from '../../components/grading/deskFilters';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsArchived } from '../../hooks/useIsArchived';
import type { ScreenProps } from '../../navigation/types';
import { cacheAnswer } from '../../store/api/answersApi';
import { useGetPostQuery } from '../../store/api/postsApi';

export function AnswerScreen({ route, navigation }: ScreenProps<'Answer'>): ReactElement {
  const dispatch = useAppDispatch();
  const { postId, answerId, searchText = '' } = route.params;
  const postQuery = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });
  const isArchived = useIsArchived(postQuery.currentData?.forumId);
  const isGrader = postQuery.currentData?.assignment?.isGrader ?? false;
  const { title, subtitle, onPrevious, onNext } = useAnswerStepper({
    postId,
    answerId,
    isGrader,
    filter: parseDeskFilter(route.params.filter, isGrader),
    searchText: isGrader ? searchText : '',
    onSelect(answer) {
      dispatch(cacheAnswer(answer));
      navigation.setParams({ answerId: answer.id });
    },
  });

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      parent={{ name: 'Answers', params: { postId } }}
      actions={
        <>
          <StepButton direction="previous" onPress={onPrevious} />
          <StepButton direction="next" onPress={onNext} />
        </>
      }
    >
      {isArchived && <ArchiveBanner />}
      <AnswersAccessGuard postQuery={postQuery}>
        {(assignment) => (
          <AnswerPane
            key={answerId}
            postId={postId}
            answerId={answerId}
            assignment={assignment}
            onNext={onNext}
          />
        )}
      </AnswersAccessGuard>
    </Screen>
  );
}
