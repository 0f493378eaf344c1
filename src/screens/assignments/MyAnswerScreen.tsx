import type { Answer } from '@quadside/rules/assignments/types';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerEditor } from '../../components/assignments/AnswerEditor';
import { ReadOnlyAnswer } from '../../components/assignments/ReadOnlyAnswer';
import { useAssignment } from '../../components/assignments/useAssignment';
import { useRefetchAtDeadline } from '../../components/assignments/useRefetchAtDeadline';
import {
  getVisibleData,
  QueryContent,
  type QueryResult,
} from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { PendingAnswer } from '../../components/handIns/PendingAnswer';
import { useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetOwnAnswerQuery } from '../../store/api/answersApi';
import { useGetPostQuery } from '../../store/api/postsApi';
import { selectPendingHandIn } from '../../store/handIns/pendingHandIns';

export function MyAnswerScreen({ route }: ScreenProps<'MyAnswer'>): ReactElement {
  const { t } = useTranslation('assignments');
  const { postId } = route.params;
  const parent: ScreenTarget = { name: 'Post', params: { postId } };
  const postQuery = useGetPostQuery(postId, { refetchOnFocus: true });
  const post = getVisibleData(postQuery);
  const assignment = useAssignment(post);
  useRefetchAtDeadline(postId, assignment);
  const pendingHandIn = useAppSelector((state) => selectPendingHandIn(state, postId));

  const ownAnswerQuery = useGetOwnAnswerQuery(assignment?.myAnswer ? postId : skipToken);
  // The post alone shows that nothing has been handed in.
  const answerQuery: QueryResult<Answer | null> = assignment?.myAnswer
    ? ownAnswerQuery
    : { ...postQuery, currentData: post && null };
  const answer = getVisibleData(answerQuery);

  if (!pendingHandIn && post && assignment?.handInRefusal === null && answer !== undefined) {
    return <AnswerEditor post={post} assignment={assignment} answer={answer} parent={parent} />;
  }
  return (
    <Screen
      scrollable
      variant="editor"
      title={t('myAnswer.title')}
      subtitle={assignment?.title}
      parent={parent}
    >
      {pendingHandIn ? (
        <PendingAnswer handIn={pendingHandIn} />
      ) : (
        <QueryContent query={answerQuery}>
          {(loadedAnswer) => (
            <ReadOnlyAnswer postId={postId} assignment={assignment} answer={loadedAnswer} />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
