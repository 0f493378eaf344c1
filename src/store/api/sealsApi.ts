import type { NewSeal } from '@quadside/rules/seals/schemas';
import type { Seal } from '@quadside/rules/seals/types';
import { baseApi } from './baseApi';

export const sealsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    sealAnswer: build.mutation<Seal, NewSeal & { postId: string }>({
      query: ({ postId, ...data }) => ({
        url: `/posts/${postId}/answer/seal`,
        method: 'POST',
        data,
      }),
      invalidatesTags: (_seal, _error, { postId }) => [{ type: 'Post', id: postId }],
    }),
  }),
});
