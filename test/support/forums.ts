import { requireSuccess } from './apiClient';
import { listAllPages } from './pagination';
import type { TestUser } from './users';

type TestForum = { id: string; joinCode: string };

/** Creates a public discussion forum. */
export function createForum(owner: TestUser, fields = {}) {
  const defaults = { type: 'discussion', name: 'Computing Society', visibility: 'public' };
  return requireSuccess(owner.post('/forums', { ...defaults, ...fields }));
}

/** Creates a private class. */
export function createClass(lecturer: TestUser, fields = {}) {
  const defaults = { name: 'Algorithms', courseCode: 'CS 201', visibility: 'private' };
  return createForum(lecturer, { type: 'class', ...defaults, ...fields });
}

export function getMemberPath(forum: TestForum, user: TestUser) {
  return `/forums/${forum.id}/members/${user.id}`;
}

export function joinByCode(user: TestUser, forum: TestForum) {
  return requireSuccess(user.post('/memberships', { joinCode: forum.joinCode }));
}

/** Makes each of `users` an active member, in the given order. */
export async function addMembers(owner: TestUser, forum: TestForum, ...users: TestUser[]) {
  for (const user of users) {
    const { status } = await joinByCode(user, forum);
    if (status === 'active') continue;
    await requireSuccess(owner.patch(getMemberPath(forum, user), { status: 'active' }));
  }
}

export async function addCoLecturer(teacher: TestUser, forum: TestForum, lecturer: TestUser) {
  await joinByCode(lecturer, forum);
  const changes = { status: 'active', teaches: true };
  await requireSuccess(teacher.patch(getMemberPath(forum, lecturer), changes));
}

export function removeMember(moderator: TestUser, forum: TestForum, member: TestUser) {
  return requireSuccess(moderator.delete(getMemberPath(forum, member)));
}

export function leaveForum(member: TestUser, forum: TestForum) {
  return removeMember(member, forum, member);
}

export function archiveClass(teacher: TestUser, forum: TestForum) {
  return requireSuccess(teacher.put(`/forums/${forum.id}/archive`));
}

export function restoreClass(teacher: TestUser, forum: TestForum) {
  return requireSuccess(teacher.delete(`/forums/${forum.id}/archive`));
}

export function getForum(member: TestUser, forum: TestForum) {
  return requireSuccess(member.get(`/forums/${forum.id}`));
}

export function listMembers(user: TestUser, forum: { id: string }, params = {}) {
  return listAllPages(user, `/forums/${forum.id}/members`, params);
}
