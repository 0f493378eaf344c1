import { randomBytes } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { requireSuccess } from '../../support/apiClient';
import { createSamplePhoto, SAMPLE_PDF, uploadFile } from '../../support/files';
import { createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent, type TestUser } from '../../support/users';
import { pressButton } from '../support/controls';
import { attachPhoto, captureDownload, chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

const REQUEST_CHANNEL = 'http.server.request.start';
const UNLIMITED_THROUGHPUT = -1;

let student: TestUser;
let forum: { id: string };

test.beforeEach(async ({ server }) => {
  student = await createStudent(server);
  forum = await createForum(student);
});

test.afterEach(() => unsubscribe(REQUEST_CHANNEL, cutOffLargeRequest));

/** Destroys the test server's connection once a request has sent 1.8 MB. */
function cutOffLargeRequest(message: unknown) {
  const { request } = message as { request: IncomingMessage };
  let receivedBytes = 0;
  // A data listener added any earlier would consume the body before the server reads it.
  request.once('resume', () =>
    request.on('data', (chunk) => {
      receivedBytes += chunk.length;
      if (receivedBytes >= 1_800_000) request.socket.destroy();
    }),
  );
}

/** Presses "Post" and returns the stored content of the new post's only file. */
async function publishFile(page: Page) {
  const pendingResponse = page.waitForResponse(
    (response) => response.url().endsWith('/posts') && response.status() === 201,
  );
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  const { attachments } = await (await pendingResponse).json();
  expect(attachments).toHaveLength(1);
  return requireSuccess(student.get(`/attachments/${attachments[0].id}`));
}

test('a picked photo is posted upright, compressed and without GPS tags', async ({ openApp }) => {
  const page = await openApp(student, `/forums/${forum.id}/compose`);
  await attachPhoto(page, await createSamplePhoto({ width: 4000, height: 3000, orientation: 6 }));

  const metadata = await sharp(await publishFile(page)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1920, height: 2560 });
  expect(metadata.exif).toBeUndefined();
});

test('a slow upload that is cut off offers Retry, then resumes with every byte', async ({
  openApp,
}) => {
  const content = Buffer.from(randomBytes(1_500_000).toString('hex'));
  const page = await openApp(student, `/forums/${forum.id}/compose`);
  const session = await page.context().newCDPSession(page);
  function setUploadThroughput(uploadThroughput: number) {
    const conditions = { offline: false, latency: 0, downloadThroughput: UNLIMITED_THROUGHPUT };
    return session.send('Network.emulateNetworkConditions', { ...conditions, uploadThroughput });
  }

  subscribe(REQUEST_CHANNEL, cutOffLargeRequest);
  await session.send('Network.enable');
  await setUploadThroughput(100_000);
  await chooseFile(page, 'Add file', { fileName: 'data.txt', mimeType: 'text/plain', content });
  await expect(page.getByText(/Uploading · [1-9]\d?% of 2.9 MB/)).toBeVisible();
  await setUploadThroughput(UNLIMITED_THROUGHPUT);
  await session.detach();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry uploading data.txt' })).toBeVisible();
  unsubscribe(REQUEST_CHANNEL, cutOffLargeRequest);
  // Otherwise the app stays offline until its next health check.
  await page.evaluate(() => dispatchEvent(new Event('online')));

  expect((await publishFile(page)).equals(content)).toBe(true);
});

test('a PDF opens through a link that needs no token', async ({ openApp }) => {
  const { id } = await uploadFile(student);
  const post = await createPost(student, forum, { attachmentIds: [id] });
  const page = await openApp(student, `/posts/${post.id}`);

  const pendingResponse = page
    .context()
    .waitForEvent('response', (response) => response.url().includes('/signed/'));
  await page.getByRole('button', { name: `Open ${SAMPLE_PDF.fileName}` }).click();

  const response = await pendingResponse;
  expect(response.headers()['content-type']).toBe('application/pdf');
  expect(response.url()).not.toContain(student.token);
});

test('a file has the same name in the list and in its download', async ({ openApp }) => {
  const fileName = 'Решение 作业 №2.pdf';
  const { id } = await uploadFile(student, { fileName });
  const post = await createPost(student, forum, { attachmentIds: [id] });
  const page = await openApp(student, `/posts/${post.id}`);

  await expect(page.getByText(fileName, { exact: true })).toBeVisible();
  const download = await captureDownload(page, () => pressButton(page, `Save ${fileName}`));

  expect(download.fileName).toBe(fileName);
  expect(download.content).toEqual(SAMPLE_PDF.content);
});

test('the viewer opens at the pressed picture and pages from there', async ({ openApp }) => {
  const photo = await createSamplePhoto();
  const attachmentIds = [];
  for (const fileName of ['page-1.jpg', 'page-2.jpg', 'page-3.jpg']) {
    attachmentIds.push((await uploadFile(student, { ...photo, fileName })).id);
  }
  const post = await createPost(student, forum, { attachmentIds });
  const page = await openApp(student, `/posts/${post.id}`);

  await page.getByRole('button', { name: 'View page-2.jpg' }).click();
  await expect(page.getByAltText('page-2.jpg')).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('button', { name: 'Next picture' }).click();
  await expect(page.getByAltText('page-3.jpg')).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByAltText('page-3.jpg')).toHaveJSProperty('width', 844);
  await expect(page.getByAltText('page-3.jpg')).toBeInViewport({ ratio: 0.99 });
});
