import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import { afterEach, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createClassWithAssignment,
  endAssignment,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { deliverAnswer, requestSeal, sealAnswer } from '../../support/seals';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
afterEach(() => server.clock.reset());

/** Seals an answer after the class's deadline, one minute before the student's extension ends. */
async function sealDuringExtension() {
  const scene = await createClassWithAssignment(server);
  const dueAt = addDuration(new Date(scene.post.assignment.dueAt), 90 * MINUTE_MS);
  await grantExtension(scene.lecturer, scene.post, scene.student, { dueAt: dueAt.toISOString() });
  server.clock.freezeAt(addDuration(dueAt, -MINUTE_MS));
  return { ...scene, seal: await sealAnswer(scene.student, scene.post) };
}

test('files that arrive after an extension has ended count at the time of their seal', async () => {
  const { student, post, seal } = await sealDuringExtension();
  server.clock.advanceBy(10 * MINUTE_MS);
  const { body } = await deliverAnswer(student, post, seal);
  expect(body).toMatchObject({ submittedAt: seal.sealedAt, late: false });
});

test('an extension does not let a classmate seal', async () => {
  const { classmate, post } = await sealDuringExtension();
  expect((await requestSeal(classmate, post)).body.error.code).toBe('assignmentEnded');
});

test('other content cannot be sealed once the extension has ended', async () => {
  const { student, post } = await sealDuringExtension();
  server.clock.advanceBy(MINUTE_MS);
  const { body } = await requestSeal(student, post, { text: 'A second attempt' });
  expect(body.error.code).toBe('assignmentEnded');
});

test('a seal outlasts the withdrawal of its extension', async () => {
  const { lecturer, student, post, seal } = await sealDuringExtension();
  await requireSuccess(lecturer.delete(`/posts/${post.id}/extensions/${student.id}`));
  expect((await deliverAnswer(student, post, seal)).body.late).toBe(false);
});

test('a seal outlasts the "End now" that ends its extension', async () => {
  const { lecturer, student, post, seal } = await sealDuringExtension();
  await endAssignment(lecturer, post);
  expect((await deliverAnswer(student, post, seal)).body.late).toBe(false);
});

test('classmates’ answers stay closed while a seal outlasts its extension', async () => {
  const { student, post } = await sealDuringExtension();
  server.clock.advanceBy(10 * MINUTE_MS);
  const { body } = await student.get(`/posts/${post.id}/answers`);
  expect(body.error.code).toBe('availableAfterDeadline');
});

test('an extension granted during the upload makes a late seal on time', async () => {
  const { lecturer, student, post } = await createClassWithAssignment(server, { allowLate: true });
  server.clock.freezeAt(new Date(post.assignment.dueAt));
  const seal = await sealAnswer(student, post);
  await grantExtension(lecturer, post, student);
  expect((await deliverAnswer(student, post, seal)).body.late).toBe(false);
});

test('a sealed answer is marked if its student read the others before the extension', async () => {
  const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
  await handInAnswer(classmate, post);
  await endAssignment(lecturer, post);
  await listAnswers(student, post);
  await grantExtension(lecturer, post, student, { confirmReopening: true });

  const { body } = await deliverAnswer(student, post, await sealAnswer(student, post));

  expect((await lecturer.get(`/answers/${body.id}`)).body.writtenAfterSeeingOthers).toBe(true);
});
