import { forumsApi } from '../api/forumsApi';
import { getReportTags, receiveBlockChange, safetyApi } from '../api/safetyApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

/** Removed content takes its reports with it. `reportCount` is 0 for all but moderators. */
function receiveContentRemoval(forumId: string): RealtimeThunk {
  return (dispatch, getState) => {
    const forum = forumsApi.endpoints.getForum.select(forumId)(getState()).data;
    if (forum?.reportCount) dispatch(safetyApi.util.invalidateTags(getReportTags(forumId)));
  };
}

export const safetyHandlers: RealtimeHandlers = {
  'block:changed': receiveBlockChange,
  'forum:reports': ({ forumId }) => safetyApi.util.invalidateTags(getReportTags(forumId)),
  'post:removed': ({ post }) => receiveContentRemoval(post.forumId),
  'comment:deleted': ({ forumId }) => receiveContentRemoval(forumId),
};
