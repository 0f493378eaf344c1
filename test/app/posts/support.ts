import type { Comment, Post } from '@quadside/rules/posts/types';
import { createFakeServices } from '../../fakes/fakeServices';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildForum } from '../forums/fixtures';
import { buildPost } from './fixtures';

export const FORUM = buildForum();
export const POST = buildPost({ forumId: FORUM.id });
export const FEED_URL = `/forums/${FORUM.id}/posts`;

/** Scripts a forum whose feed has `post`. */
export function createForumServices(post: Post = POST, comments: Comment[] = [], forum = FORUM) {
  const services = createFakeServices();
  services.server.setResponse(`GET /forums/${forum.id}`, { body: forum });
  services.server.setResponse(`GET ${FEED_URL}`, createPageResponse([post]));
  services.server.setResponse(`GET /posts/${post.id}`, { body: post });
  services.server.setResponse(`GET /posts/${post.id}/comments`, createPageResponse(comments));
  return services;
}
