import type { Page } from '@quadside/rules/common/pagination';
import type { Forum } from '@quadside/rules/forums/types';
import type { Comment, Post } from '@quadside/rules/posts/types';
import type { ReplyApproval, SimilarQuestion } from '@quadside/rules/questions/types';
import { baseApi } from './baseApi';
import { replaceComment } from './commentsApi';
import { cacheForum } from './forumsApi';
import { cachePost } from './postsApi';
import { dispatchOnSuccess } from './runOnSuccess';

interface ReplyMark {
  comment: Pick<Comment, 'id' | 'postId'>;
  mark: ReplyApproval | 'helpful';
  marked: boolean;
}

const questionsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    listSimilarQuestions: build.query<Page<SimilarQuestion>, { forumId: string; text: string }>({
      query: ({ forumId, text }) => ({
        url: `/forums/${forumId}/similar-questions`,
        params: { q: text },
      }),
      keepUnusedDataFor: 0,
    }),
    markSameQuestion: build.mutation<Post, { postId: string; marked: boolean }>({
      query: ({ postId, ...data }) => ({
        url: `/posts/${postId}/same-question`,
        method: 'PUT',
        data,
      }),
      onQueryStarted: dispatchOnSuccess(cachePost),
    }),
    markReply: build.mutation<Comment, ReplyMark>({
      query: ({ comment, mark, marked }) => ({
        url: `/comments/${comment.id}/${mark}`,
        method: 'PUT',
        data: { marked },
      }),
      // An approval decides whether the question is answered.
      invalidatesTags: (_comment, _error, { comment, mark }) =>
        mark === 'helpful' ? [] : [{ type: 'Post', id: comment.postId }],
      onQueryStarted: dispatchOnSuccess(replaceComment),
    }),
    setAnonymity: build.mutation<Forum, { forumId: string; allowsAnonymous: boolean }>({
      query: ({ forumId, ...data }) => ({
        url: `/forums/${forumId}/anonymity`,
        method: 'PUT',
        data,
      }),
      onQueryStarted: dispatchOnSuccess(cacheForum),
    }),
  }),
});

export const {
  useListSimilarQuestionsQuery,
  useMarkSameQuestionMutation,
  useMarkReplyMutation,
  useSetAnonymityMutation,
} = questionsApi;
