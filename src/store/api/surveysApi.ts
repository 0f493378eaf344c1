import type { Post } from '@quadside/rules/posts/types';
import { baseApi } from './baseApi';
import { cachePost } from './postsApi';
import { runOnSuccess } from './runOnSuccess';

const surveysApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    castVote: build.mutation<Post, { postId: string; optionIds: string[] }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/vote`, method: 'PUT', data }),
      onQueryStarted: (_input, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, (post) => dispatch(cachePost(post))),
    }),
  }),
});

export const { useCastVoteMutation } = surveysApi;
