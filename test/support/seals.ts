import { createHash } from 'node:crypto';
import { requireSuccess } from './apiClient';
import { SAMPLE_PDF, uploadFile, type SampleFile } from './files';
import type { TestUser } from './users';

export const SEALED_TEXT = 'The proof is attached.';

export function describeFile({ fileName, content }: SampleFile) {
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { fileName, sizeBytes: content.length, sha256 };
}

/** By default seals SEALED_TEXT and the sample PDF. */
export function requestSeal(student: TestUser, post: { id: string }, fields = {}) {
  const input = { text: SEALED_TEXT, files: [describeFile(SAMPLE_PDF)], ...fields };
  return student.post(`/posts/${post.id}/answer/seal`, input);
}

export function sealAnswer(student: TestUser, post: { id: string }, fields = {}) {
  return requireSuccess(requestSeal(student, post, fields));
}

/** Uploads `files` and hands them in under `seal`. */
export async function deliverAnswer(
  student: TestUser,
  post: { id: string },
  seal: { id: string },
  { files = [SAMPLE_PDF], ...fields } = {},
) {
  const attachments = await Promise.all(files.map((file) => uploadFile(student, file)));
  return student.put(`/posts/${post.id}/answer`, {
    text: SEALED_TEXT,
    attachmentIds: attachments.map(({ id }) => id),
    sealId: seal.id,
    ...fields,
  });
}
