import type { Post } from '@quadside/rules/posts/types';
import { mergeTally } from '../realtime/mergeSurvey';
import { baseApi } from './baseApi';
import type { CacheThunk } from './patchCachedList';
import { patchPost } from './postsApi';
import { dispatchOnSuccess } from './runOnSuccess';

const surveysApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    castVote: build.mutation<Post, { postId: string; optionIds: string[] }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/vote`, method: 'PUT', data }),
      // A refusal means that the survey has closed or changed since it was cached.
      invalidatesTags: (_post, error, { postId }) =>
        error?.kind === 'server' ? [{ type: 'Post', id: postId }] : [],
      onQueryStarted: dispatchOnSuccess(cacheOwnVote),
    }),
  }),
});

/** Stores `survey` as it was right after the viewer's vote. */
export function cacheOwnVote({
  id,
  forumId,
  survey,
}: Pick<Post, 'id' | 'forumId' | 'survey'>): CacheThunk {
  return patchPost({ id, forumId }, (post) => {
    if (survey && post.survey) post.survey = mergeTally(survey, post.survey);
  });
}

export const { useCastVoteMutation } = surveysApi;
