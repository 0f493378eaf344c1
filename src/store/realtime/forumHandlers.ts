import type { Forum } from '@quadside/rules/forums/types';
import { getPostPreview } from '@quadside/rules/posts/content';
import type { Post } from '@quadside/rules/posts/types';
import type { ServerEvents } from '@quadside/rules/realtime/events';
import { forumsApi, patchForum, updateCachedForum } from '../api/forumsApi';
import { membershipsApi } from '../api/membershipsApi';
import { postsApi } from '../api/postsApi';
import { evictForum } from '../cache/cacheThunks';
import type { StoreState } from '../rootReducer';
import { selectUser } from '../sessionSlice';
import type { RealtimeHandlers, RealtimeThunk } from './types';

function isUnread(state: StoreState, forum: Forum, post: Post): boolean {
  const isOwnPost = post.author.id === selectUser(state)?.id;
  return !isOwnPost && post.sequence > forum.membership.lastReadSequence;
}

function countNewPost({ post }: ServerEvents['post:created']): RealtimeThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      patchForum(post.forumId, (forum) => {
        if (post.sequence <= forum.lastPostSequence) return;
        forum.lastPostSequence = post.sequence;
        forum.latestPostPreview = getPostPreview(post);
        if (isUnread(state, forum, post)) forum.unreadCount += 1;
      }),
    );
  };
}

function updatePreview({ post, latestPostPreview }: ServerEvents['post:updated']): RealtimeThunk {
  return patchForum(post.forumId, (forum) => {
    forum.latestPostPreview = latestPostPreview;
  });
}

function countRemovedPost(change: ServerEvents['post:removed']): RealtimeThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(updatePreview(change));
    // Not patchForum, which may apply an update twice.
    dispatch(
      updateCachedForum(change.post.forumId, (forum) => {
        if (forum.unreadCount > 0 && isUnread(state, forum, change.post)) forum.unreadCount -= 1;
      }),
    );
  };
}

function applyMembershipChange({
  forumId,
  status,
  previousStatus,
}: ServerEvents['membership:changed']): RealtimeThunk {
  return (dispatch) => {
    if (status === 'removed') dispatch(evictForum(forumId));
    dispatch(
      membershipsApi.util.invalidateTags([
        'ForumList',
        'OwnRequests',
        { type: 'Forum', id: forumId },
        { type: 'Members', id: forumId },
      ]),
    );
    if (status === 'active' || previousStatus === 'active') {
      dispatch(postsApi.util.invalidateTags([{ type: 'Feed', id: forumId }, 'Post']));
    }
  };
}

export const forumHandlers: RealtimeHandlers = {
  'post:created': countNewPost,
  'post:updated': updatePreview,
  'post:removed': countRemovedPost,
  'membership:changed': applyMembershipChange,
  'forum:updated': (changes) =>
    patchForum(changes.id, (forum) => void Object.assign(forum, changes)),
  'forum:archive': ({ forumId }) =>
    forumsApi.util.invalidateTags(['ForumList', { type: 'Forum', id: forumId }]),
  'forum:requests': ({ forumId }) =>
    membershipsApi.util.invalidateTags([
      'ForumList',
      { type: 'Forum', id: forumId },
      { type: 'NewLecturers', id: forumId },
    ]),
  'forum:read': ({ forumId, lastReadSequence, unreadCount }) =>
    patchForum(forumId, (forum) => {
      if (lastReadSequence <= forum.membership.lastReadSequence) return;
      forum.membership.lastReadSequence = lastReadSequence;
      forum.unreadCount = unreadCount;
    }),
};
