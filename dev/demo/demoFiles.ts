import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createAttachment } from '../../server/src/actions/files/createAttachment';
import {
  createUploadDirectory,
  deleteUploadDirectory,
} from '../../server/src/services/stagedUploads';
import { buildPdf } from '../samplePdf';
import type { DemoUser } from './demoUsers';

const GRAPH_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="0 0 120 75">
    <rect width="120" height="75" fill="#f4f1ea"/>
    <path d="M18 38 45 60 78 58 102 36M45 16 45 60 78 17" fill="none" stroke="#7d8b97"/>
    <path d="M18 38 45 16 78 17 102 36" fill="none" stroke="#c62828" stroke-width="1.6"/>
    <path d="M18 38h0M45 16h0M45 60h0M78 17h0M78 58h0M102 36h0" stroke="#0b6fb0"
          stroke-width="10" stroke-linecap="round"/>
  </svg>`;

export async function uploadFile(
  user: DemoUser,
  fileName: string,
  mimeType: string,
  content: Buffer,
): Promise<string> {
  const context = user.getContext(0);
  const directory = await createUploadDirectory(context.fileStore.stagingDirectory, context.now);
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  const upload = { filePath, fileName, mimeType, sizeBytes: content.length };
  const { id } = await createAttachment(context, upload);
  await deleteUploadDirectory(directory);
  return id;
}

export function uploadPdf(user: DemoUser, fileName: string, title: string): Promise<string> {
  return uploadFile(user, fileName, 'application/pdf', buildPdf(title));
}

export async function uploadGraphImage(user: DemoUser): Promise<string> {
  const content = await sharp(Buffer.from(GRAPH_SVG)).jpeg().toBuffer();
  return uploadFile(user, 'shortest-path.jpg', 'image/jpeg', content);
}
