import { request as createHttpRequest } from 'node:http';
import { readdir } from 'node:fs/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { createSamplePhoto, SAMPLE_PDF } from '../../support/files';
import type { TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import { buildHttpRequest, type RawRequest } from './transport';
import { malformedValueArbitrary, serializeJson, SPECIAL_TEXTS, UNDECLARED_KEYS } from './values';

const BOUNDARY = 'quadside-boundary';

const { content: photo } = await createSamplePhoto({ width: 16, height: 16 });
const FILE_CONTENTS = [
  SAMPLE_PDF.content,
  photo,
  await sharp(photo).png().toBuffer(),
  await sharp(photo).gif().toBuffer(),
  // The signatures of ZIP and of Microsoft's compound files, whose content is inspected further.
  ...['504b0304', 'd0cf11e0a1b11ae1'].map((signature) =>
    Buffer.concat([Buffer.from(signature, 'hex'), photo]),
  ),
];

interface Upload {
  fileName: string;
  mimeType: string;
  content: Buffer;
  fields?: [name: string, value: string][];
}

/** Unlike FormData, escapes nothing. */
export function encodeUpload({ fileName, mimeType, content, fields = [] }: Upload) {
  const buildPartHead = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const chunks = [
    ...fields.map(([name, value]) => `${buildPartHead(name)}\r\n\r\n${value}\r\n`),
    `${buildPartHead('file')}; filename="${fileName}"\r\nContent-Type: ${mimeType}\r\n\r\n`,
    content,
    `\r\n--${BOUNDARY}--`,
  ];
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    body: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))),
  };
}

/** Truncated files of several formats, with unusual names, types and text fields. */
export function createUploadArbitrary(fieldNames: string[]): fc.Arbitrary<Upload> {
  const textArbitrary = fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    malformedValueArbitrary.map((value) =>
      typeof value === 'string' ? value : String(serializeJson(value)),
    ),
  );
  const nameArbitrary = fc.oneof(
    fc.constantFrom('file', ...fieldNames),
    fc.constantFrom(...UNDECLARED_KEYS),
  );
  return fc.record({
    fileName: fc.oneof(fc.constant('notes.jpg'), textArbitrary),
    mimeType: fc.oneof(fc.constantFrom('image/jpeg', 'text/csv'), textArbitrary),
    content: fc
      .constantFrom(...FILE_CONTENTS)
      .chain((content) =>
        fc.nat(content.length).map((byteCount) => content.subarray(0, byteCount)),
      ),
    fields: fc.array(fc.tuple(nameArbitrary, textArbitrary), { maxLength: 2 }),
  });
}

export function listStagedUploads({ services }: TestServer) {
  return readdir(services.fileStore.stagingDirectory);
}

/** Sends the first `byteCount` bytes of the body, and disconnects once the server is receiving it. */
export async function abortUpload(server: TestServer, request: RawRequest, byteCount: number) {
  const { url, method, headers, body } = buildHttpRequest(server, request);
  const httpRequest = createHttpRequest(url, {
    method,
    headers: { ...headers, 'content-length': body.length },
  });
  // Destroying the request emits "socket hang up".
  httpRequest.on('error', () => undefined).write(body.subarray(0, byteCount));
  await waitUntil('the upload is staged', async () => (await listStagedUploads(server)).length > 0);
  httpRequest.destroy();
}
