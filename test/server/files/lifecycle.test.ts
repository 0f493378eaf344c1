import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { DAY_MS } from '@quadside/rules/common/durations';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createUploadDirectory } from '../../../server/src/services/stagedUploads';
import { requireSuccess } from '../../support/apiClient';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import {
  buildUploadForm,
  createSamplePhoto,
  listStoredFiles,
  uploadFile,
} from '../../support/files';
import { createForum, leaveForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const author = await createStudent(server);
const forum = await createForum(author);
const photo = await createSamplePhoto({ width: 40, height: 30 });

afterEach(() => {
  vi.restoreAllMocks();
});

function postWithFiles(attachmentIds: string[]) {
  return author.post(`/forums/${forum.id}/posts`, { kind: 'info', body: 'Notes', attachmentIds });
}

/** Counts the stored content and thumbnail of `attachment` once the due jobs have run. */
async function countStoredFiles(attachment: { id: string }) {
  await server.waitForJobs();
  return (await listStoredFiles(server)).filter((name) => name.startsWith(attachment.id)).length;
}

describe('claiming', () => {
  test('keeps the given order and counts a repeated id once', async () => {
    const [first, second] = [await uploadFile(author), await uploadFile(author, photo)];
    const { body } = await postWithFiles([second.id, first.id, second.id]);
    expect(body.attachments).toEqual([second, first]);
  });

  test("names each file that is missing, claimed or another user's", async () => {
    const claimedFile = await uploadFile(author);
    await postWithFiles([claimedFile.id]);
    const foreignFile = await uploadFile(await createStudent(server));
    const unavailableIds = [randomUUID(), claimedFile.id, foreignFile.id];
    const { status, body } = await postWithFiles([
      (await uploadFile(author)).id,
      ...unavailableIds,
    ]);
    expect(status).toBe(400);
    expect(body.error).toMatchObject({
      fields: { attachmentIds: expect.any(String) },
      details: { attachmentIds: unavailableIds },
    });
  });

  test('creates no post and claims nothing when one file is unavailable', async () => {
    const file = await uploadFile(author);
    const postCount = await server.db.models.Post.count();
    await postWithFiles([file.id, randomUUID()]);
    expect(await server.db.models.Post.count()).toBe(postCount);
    expect((await postWithFiles([file.id])).body.attachments).toEqual([file]);
  });

  test('gives a file to exactly one of two concurrent posts', async () => {
    const forums = [forum, await createForum(author)];
    for (let round = 0; round < 10; round += 1) {
      const fields = { attachmentIds: [(await uploadFile(author)).id] };
      const results = await Promise.allSettled(
        forums.map((target) => createPost(author, target, fields)),
      );
      expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    }
  });
});

describe('stored content', () => {
  test('is deleted when an edit drops its file', async () => {
    const [keptFile, droppedPhoto] = [await uploadFile(author), await uploadFile(author, photo)];
    const post = await requireSuccess(postWithFiles([droppedPhoto.id, keptFile.id]));
    expect(await countStoredFiles(droppedPhoto)).toBe(2);
    await requireSuccess(author.patch(`/posts/${post.id}`, { attachmentIds: [keptFile.id] }));
    expect(await countStoredFiles(droppedPhoto)).toBe(0);
    expect(await countStoredFiles(keptFile)).toBe(1);
  });

  test('of posts and answers is deleted with their forum', async () => {
    const { lecturer, student, classmate, ...created } = await createClassWithAssignment(server);
    const [postFile, answerFile] = [await uploadFile(lecturer), await uploadFile(student, photo)];
    await createPost(lecturer, created.forum, { attachmentIds: [postFile.id] });
    await handInAnswer(student, created.post, { attachmentIds: [answerFile.id] });
    await handInAnswer(student, created.post, { text: 'Again', attachmentIds: [answerFile.id] });
    for (const member of [student, classmate, lecturer]) await leaveForum(member, created.forum);
    expect(await countStoredFiles(postFile)).toBe(0);
    expect(await countStoredFiles(answerFile)).toBe(0);
  });

  test('is deleted later if its row was never inserted, and kept otherwise', async () => {
    await uploadFile(author);
    const initialFiles = await listStoredFiles(server);
    vi.spyOn(server.services.logger, 'error').mockReturnValue();
    vi.spyOn(server.db.models.Attachment, 'bulkCreate').mockRejectedValueOnce(new Error('Failed'));
    await author.post('/attachments', buildUploadForm(photo));
    expect(await listStoredFiles(server)).toHaveLength(initialFiles.length + 2);
    await server.runDelayedJobs();
    expect(await listStoredFiles(server)).toEqual(initialFiles);
  });
});

describe('the sweep', () => {
  async function runSweepAfter(durationMs: number) {
    server.clock.advanceBy(durationMs);
    await server.runJob('deleteAbandonedUploads');
  }

  test('deletes an unclaimed file after 24 hours', async () => {
    server.clock.freezeAt(new Date());
    const file = await uploadFile(author);
    await runSweepAfter(DAY_MS - 1);
    expect(await countStoredFiles(file)).toBe(1);
    await runSweepAfter(1);
    expect(await countStoredFiles(file)).toBe(0);
  });

  test('keeps a claimed file', async () => {
    const file = await uploadFile(author);
    await postWithFiles([file.id]);
    await runSweepAfter(2 * DAY_MS);
    expect(await countStoredFiles(file)).toBe(1);
  });

  test('deletes the partial upload of a killed process after 24 hours', async () => {
    const { stagingDirectory } = server.services.fileStore;
    const directory = await createUploadDirectory(stagingDirectory, new Date());
    await runSweepAfter(DAY_MS / 2);
    expect(existsSync(directory)).toBe(true);
    await runSweepAfter(DAY_MS / 2);
    expect(existsSync(directory)).toBe(false);
  });
});
