import type { ServerEvents } from '@quadside/rules/realtime/events';
import { answersApi } from '../api/answersApi';
import { patchPost } from '../api/postsApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

function receiveGrade({ forumId, postId, answer }: ServerEvents['answer:graded']): RealtimeThunk {
  return (dispatch) => {
    dispatch(
      patchPost({ id: postId, forumId }, ({ assignment }) => {
        if (assignment?.myAnswer) assignment.myAnswer.score = answer.score;
      }),
    );
    dispatch(answersApi.util.invalidateTags([{ type: 'OwnAnswer', id: postId }]));
  };
}

export const assignmentHandlers: RealtimeHandlers = {
  'answer:graded': receiveGrade,
  'assignment:answers': ({ postId }) =>
    answersApi.util.invalidateTags([{ type: 'AnswerStatistics', id: postId }]),
};
