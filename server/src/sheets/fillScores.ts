import type { ColumnPair, FillInCounts } from '@quadside/rules/sheets/fillIn';
import { encodeText } from '../services/textEncoding';
import { parseScore, type CampusGradebook } from './campusGradebook';
import type { StudentMatch } from './matchStudents';
import { replaceCells } from './replaceCells';
import { getCell } from './sheet';

const EXCUSED_PATTERN = /^(ex|excused|exempt)$/i;

/** Writes each score into its paired column. A cell without a score stays as it is. */
export function fillScores(
  { source, delimiter }: CampusGradebook,
  matches: StudentMatch[],
  pairs: ColumnPair[],
): { content: Buffer; counts: FillInCounts } {
  const scoredCells = matches.flatMap(({ row, student }) => {
    const scoresByPostId = new Map(student.cells.map(({ postId, score }) => [postId, score]));
    return pairs.flatMap(({ postId, columnIndex }) => {
      const value = scoresByPostId.get(postId) ?? null;
      return value === null
        ? []
        : [{ row, columnIndex, value, oldCell: getCell(row, columnIndex) }];
    });
  });
  const writableCells = scoredCells.filter(({ oldCell }) => !EXCUSED_PATTERN.test(oldCell));
  const changes = writableCells.filter(({ oldCell, value }) => parseScore(oldCell) !== value);
  return {
    content: encodeText({ ...source, text: replaceCells(source.text, delimiter, changes) }),
    counts: {
      changedCellCount: changes.length,
      replacedCellCount: changes.filter(({ oldCell }) => parseScore(oldCell) !== null).length,
      excusedCellCount: scoredCells.length - writableCells.length,
    },
  };
}
