import { addDuration, DAY_MS } from '@quadside/rules/common/durations';
import { requireSuccess } from './apiClient';
import { setUpClass } from './classes';
import { createPost } from './posts';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

type TestPost = { id: string };

export function getTimeInDays(dayCount: number) {
  return addDuration(new Date(), dayCount * DAY_MS).toISOString();
}

/** Creates an assignment that is due in two days, and returns its post. */
export function createAssignment(lecturer: TestUser, forum: { id: string }, fields = {}) {
  return createPost(lecturer, forum, {
    kind: 'assignment',
    body: 'Solve exercises 1–5. For each, give the running time.',
    assignment: { title: 'Problem set 4', dueAt: getTimeInDays(2), maxScore: 100, ...fields },
  });
}

/** Creates a class with a lecturer, two students and one assignment. */
export async function createClassWithAssignment(server: TestServer, assignmentFields = {}) {
  const { lecturer, student, classmate, forum } = await setUpClass(server);
  const post = await createAssignment(lecturer, forum, assignmentFields);
  return { lecturer, student, classmate, forum, post };
}

export async function getAssignment(member: TestUser, post: TestPost) {
  const { assignment } = await requireSuccess(member.get(`/posts/${post.id}`));
  return assignment;
}

export function updateAssignment(lecturer: TestUser, post: TestPost, assignment: object) {
  return requireSuccess(lecturer.patch(`/posts/${post.id}`, { assignment }));
}

export function endAssignment(lecturer: TestUser, post: TestPost) {
  return requireSuccess(lecturer.post(`/posts/${post.id}/end`));
}

export function handInAnswer(student: TestUser, post: TestPost, fields = {}) {
  const input = { text: 'Relax every edge V − 1 times.', ...fields };
  return requireSuccess(student.put(`/posts/${post.id}/answer`, input));
}

export function getOwnAnswer(student: TestUser, post: TestPost) {
  return requireSuccess(student.get(`/posts/${post.id}/answer`));
}

export async function listAnswers(member: TestUser, post: TestPost) {
  const { items } = await requireSuccess(member.get(`/posts/${post.id}/answers`));
  return items;
}

/** Grades the answer at its current revision. */
export async function gradeAnswer(lecturer: TestUser, answer: { id: string }, grade: object) {
  const { revision } = await requireSuccess(lecturer.get(`/answers/${answer.id}`));
  return requireSuccess(lecturer.put(`/answers/${answer.id}/grade`, { revision, ...grade }));
}

export function getAnswerStatistics(lecturer: TestUser, post: TestPost) {
  return requireSuccess(lecturer.get(`/posts/${post.id}/answers/statistics`));
}
