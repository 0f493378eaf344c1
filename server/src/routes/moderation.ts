import { idParamsSchema } from '@quadside/rules/common/schemas';
import { pinPost, setCommentsLocked, unpinPost } from '../actions/moderation/posts';
import { setForumMuted } from '../actions/moderation/setForumMuted';
import { defineRoute, type Route } from '../http/defineRoute';
import { listPinnedPosts } from '../queries/moderation/pinnedPosts';

export const moderationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/forums/:id/pins',
    summary: 'List the pinned posts of a forum, most recently pinned first',
    params: idParamsSchema,
    handle: (context, { params }) => listPinnedPosts(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/pin',
    summary: 'Pin a post above the feed',
    params: idParamsSchema,
    handle: (context, { params }) => pinPost(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id/pin',
    summary: 'Unpin a post',
    params: idParamsSchema,
    handle: (context, { params }) => unpinPost(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/lock',
    summary: 'Lock the comments of a post, so that none can be added or edited',
    params: idParamsSchema,
    handle: (context, { params }) => setCommentsLocked(context, params.id, true),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id/lock',
    summary: 'Unlock the comments of a post',
    params: idParamsSchema,
    handle: (context, { params }) => setCommentsLocked(context, params.id, false),
  }),
  defineRoute({
    method: 'put',
    path: '/forums/:id/mute',
    summary: 'Mute the new posts of a forum for yourself',
    params: idParamsSchema,
    allowedWhenArchived: true,
    handle: (context, { params }) => setForumMuted(context, params.id, true),
  }),
  defineRoute({
    method: 'delete',
    path: '/forums/:id/mute',
    summary: 'Unmute a forum',
    params: idParamsSchema,
    allowedWhenArchived: true,
    handle: (context, { params }) => setForumMuted(context, params.id, false),
  }),
];
