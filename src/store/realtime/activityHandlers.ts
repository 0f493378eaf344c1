import { activityApi, insertActivity, replaceUnseenActivity } from '../api/activityApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

const selectUnseenActivity = activityApi.endpoints.getUnseenActivity.select();

// The store's type lacks the tag type that activityApi adds.
type ActivityState = Parameters<typeof selectUnseenActivity>[0];

/** Only members with an affected item refetch, so a change in a large forum causes few requests. */
function refetchIfUnseen(pathPrefix = ''): RealtimeThunk {
  return (dispatch, getState) => {
    const { data } = selectUnseenActivity(getState() as unknown as ActivityState);
    if (data?.items.some(({ path }) => path.startsWith(pathPrefix))) {
      dispatch(activityApi.util.invalidateTags(['Activity']));
    }
  };
}

export const activityHandlers: RealtimeHandlers = {
  'notification:new': (notification) => (dispatch) => {
    if ('kind' in notification) dispatch(insertActivity(notification));
  },
  'activity:seen': replaceUnseenActivity,
  'post:removed': ({ post }) => refetchIfUnseen(`posts/${post.id}`),
  'comment:deleted': ({ postId }) => refetchIfUnseen(`posts/${postId}`),
  'forum:requests': ({ forumId }) => refetchIfUnseen(`forums/${forumId}`),
  'membership:changed': () => refetchIfUnseen(),
};
