import { updateThread } from '../api/commentsApi';
import { patchPost } from '../api/postsApi';
import { findComment } from '../api/threadPages';
import type { RealtimeHandlers } from './types';

export const questionHandlers: RealtimeHandlers = {
  'question:changed': ({ forumId, postId, ...changes }) =>
    patchPost({ id: postId, forumId }, ({ question }) => {
      if (question) Object.assign(question, changes);
    }),
  'reply:helpful': ({ postId, commentId, helpfulCount }) =>
    updateThread(postId, (thread) => {
      const reply = findComment(thread, commentId)?.reply;
      if (reply) reply.helpfulCount = helpfulCount;
    }),
};
