import type { Comment, Post } from '@quadside/rules/posts/types';
import { randomUUID } from 'node:crypto';
import { LECTURER, STUDENT } from '../support/users';

export function buildAuthor({ id, name, role } = STUDENT) {
  return { id, name, avatarUrl: null, teaches: role === 'lecturer' };
}

function buildAuthoredFields() {
  return { id: randomUUID(), sequence: 1, createdAt: new Date().toISOString(), editedAt: null };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    ...buildAuthoredFields(),
    forumId: randomUUID(),
    kind: 'info',
    author: buildAuthor(LECTURER),
    body: 'Lecture notes are up.',
    attachments: [],
    commentCount: 0,
    deleted: false,
    pinnedAt: null,
    locked: false,
    ...overrides,
  };
}

export function buildComment(post: Post, overrides: Partial<Comment> = {}): Comment {
  const defaults = { postId: post.id, author: buildAuthor(), body: 'Thank you!' };
  return { ...buildAuthoredFields(), ...defaults, ...overrides };
}
