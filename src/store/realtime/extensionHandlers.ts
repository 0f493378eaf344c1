import { REFETCH_OPTIONS } from '../api/baseApi';
import { extensionsApi, getExtensionTags } from '../api/extensionsApi';
import { postsApi } from '../api/postsApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

/** Reloads the post, whose response also brings the student's new deadline to every feed. */
function receiveDecision(postId: string): RealtimeThunk {
  return async (dispatch) => {
    dispatch(extensionsApi.util.invalidateTags(getExtensionTags(postId)));
    // A response that is in flight may predate the event.
    await dispatch(postsApi.util.getRunningQueryThunk('getPost', postId));
    await dispatch(postsApi.endpoints.getPost.initiate(postId, REFETCH_OPTIONS));
  };
}

export const extensionHandlers: RealtimeHandlers = {
  'extension:decided': ({ postId }) => receiveDecision(postId),
  'assignment:extensions': ({ postId }) =>
    extensionsApi.util.invalidateTags(getExtensionTags(postId)),
};
