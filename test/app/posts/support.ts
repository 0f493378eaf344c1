import type { Comment, Post } from '@quadside/rules/posts/types';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildForum } from '../forums/fixtures';
import { buildPost } from './fixtures';

export const FORUM = buildForum();
export const POST = buildPost({ forumId: FORUM.id });
export const FEED_URL = `/forums/${FORUM.id}/posts`;

/** Scripts both routes that return `post`. */
export function setPostResponses(
  server: FakeServices['server'],
  post: Post,
  comments: Comment[] = [],
) {
  server.setResponse(`GET /posts/${post.id}`, { body: post });
  server.setResponse(`GET /posts/${post.id}/comments`, {
    body: { post, items: comments, nextCursor: null },
  });
}

/** Scripts a forum whose feed has `post`. */
export function createForumServices(post: Post = POST, comments: Comment[] = [], forum = FORUM) {
  const services = createFakeServices();
  services.server.setResponse(`GET /forums/${forum.id}`, { body: forum });
  services.server.setResponse(`GET ${FEED_URL}`, createPageResponse([post]));
  setPostResponses(services.server, post, comments);
  return services;
}
