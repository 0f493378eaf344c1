import { patchForum } from '../api/forumsApi';
import { updatePinnedPosts } from '../api/moderationApi';
import type { RealtimeHandlers } from './types';

export const moderationHandlers: RealtimeHandlers = {
  'post:updated': ({ post }) => updatePinnedPosts(post),
  'post:removed': ({ post }) => updatePinnedPosts(post),
  'forum:mute': ({ forumId, muted }) =>
    patchForum(forumId, (forum) => {
      forum.membership.muted = muted;
    }),
};
