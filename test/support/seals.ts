import { createHash } from 'node:crypto';
import { requireSuccess } from './apiClient';
import { SAMPLE_PDF, type SampleFile } from './files';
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
