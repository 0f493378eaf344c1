import { writeFile } from 'node:fs/promises';
import type { ColumnPair, FillInResult } from '@quadside/rules/sheets/fillIn';
import type { UserContext } from '../../context';
import { throwServiceUnavailable } from '../../errors';
import { presentAttachment } from '../../presenters/files';
import { getFillInInput, type FillInSource } from '../../queries/gradebook/fillInPreview';
import { createAttachment } from '../files/createAttachment';

/** Stores the filled copy of the upload as an unclaimed attachment, which only the viewer can read. */
export async function fillInGradebook(
  context: UserContext,
  source: FillInSource,
  pairs: ColumnPair[],
): Promise<FillInResult> {
  const input = { ...(await getFillInInput(context, source)), pairs };
  const { content, ...report } = await context.sheetProcessor.runTask('fillInScores', input);
  // Without the upload's clientId, with which a retry would return the earlier scores.
  const { filePath, fileName, mimeType } = source.upload;
  await writeFile(filePath, content).catch(throwServiceUnavailable);
  const filledUpload = { filePath, fileName, mimeType, sizeBytes: content.length };
  return { ...report, file: presentAttachment(await createAttachment(context, filledUpload)) };
}
