import { isFullAnswer, type VisibleAnswer } from '@quadside/rules/assignments/types';
import type { ServerEvents } from '@quadside/rules/realtime/events';
import { answersApi, selectAnswerListKeys } from '../api/answersApi';
import { REFETCH_OPTIONS } from '../api/baseApi';
import { flattenPages } from '../api/pagination';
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

/** Reloads one answer if a cached copy is older. The response also updates its row in the list. */
function refreshAnswer({
  postId,
  answerId,
  revision,
}: ServerEvents['answer:updated']): RealtimeThunk {
  const { endpoints, util } = answersApi;
  return async (dispatch, getState) => {
    const listKeys = selectAnswerListKeys(getState(), postId);
    // A response that is in flight may predate the event.
    for (const key of listKeys) await dispatch(util.getRunningQueryThunk('listAnswers', key));
    await dispatch(util.getRunningQueryThunk('getAnswer', answerId));
    const state = getState();
    const rows = listKeys.flatMap((key) =>
      flattenPages(endpoints.listAnswers.select(key)(state).data),
    );
    const cachedCopies = [
      ...rows.filter(({ id }) => id === answerId),
      endpoints.getAnswer.select(answerId)(state).data,
    ];
    if (
      cachedCopies.some((copy) => copy && isFullAnswer(copy) && (copy.revision ?? 0) < revision)
    ) {
      await dispatch(endpoints.getAnswer.initiate(answerId, REFETCH_OPTIONS));
    }
  };
}

function clearLateMarks({ postId, answerIds }: ServerEvents['lateMarks:cleared']): RealtimeThunk {
  const { updateQueryData } = answersApi.util;
  function clearMark(answer: VisibleAnswer): void {
    if (isFullAnswer(answer) && answerIds.includes(answer.id)) answer.late = false;
  }
  return (dispatch, getState) => {
    for (const key of selectAnswerListKeys(getState(), postId)) {
      dispatch(
        updateQueryData('listAnswers', key, (list) => flattenPages(list).forEach(clearMark)),
      );
    }
    for (const answerId of answerIds) dispatch(updateQueryData('getAnswer', answerId, clearMark));
  };
}

export const assignmentHandlers: RealtimeHandlers = {
  'answer:graded': receiveGrade,
  'answer:updated': refreshAnswer,
  'lateMarks:cleared': clearLateMarks,
  'ownAnswer:changed': ({ postId }) =>
    answersApi.util.invalidateTags([
      { type: 'OwnAnswer', id: postId },
      { type: 'Post', id: postId },
    ]),
  'assignment:answers': ({ postId }) =>
    answersApi.util.invalidateTags([{ type: 'AnswerStatistics', id: postId }]),
};
