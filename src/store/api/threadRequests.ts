import type { Page } from '@quadside/rules/common/pagination';
import type { Comment, Post, CommentPageWithPost } from '@quadside/rules/posts/types';
import type { ApiResult } from '../../services/httpClient';
import type { AppThunk } from '../appThunk';
import type { Cursor } from './pagination';
import { sendRequest } from './sendRequest';

// A post and its comments have separate cache entries, but share one request when both are loaded
// in the same task, comments first.

export function fetchCommentPage(
  postId: string,
  cursor: Cursor,
  signal: AbortSignal,
): AppThunk<Promise<ApiResult<Page<Comment>>>> {
  const url = `/posts/${postId}/comments`;
  if (cursor !== null) return sendRequest({ url, params: { cursor }, signal });

  return async (dispatch, _getState, { threadRequests }) => {
    const request = dispatch(
      sendRequest<CommentPageWithPost>({ url, params: { include: 'post' }, signal }),
    );
    threadRequests.set(postId, request);
    // A later task may be reacting to a change that this response predates.
    setTimeout(() => threadRequests.delete(postId));
    const { data, error } = await request;
    return error ? { error } : { data: { items: data.items, nextCursor: data.nextCursor } };
  };
}

export function fetchPost(postId: string, signal: AbortSignal): AppThunk<Promise<ApiResult<Post>>> {
  return async (dispatch, _getState, { threadRequests }) => {
    const threadRequest = threadRequests.get(postId);
    if (!threadRequest) return dispatch(sendRequest<Post>({ url: `/posts/${postId}`, signal }));
    const { data, error } = await threadRequest;
    return error ? { error } : { data: data.post };
  };
}
