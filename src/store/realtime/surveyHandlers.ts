import { patchPost } from '../api/postsApi';
import { cacheOwnVote } from '../api/surveysApi';
import { mergeTally } from './mergeSurvey';
import type { RealtimeHandlers } from './types';

export const surveyHandlers: RealtimeHandlers = {
  'survey:tally': ({ forumId, postId, tally }) =>
    patchPost({ id: postId, forumId }, (post) => {
      if (post.survey) post.survey = mergeTally(post.survey, tally);
    }),
  'survey:voted': ({ forumId, postId, survey }) => cacheOwnVote({ id: postId, forumId, survey }),
};
