import { once } from 'node:events';
import { get as startDownload } from 'node:http';
import { PassThrough } from 'node:stream';
import { MINUTE_MS } from '@quadside/rules/common/durations';
import { describe, expect, test, vi } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createSamplePhoto, SAMPLE_PDF, uploadFile } from '../../support/files';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const student = await createStudent(server);

async function uploadAndDownload(file: Parameters<typeof uploadFile>[1], headers = {}) {
  const { id } = await uploadFile(student, file);
  return student.get(`/attachments/${id}`, headers);
}

async function uploadAndCreateLink(file = {}) {
  const { id } = await uploadFile(student, file);
  return { id, ...(await requireSuccess(student.post(`/attachments/${id}/link`))) };
}

describe('a download', () => {
  test('has the uploaded name in any script', async () => {
    const { headers } = await uploadAndDownload({ fileName: 'Решение 作业 №2.pdf' });
    const [, encodedName] = headers.get('content-disposition')!.split("filename*=UTF-8''");
    expect(decodeURIComponent(encodedName!)).toBe('Решение 作业 №2.pdf');
  });

  test('closes the stored file if the client left before it was opened', async () => {
    const { url } = await uploadAndCreateLink();
    const content = new PassThrough();
    const request = startDownload(server.url + url).on('error', () => undefined);
    vi.spyOn(server.services.fileStore, 'readFile').mockImplementationOnce(async () => {
      // The socket closes only after the server has closed its side.
      await once(request.socket.end(), 'close');
      return content;
    });

    expect(await waitUntil('the file is closed', () => content.destroyed)).toBe(true);
  });

  test.each([
    ['application/pdf', async () => SAMPLE_PDF.content],
    ['image/jpeg', async () => (await createSamplePhoto()).content],
    ['audio/wav', async () => 'RIFF$\0\0\0WAVEfmt '.padEnd(44, '\0')],
    ['video/mp4', async () => '\0\0\0\x18ftypmp42'.padEnd(44, '\0')],
  ])('is inline when its content is %s', async (expectedType, createContent) => {
    const file = { fileName: 'file', mimeType: 'text/html', content: await createContent() };
    const { headers } = await uploadAndDownload(file);
    expect(headers.get('content-type')).toBe(expectedType);
    expect(headers.get('content-disposition')).toMatch(/^inline/);
  });

  test.each([
    ['page.html', 'text/html', '<h1>Coursework</h1>'],
    ['graph.svg', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['app.js', 'text/javascript', 'console.log(1);'],
    ['page.pdf', 'application/pdf', '<h1>Not a PDF</h1>'],
    ['page.gif', 'image/gif', 'GIF89a<h1>Not a picture</h1>'],
    ['health.csv', 'text/csv', 'BMI,age\n22,19\n'],
    ['utf16.txt', 'text/plain', Buffer.from('\uFEFFName\tScore\r\n', 'utf16le')],
  ])('is an opaque attachment for %s declared as %s', async (fileName, mimeType, content) => {
    const { headers } = await uploadAndDownload({ fileName, mimeType, content });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('a range request', () => {
  const file = { fileName: 'digits.txt', content: '0123456789' };

  test.each([
    ['bytes=2-4', '234', 'bytes 2-4/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
    ['bytes=8-99', '89', 'bytes 8-9/10'],
  ])('for %s returns %s', async (range, expectedContent, expectedRange) => {
    const { status, body, headers } = await uploadAndDownload(file, { range });
    expect([status, String(body)]).toEqual([206, expectedContent]);
    expect(headers.get('content-range')).toBe(expectedRange);
  });

  test.each([
    { range: 'bytes=0-1,5-6' },
    { range: 'malformed' },
    { range: 'bytes=2-4', 'if-range': '"other"' },
  ])('with %j returns the whole file', async (headers) => {
    const { status, body } = await uploadAndDownload(file, headers);
    expect([status, String(body)]).toEqual([200, file.content]);
  });

  test('past the end gets 416', async () => {
    const { status, headers } = await uploadAndDownload(file, { range: 'bytes=10-' });
    expect([status, headers.get('content-range')]).toEqual([416, 'bytes */10']);
  });
});

describe('a signed link', () => {
  test('opens the file with no token in its address or headers', async () => {
    const { url } = await uploadAndCreateLink({ fileName: '50% of #4?.pdf' });
    const { body, headers } = await server.signedOut.get(url);
    expect(url).not.toContain(student.token);
    expect(body).toEqual(SAMPLE_PDF.content);
    expect(headers.get('content-disposition')).toMatch(/^inline/);
  });

  test('has a variant that always downloads', async () => {
    const { headers } = await server.signedOut.get((await uploadAndCreateLink()).downloadUrl);
    expect(headers.get('content-disposition')).toMatch(/^attachment/);
  });

  test('expires after five minutes', async () => {
    server.clock.freezeAt(new Date());
    const { url } = await uploadAndCreateLink();
    server.clock.advanceBy(5 * MINUTE_MS - 1);
    expect((await server.signedOut.get(url)).status).toBe(200);
    server.clock.advanceBy(1);
    expect((await server.signedOut.get(url)).body.error.code).toBe('linkExpired');
  });

  test('does not open another file', async () => {
    const { id, url } = await uploadAndCreateLink();
    const otherFile = await uploadFile(student);
    expect((await server.signedOut.get(url.replace(id, otherFile.id))).status).toBe(403);
  });

  test.each(['expires=', 'signature='])('is refused when %s is altered', async (parameter) => {
    const { url } = await uploadAndCreateLink();
    expect((await server.signedOut.get(url.replace(parameter, `${parameter}9`))).status).toBe(403);
  });
});
