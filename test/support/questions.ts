import { requireSuccess } from './apiClient';
import { createPost } from './posts';
import type { TestUser } from './users';

export function createQuestion(asker: TestUser, forum: { id: string }, fields = {}) {
  const body = 'Why does Dijkstra fail with negative weights?';
  return createPost(asker, forum, { kind: 'question', body, ...fields });
}

export function createReply(author: TestUser, question: { id: string }, fields = {}) {
  const input = { body: 'A settled vertex is never revisited.', ...fields };
  return requireSuccess(author.post(`/posts/${question.id}/comments`, input));
}

export function markSameQuestion(member: TestUser, question: { id: string }, marked = true) {
  return requireSuccess(member.put(`/posts/${question.id}/same-question`, { marked }));
}

export function markReply(
  member: TestUser,
  reply: { id: string },
  mark: 'helpful' | 'endorsed' | 'accepted',
  marked = true,
) {
  return requireSuccess(member.put(`/comments/${reply.id}/${mark}`, { marked }));
}
