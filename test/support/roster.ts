import { requireSuccess } from './apiClient';
import { buildSheetForm } from './sheets';
import { generateEmail, type TestUser } from './users';

type TestForum = { id: string };
type Person = { email: string; name?: string; studentId?: string };

export function generatePeople(personCount: number): Person[] {
  return Array.from({ length: personCount }, () => ({ email: generateEmail() }));
}

export function buildRosterCsv(people: Person[]) {
  const lines = people.map(({ email, name = '', studentId = '' }) =>
    [email, name, studentId].map((cell) => `"${cell.replaceAll('"', '""')}"`).join(','),
  );
  return ['Email,Name,Student ID', ...lines].join('\n');
}

export function importRoster(teacher: TestUser, forum: TestForum, people: Person[]) {
  return requireSuccess(
    teacher.post(`/forums/${forum.id}/roster`, buildSheetForm(buildRosterCsv(people))),
  );
}

export async function listRoster(teacher: TestUser, forum: TestForum, query = {}) {
  const path = `/forums/${forum.id}/roster?${new URLSearchParams(query)}`;
  return (await requireSuccess(teacher.get(path))).items;
}

export async function deleteFirstRosterEntry(teacher: TestUser, forum: TestForum) {
  const [entry] = await listRoster(teacher, forum);
  await requireSuccess(teacher.delete(`/forums/${forum.id}/roster/${entry.id}`));
}

export async function listInvitations(user: TestUser) {
  return (await requireSuccess(user.get('/invitations'))).items;
}

export function acceptInvitation(user: TestUser, forum: TestForum) {
  return requireSuccess(user.post(`/forums/${forum.id}/invitation/accept`));
}

export function declineInvitation(user: TestUser, forum: TestForum) {
  return requireSuccess(user.delete(`/forums/${forum.id}/invitation`));
}
