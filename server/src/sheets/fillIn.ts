import { readFile } from 'node:fs/promises';
import type { ErrorCode } from '@quadside/rules/errors/types';
import type { GradebookAssignment } from '@quadside/rules/gradebook/types';
import type {
  ColumnPair,
  FillInPreview,
  FillInResult,
  ScoreColumn,
} from '@quadside/rules/sheets/fillIn';
import { InvalidInputError } from '../errors';
import { encodeText } from '../services/textEncoding';
import { parseScore, readCampusGradebook, suggestPairs } from './campusGradebook';
import { matchStudents, type ClassStudent, type StudentMatch } from './matchStudents';
import { hasBareLogins } from './people';
import { replaceCells, type CellChange } from './replaceCells';
import { getCell } from './sheet';

const EXCUSED_PATTERN = /^(ex|excused|exempt)$/i;

export interface FillInInput {
  /** The path of a campus gradebook export. */
  filePath: string;
  /** Completes bare logins. */
  domain?: string;
  assignments: GradebookAssignment[];
  students: ClassStudent[];
}

export async function previewFillIn({
  filePath,
  domain,
  assignments,
  students,
}: FillInInput): Promise<FillInPreview> {
  const gradebook = readCampusGradebook(await readFile(filePath));
  return {
    ...matchStudents(gradebook, students, domain).report,
    assignments,
    columns: gradebook.scoreColumns,
    suggestedPairs: suggestPairs(assignments, gradebook.scoreColumns),
    hasBareLogins: hasBareLogins(gradebook.people),
  };
}

function findPairError(
  pairs: ColumnPair[],
  postIds: string[],
  columns: ScoreColumn[],
): ErrorCode | null {
  const availableIndexes = new Set(columns.map(({ index }) => index));
  const pairedIndexes = pairs.map(({ columnIndex }) => columnIndex);
  if (pairs.some(({ postId }) => !postIds.includes(postId))) return 'pairedAssignmentUnavailable';
  if (pairedIndexes.some((index) => !availableIndexes.has(index))) return 'pairedColumnUnavailable';
  return new Set(pairedIndexes).size < pairs.length ? 'pairedColumnRepeated' : null;
}

function listScoredCells(
  matches: StudentMatch[],
  pairs: ColumnPair[],
  postIds: string[],
): (CellChange & { oldCell: string })[] {
  const indexPairs = pairs.map(({ postId, columnIndex }) => ({
    scoreIndex: postIds.indexOf(postId),
    columnIndex,
  }));
  return matches.flatMap(({ row, student }) =>
    indexPairs.flatMap(({ scoreIndex, columnIndex }) => {
      const value = student.scores[scoreIndex] ?? null;
      const oldCell = getCell(row, columnIndex);
      return value === null ? [] : [{ row, columnIndex, value, oldCell }];
    }),
  );
}

/** Returns the file with each score in its paired column. A cell without a score stays as it is. */
export async function fillInScores({
  filePath,
  domain,
  assignments,
  students,
  pairs,
}: FillInInput & { pairs: ColumnPair[] }): Promise<
  Omit<FillInResult, 'file'> & { content: Uint8Array }
> {
  const gradebook = readCampusGradebook(await readFile(filePath));
  const { source, delimiter, scoreColumns } = gradebook;
  const postIds = assignments.map(({ postId }) => postId);
  const code = findPairError(pairs, postIds, scoreColumns);
  if (code) throw new InvalidInputError({ pairs: { code } });

  const { matches, report } = matchStudents(gradebook, students, domain);
  const scoredCells = listScoredCells(matches, pairs, postIds);
  const writableCells = scoredCells.filter(({ oldCell }) => !EXCUSED_PATTERN.test(oldCell));
  const changes = writableCells.filter(({ oldCell, value }) => parseScore(oldCell) !== value);
  return {
    ...report,
    changedCellCount: changes.length,
    replacedCellCount: changes.filter(({ oldCell }) => parseScore(oldCell) !== null).length,
    excusedCellCount: scoredCells.length - writableCells.length,
    content: encodeText({ ...source, text: replaceCells(source.text, delimiter, changes) }),
  };
}
