import type { Page } from '@quadside/rules/common/pagination';
import type { NewComment } from '@quadside/rules/posts/schemas';
import type { Comment } from '@quadside/rules/posts/types';
import type { ApiResult } from '../../services/httpClient';
import { baseApi } from './baseApi';
import { pagedQueryOptions, removePagedItem, type Cursor, type PagedData } from './pagination';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { dispatchOnSuccess, runOnSuccess } from './runOnSuccess';
import { addThreadComment, replaceThreadComment } from './threadPages';
import { fetchCommentPage } from './threadRequests';

const commentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery<Page<Comment>, string, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      queryFn: ({ queryArg: postId, pageParam }, { dispatch, signal }) =>
        dispatch<Promise<ApiResult<Page<Comment>>>>(fetchCommentPage(postId, pageParam, signal)),
    }),
    createComment: build.mutation<Comment, NewComment & { postId: string }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/comments`, method: 'POST', data }),
      // The post has a new comment count or, after a refusal, may have been removed.
      invalidatesTags: (_comment, _error, { postId }) => [{ type: 'Post', id: postId }],
      onQueryStarted: dispatchOnSuccess(addComment),
    }),
    updateComment: build.mutation<Comment, Pick<Comment, 'id' | 'body'>>({
      query: ({ id, body }) => ({ url: `/comments/${id}`, method: 'PATCH', data: { body } }),
      onQueryStarted: dispatchOnSuccess(replaceComment),
    }),
    deleteComment: build.mutation<unknown, Comment>({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      invalidatesTags: (_result, _error, { postId }) => [{ type: 'Post', id: postId }],
      onQueryStarted: ({ id, postId }, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, () => dispatch(removeComment(postId, id))),
    }),
  }),
});

export function updateThread(
  postId: string,
  update: (thread: PagedData<Comment>) => void,
): CacheThunk {
  return patchCachedList(
    commentsApi.util.updateQueryData('listComments', postId, update),
    commentsApi.util.getRunningQueryThunk('listComments', postId),
  );
}

export function addComment(comment: Comment): CacheThunk {
  return updateThread(comment.postId, (thread) => addThreadComment(thread, comment));
}

export function replaceComment(comment: Comment): CacheThunk {
  return updateThread(comment.postId, (thread) => replaceThreadComment(thread, comment));
}

export function removeComment(postId: string, commentId: string): CacheThunk {
  return updateThread(postId, (thread) => removePagedItem(thread, ({ id }) => id === commentId));
}

export function clearThread(postId: string): CacheThunk {
  return updateThread(postId, (thread) => {
    for (const page of thread.pages) page.items = [];
  });
}

/** Loads a post's comments without rendering the caller again. */
export const useCommentsSubscription =
  commentsApi.endpoints.listComments.useInfiniteQuerySubscription;

export const {
  useListCommentsInfiniteQuery,
  useCreateCommentMutation,
  useUpdateCommentMutation,
  useDeleteCommentMutation,
} = commentsApi;
