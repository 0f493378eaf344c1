import { activityApi, insertActivity, replaceUnseenActivity } from '../api/activityApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

const selectUnseenActivity = activityApi.endpoints.getUnseenActivity.select();

/** Only members with an affected item refetch, so a change in a large forum causes few requests. */
function refetchIfUnseen(...pathPrefixes: string[]): RealtimeThunk {
  return (dispatch, getState) => {
    const { data } = selectUnseenActivity(getState());
    if (data?.items.some(({ path }) => pathPrefixes.some((prefix) => path.startsWith(prefix)))) {
      dispatch(activityApi.util.invalidateTags(['Activity']));
    }
  };
}

export const activityHandlers: RealtimeHandlers = {
  'notification:new': (notification) => (dispatch) => {
    if ('kind' in notification) dispatch(insertActivity(notification));
  },
  'activity:seen': replaceUnseenActivity,
  'post:removed': ({ post }) =>
    refetchIfUnseen(`posts/${post.id}`, `forums/${post.forumId}/reports`),
  'comment:deleted': ({ forumId, postId }) =>
    refetchIfUnseen(`posts/${postId}`, `forums/${forumId}/reports`),
  'forum:reports': ({ forumId }) => refetchIfUnseen(`forums/${forumId}/reports`),
  'forum:requests': ({ forumId }) => refetchIfUnseen(`forums/${forumId}`),
  'membership:changed': () => refetchIfUnseen(''),
};
