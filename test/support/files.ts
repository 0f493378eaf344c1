import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { buildPdf } from '../../dev/samplePdf';
import type { FileStore } from '../../server/src/services/fileStore';
import {
  createUploadDirectory,
  deleteUploadDirectory,
} from '../../server/src/services/stagedUploads';
import { requireSuccess, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

export interface SampleFile {
  fileName: string;
  mimeType: string;
  content: Buffer;
}

export const SAMPLE_PDF: SampleFile = {
  fileName: 'problem-set-4.pdf',
  mimeType: 'application/pdf',
  content: buildPdf('Problem set 4'),
};

/** Builds a JPEG as a phone camera saves it, with GPS tags. */
export async function createSamplePhoto({ width = 800, height = 600, orientation = 1 } = {}) {
  const content = await sharp({
    create: { width: width / 2, height, channels: 3, background: '#2060e0' },
  })
    .extend({ right: width / 2, background: '#e0a020' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { fileName: 'whiteboard.jpg', mimeType: 'image/jpeg', content };
}

type FileOverrides = Partial<Omit<SampleFile, 'content'> & { content: Buffer | string }>;

export function buildUploadForm(file: FileOverrides = {}, fields: Record<string, string> = {}) {
  const { fileName, mimeType, content } = { ...SAMPLE_PDF, ...file };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(content)], { type: mimeType }), fileName);
  return form;
}

/** Uploads `file`, by default the sample PDF, and returns the unclaimed attachment. */
export function uploadFile(user: ApiClient, file: FileOverrides = {}) {
  return requireSuccess(user.post('/attachments', buildUploadForm(file)));
}

/** Stores `content` under `key` directly, without an attachment row. */
export async function writeStoredFile(
  fileStore: FileStore,
  key: string,
  content = Buffer.from('notes'),
) {
  const directory = await createUploadDirectory(fileStore.stagingDirectory, new Date());
  const stagedPath = path.join(directory, 'content');
  await writeFile(stagedPath, content);
  await fileStore.writeFile(key, stagedPath).finally(() => deleteUploadDirectory(directory));
}

/** Returns the key of every stored file, and the name of every partial upload. */
export async function listStoredFiles(server: TestServer) {
  const { fileStore } = server.services;
  await mkdir(fileStore.stagingDirectory, { recursive: true });
  const entries = await readdir(fileStore.stagingDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  const names = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  for await (const { key } of fileStore.listFiles()) names.push(key);
  return names.sort();
}
