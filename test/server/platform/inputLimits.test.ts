import { expect, test } from 'vitest';
import { createClassWithAssignment, getTimeInDays, handInAnswer } from '../../support/assignments';
import { createClass, createForum } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('refuses an oversized list with one error, without validating its items', async () => {
  const student = await createStudent(server);
  const forum = await createForum(student);

  const { status, body } = await student.post(`/forums/${forum.id}/posts`, {
    kind: 'info',
    attachmentIds: Array(130_000).fill(0),
  });

  expect(status).toBe(400);
  expect(Object.keys(body.error.fields).length).toBe(1);
  expect(body.error.fields.attachmentIds).toBe('Attach at most 10 files');
});

test('accepts its own cursor after a name that normalisation lengthens', async () => {
  const lecturer = await createLecturer(server);
  const fields = { name: '한'.repeat(80), courseCode: '한'.repeat(20) };
  await createClass(lecturer, fields);
  await createClass(lecturer, fields);

  expect(await listAllPages(lecturer, '/forums?limit=1')).toHaveLength(2);
});

test('names the field that holds a malformed value', async () => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  const answer = await handInAnswer(student, post);
  const assignment = { title: 'Essay', dueAt: getTimeInDays(1), maxScore: 10 };
  const malformedValues = [[[]], 1e308, 'a\0b', '\ud800'];
  const requests: [method: string, path: string, validBody: object][] = [
    ['POST', '/auth/signin', { email: student.email, password: 'password' }],
    ['PATCH', '/me', { name: 'Mara' }],
    ['POST', '/forums', { type: 'class', name: 'Logic', courseCode: 'L1', visibility: 'public' }],
    ['POST', '/memberships', { joinCode: forum.joinCode }],
    ['PUT', `/forums/${forum.id}/read`, { sequence: 1 }],
    ['POST', `/forums/${forum.id}/posts`, { kind: 'assignment', body: 'Text', assignment }],
    ['PUT', `/posts/${post.id}/answer`, { text: 'Text' }],
    ['PUT', `/answers/${answer.id}/grade`, { score: 1, feedback: 'Good', revision: 1 }],
  ];

  for (const [method, path, validBody] of requests) {
    for (const field of Object.keys(validBody)) {
      for (const value of malformedValues) {
        const response = await lecturer.sendRequest(method, path, { ...validBody, [field]: value });
        expect(response, `${method} ${path} ${field}`).toMatchObject({
          status: 400,
          body: { error: { fields: { [field]: expect.any(String) } } },
        });
      }
    }
  }
});
