import type { FillInPreview } from '@quadside/rules/sheets/fillIn';
import type { UserContext } from '../../context';
import { listScores } from '../../presenters/gradebook';
import type { StagedUpload } from '../../services/stagedUploads';
import type { FillInInput } from '../../sheets/fillIn';
import { getClassScores } from './gradebook';

export interface FillInSource {
  forumId: string;
  upload: StagedUpload;
  domain?: string;
}

export async function getFillInInput(
  context: UserContext,
  { forumId, upload, domain }: FillInSource,
): Promise<FillInInput> {
  const { assignments, rows } = await getClassScores(context, forumId);
  const students = rows.map(({ student: { id, name }, email, studentId, cells }) => ({
    id,
    name,
    email,
    studentId,
    scores: listScores(assignments, cells),
  }));
  return { filePath: upload.filePath, domain, assignments, students };
}

export async function getFillInPreview(
  context: UserContext,
  source: FillInSource,
): Promise<FillInPreview> {
  return context.sheetProcessor.runTask('previewFillIn', await getFillInInput(context, source));
}
