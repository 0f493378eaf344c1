import { expect, test } from 'vitest';
import { createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('the preview of the latest post has no markup', async () => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  await createPost(student, forum, {
    body: '## Week 3\n**Bubble sort** takes $\\Theta(n^2)$ steps',
  });

  const { body } = await student.get(`/forums/${forum.id}`);

  expect(body.latestPostPreview).toBe('Week 3 Bubble sort takes Θ(n^2) steps');
});

test('the preview of a long post ends with an ellipsis', async () => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  await createPost(student, forum, { body: 'a'.repeat(121) });

  const { body } = await student.get(`/forums/${forum.id}`);

  expect(body.latestPostPreview).toBe(`${'a'.repeat(120)}…`);
});
