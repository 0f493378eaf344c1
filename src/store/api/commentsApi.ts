import type { Page } from '@quadside/rules/common/pagination';
import type { NewComment } from '@quadside/rules/posts/schemas';
import type { Comment } from '@quadside/rules/posts/types';
import { baseApi } from './baseApi';
import {
  insertPagedItem,
  pagedQueryOptions,
  patchPagedItem,
  removePagedItem,
  type Cursor,
  type PagedData,
} from './pagination';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { runOnSuccess } from './runOnSuccess';

const commentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery<Page<Comment>, string, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      query: ({ queryArg: postId, pageParam }) => ({
        url: `/posts/${postId}/comments`,
        params: { cursor: pageParam },
      }),
    }),
    createComment: build.mutation<Comment, NewComment & { postId: string }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/comments`, method: 'POST', data }),
      // The post has a new comment count or, after a refusal, may have been removed.
      invalidatesTags: (_comment, _error, { postId }) => [{ type: 'Post', id: postId }],
      onQueryStarted: ({ postId }, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, (comment) =>
          dispatch(updateThread(postId, (thread) => insertPagedItem(thread, comment, 'end'))),
        ),
    }),
    updateComment: build.mutation<Comment, Pick<Comment, 'id' | 'body'>>({
      query: ({ id, body }) => ({ url: `/comments/${id}`, method: 'PATCH', data: { body } }),
      onQueryStarted: ({ id }, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, (comment) =>
          dispatch(
            updateThread(comment.postId, (thread) => patchPagedItem(thread, hasId(id), comment)),
          ),
        ),
    }),
    deleteComment: build.mutation<unknown, Comment>({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      invalidatesTags: (_result, _error, { postId }) => [{ type: 'Post', id: postId }],
      onQueryStarted: ({ id, postId }, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, () =>
          dispatch(updateThread(postId, (thread) => removePagedItem(thread, hasId(id)))),
        ),
    }),
  }),
});

function hasId(commentId: string): (comment: Comment) => boolean {
  return ({ id }) => id === commentId;
}

function updateThread(postId: string, update: (thread: PagedData<Comment>) => void): CacheThunk {
  return patchCachedList(
    commentsApi.util.updateQueryData('listComments', postId, update),
    commentsApi.util.getRunningQueryThunk('listComments', postId),
  );
}

export const {
  useListCommentsInfiniteQuery,
  useCreateCommentMutation,
  useUpdateCommentMutation,
  useDeleteCommentMutation,
} = commentsApi;
