import { requireSuccess } from './apiClient';
import { getTimeInDays } from './assignments';
import type { TestUser } from './users';

type Resource = { id: string };

/** Gives the student until four days from now. */
export function grantExtension(lecturer: TestUser, post: Resource, student: Resource, fields = {}) {
  const input = { dueAt: getTimeInDays(4), ...fields };
  return requireSuccess(lecturer.put(`/posts/${post.id}/extensions/${student.id}`, input));
}

export function requestExtension(student: TestUser, post: Resource, fields = {}) {
  const input = { dueAt: getTimeInDays(5), reason: 'I am in hospital until Friday.', ...fields };
  return requireSuccess(student.put(`/posts/${post.id}/extension-request`, input));
}

export function getStudentExtension(viewer: TestUser, post: Resource, student: Resource) {
  return requireSuccess(viewer.get(`/posts/${post.id}/extensions/${student.id}`));
}
