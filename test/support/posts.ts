import { requireSuccess } from './apiClient';
import type { TestUser } from './users';

/** Creates an info post, unless `fields` names another kind. */
export function createPost(author: TestUser, forum: { id: string }, fields = {}) {
  const input = { kind: 'info', body: 'Lecture notes are up.', ...fields };
  return requireSuccess(author.post(`/forums/${forum.id}/posts`, input));
}

export function createComment(author: TestUser, post: { id: string }, body = 'Thank you!') {
  return requireSuccess(author.post(`/posts/${post.id}/comments`, { body }));
}
