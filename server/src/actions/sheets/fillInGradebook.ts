import { readFile, writeFile } from 'node:fs/promises';
import type { ErrorCode } from '@quadside/rules/errors/types';
import type { GradebookAssignment } from '@quadside/rules/gradebook/types';
import type {
  ColumnPair,
  FillInPreview,
  FillInResult,
  ScoreColumn,
} from '@quadside/rules/sheets/fillIn';
import type { UserContext } from '../../context';
import { InvalidInputError } from '../../errors';
import { presentAttachment } from '../../presenters/files';
import { getClassScores } from '../../queries/gradebook/gradebook';
import type { StagedUpload } from '../../services/stagedUploads';
import { readCampusGradebook, suggestPairs } from '../../sheets/campusGradebook';
import { fillScores } from '../../sheets/fillScores';
import { matchStudents } from '../../sheets/matchStudents';
import { isBareLogin } from '../../sheets/people';
import { createAttachment } from '../files/createAttachment';

interface FillInSource {
  forumId: string;
  upload: StagedUpload;
  domain?: string;
}

export async function previewFillIn(
  context: UserContext,
  { forumId, upload, domain }: FillInSource,
): Promise<FillInPreview> {
  const gradebook = readCampusGradebook(await readFile(upload.filePath));
  const { assignments, rows } = await getClassScores(context, forumId);
  return {
    ...matchStudents(gradebook, rows, domain).report,
    assignments,
    columns: gradebook.scoreColumns,
    suggestedPairs: suggestPairs(assignments, gradebook.scoreColumns),
    hasBareLogins: gradebook.people.some(({ address }) => isBareLogin(address)),
  };
}

function findPairError(
  pairs: ColumnPair[],
  assignments: GradebookAssignment[],
  columns: ScoreColumn[],
): ErrorCode | null {
  const postIds = new Set(assignments.map(({ postId }) => postId));
  const availableIndexes = new Set(columns.map(({ index }) => index));
  const pairedIndexes = pairs.map(({ columnIndex }) => columnIndex);
  if (pairs.some(({ postId }) => !postIds.has(postId))) return 'pairedAssignmentUnavailable';
  if (pairedIndexes.some((index) => !availableIndexes.has(index))) return 'pairedColumnUnavailable';
  return new Set(pairedIndexes).size < pairs.length ? 'pairedColumnRepeated' : null;
}

/** Stores the filled copy of `upload` as an unclaimed attachment, which only the viewer can read. */
export async function fillInGradebook(
  context: UserContext,
  { forumId, upload, domain }: FillInSource,
  pairs: ColumnPair[],
): Promise<FillInResult> {
  const gradebook = readCampusGradebook(await readFile(upload.filePath));
  const { assignments, rows } = await getClassScores(context, forumId);
  const code = findPairError(pairs, assignments, gradebook.scoreColumns);
  if (code) throw new InvalidInputError({ pairs: { code } });

  const { matches, report } = matchStudents(gradebook, rows, domain);
  const { content, counts } = fillScores(gradebook, matches, pairs);
  const { filePath, fileName, mimeType } = upload;
  await writeFile(filePath, content);
  const attachment = await createAttachment(context, {
    filePath,
    fileName,
    mimeType,
    sizeBytes: content.length,
  });
  return { ...report, ...counts, file: presentAttachment(attachment) };
}
