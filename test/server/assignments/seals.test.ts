import { randomUUID } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import { afterEach, describe, expect, test } from 'vitest';
import {
  createClassWithAssignment,
  endAssignment,
  getAssignment,
  getOwnAnswer,
  handInAnswer,
} from '../../support/assignments';
import { SAMPLE_PDF, uploadFile } from '../../support/files';
import {
  deliverAnswer,
  describeFile,
  requestSeal,
  sealAnswer,
  SEALED_TEXT,
} from '../../support/seals';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
afterEach(() => server.clock.reset());

const NOTES = { fileName: 'notes.txt', mimeType: 'text/plain', content: Buffer.from('n log n') };

/** Freezes the clock one minute before the deadline. */
async function createScene(assignmentFields = {}) {
  const scene = await createClassWithAssignment(server, assignmentFields);
  server.clock.freezeAt(addDuration(new Date(scene.post.assignment.dueAt), -MINUTE_MS));
  return scene;
}

function expectRefusal(response, status, code) {
  expect([response.status, response.body.error?.code]).toEqual([status, code]);
}

test('files that arrive 30 minutes after the seal count at its time', async () => {
  const { student, post } = await createScene();
  const seal = await sealAnswer(student, post);
  server.clock.advanceBy(30 * MINUTE_MS);
  const { body } = await deliverAnswer(student, post, seal);
  expect(body).toMatchObject({ submittedAt: seal.sealedAt, late: false });
});

test('a seal outlasts "End now"', async () => {
  const { lecturer, student, post } = await createScene();
  const seal = await sealAnswer(student, post);
  await endAssignment(lecturer, post);
  expect((await deliverAnswer(student, post, seal)).body.late).toBe(false);
});

test('a seal does not outlast the removal of the assignment', async () => {
  const { lecturer, student, post } = await createScene();
  const seal = await sealAnswer(student, post);
  await lecturer.delete(`/posts/${post.id}`);
  expectRefusal(await deliverAnswer(student, post, seal), 409, 'assignmentRemoved');
});

test('a seal sent in the late period gives a late answer', async () => {
  const { student, post } = await createScene({ allowLate: true });
  server.clock.advanceBy(MINUTE_MS);
  const seal = await sealAnswer(student, post);
  expect((await deliverAnswer(student, post, seal)).body.late).toBe(true);
});

test('the earlier answer stands until the sealed one is delivered', async () => {
  const { student, post } = await createScene();
  const earlierAnswer = await handInAnswer(student, post);
  const seal = await sealAnswer(student, post);
  server.clock.advanceBy(5 * MINUTE_MS);
  expect(await getOwnAnswer(student, post)).toEqual(earlierAnswer);
  expect((await deliverAnswer(student, post, seal)).body.versionNumber).toBe(2);
});

describe('content', () => {
  test.each([
    ['other text', { files: [NOTES], text: 'A better proof' }],
    ['other bytes of the same size', { files: [{ ...NOTES, content: Buffer.from('n log m') }] }],
    ['an extra file', { files: [NOTES, SAMPLE_PDF] }],
    ['a second copy of the file', { files: [NOTES, NOTES] }],
    ['a missing file', { files: [] }],
  ])('with %s is refused, and the seal stays usable', async (_name, content) => {
    const { student, post } = await createScene();
    const seal = await sealAnswer(student, post, { files: [describeFile(NOTES)] });
    server.clock.advanceBy(5 * MINUTE_MS);
    expectRefusal(await deliverAnswer(student, post, seal, content), 409, 'sealMismatch');
    expect((await deliverAnswer(student, post, seal, { files: [NOTES] })).status).toBe(200);
  });

  test('matches whatever the order of files, case of checksums and space around text', async () => {
    const { student, post } = await createScene();
    const files = [NOTES, SAMPLE_PDF]
      .map(describeFile)
      .map((file) => ({ ...file, sha256: file.sha256.toUpperCase() }));
    const seal = await sealAnswer(student, post, { text: ` ${SEALED_TEXT}\n`, files });
    const response = await deliverAnswer(student, post, seal, { files: [SAMPLE_PDF, NOTES] });
    expect(response.status).toBe(200);
  });

  test('a malformed checksum is refused by name', async () => {
    const { student, post } = await createScene();
    const files = [{ ...describeFile(NOTES), sha256: 'abc' }];
    const { body } = await requestSeal(student, post, { files });
    expect(Object.keys(body.error.fields)).toEqual(['files[0].sha256']);
  });
});

describe('an expired seal', () => {
  test('is refused like any hand-in after the end', async () => {
    const { student, post } = await createScene();
    const seal = await sealAnswer(student, post);
    server.clock.advanceBy(30 * MINUTE_MS + 1);
    expectRefusal(await deliverAnswer(student, post, seal), 409, 'assignmentEnded');
  });

  test('gives a late answer at the time of delivery if late answers are allowed', async () => {
    const { student, post } = await createScene({ allowLate: true });
    const seal = await sealAnswer(student, post);
    server.clock.advanceBy(31 * MINUTE_MS);
    const submittedAt = server.clock.getCurrentTime().toISOString();
    const { body } = await deliverAnswer(student, post, seal);
    expect(body).toMatchObject({ submittedAt, late: true });
  });
});

describe('only the latest seal counts', () => {
  test.each([
    ['seal', sealAnswer],
    ['hand-in', handInAnswer],
  ])('a later %s supersedes it', async (_name, submitAgain) => {
    const { student, post } = await createScene();
    const seal = await sealAnswer(student, post);
    await submitAgain(student, post, { text: 'A better proof' });
    expectRefusal(await deliverAnswer(student, post, seal), 409, 'sealSuperseded');
  });

  test('a classmate cannot use it', async () => {
    const { student, classmate, post } = await createScene();
    const seal = await sealAnswer(student, post);
    expect((await deliverAnswer(classmate, post, seal)).status).toBe(409);
  });

  test('concurrent deliveries store one version', async () => {
    const { student, post } = await createScene();
    const seal = await sealAnswer(student, post);
    await Promise.all([1, 2, 3].map(() => deliverAnswer(student, post, seal)));
    expect((await getOwnAnswer(student, post)).versionNumber).toBe(1);
  });

  test('a delayed seal does not replace what was handed in meanwhile', async () => {
    const { student, post } = await createScene();
    await handInAnswer(student, post);
    server.clock.advanceBy(10_000);
    expectRefusal(await requestSeal(student, post, { delayMs: 20_000 }), 409, 'sealSuperseded');
    expect((await requestSeal(student, post, { delayMs: 5_000 })).status).toBe(201);
  });

  test('a repeated client id returns the first seal', async () => {
    const { student, post } = await createScene();
    const clientId = randomUUID();
    const seal = await sealAnswer(student, post, { clientId });
    server.clock.advanceBy(10_000);
    expect(await sealAnswer(student, post, { clientId })).toEqual(seal);
  });

  test('sealing the same content after the end keeps the secured time', async () => {
    const { student, post } = await createScene({ allowLate: true });
    const seal = await sealAnswer(student, post);
    server.clock.advanceBy(5 * MINUTE_MS);
    expect(await sealAnswer(student, post)).toEqual(seal);
  });
});

describe('classmates’ answers', () => {
  async function createEndedScene() {
    const { student, classmate, post } = await createScene();
    const file = await uploadFile(classmate);
    const answer = await handInAnswer(classmate, post, { attachmentIds: [file.id] });
    const seal = await sealAnswer(student, post);
    server.clock.advanceBy(5 * MINUTE_MS);
    const paths = [`/posts/${post.id}/answers`, `/answers/${answer.id}`, `/attachments/${file.id}`];
    const getStatuses = () =>
      Promise.all(paths.map(async (path) => (await student.get(path)).status));
    return { student, post, seal, getStatuses };
  }

  test('stay closed while the seal is active', async () => {
    const { student, post, seal, getStatuses } = await createEndedScene();
    expect(await getStatuses()).toEqual([403, 403, 404]);
    expect(await getAssignment(student, post)).toMatchObject({
      answersRefusal: 'availableAfterDeadline',
      sealExpiresAt: seal.expiresAt,
    });
  });

  test('open once the answer is delivered', async () => {
    const { student, post, seal, getStatuses } = await createEndedScene();
    await deliverAnswer(student, post, seal);
    expect(await getStatuses()).toEqual([200, 200, 200]);
  });

  test('open once the seal has expired', async () => {
    const { getStatuses } = await createEndedScene();
    server.clock.advanceBy(30 * MINUTE_MS);
    expect(await getStatuses()).toEqual([200, 200, 200]);
  });
});
