import type { GradebookAssignment } from '@quadside/rules/gradebook/types';
import type { ColumnPair, ScoreColumn } from '@quadside/rules/sheets/fillIn';
import { encodeText, type DecodedText } from '../services/textEncoding';
import { findColumn, recognizeColumns } from './columns';
import { chooseDelimiter, parseDelimitedText, type DelimitedRow } from './delimitedText';
import { isPersonHeader, normalizeLabel, splitAtHeader } from './headers';
import { isPointsRow, listPeople, type SheetPerson } from './people';
import { decodeSheet, getSheetFormat } from './readSheet';
import { getCell, listColumns, SheetError } from './sheet';

/** Columns that Canvas, Moodle and Blackboard compute or use to describe a student. */
const READ_ONLY_HEADER_PATTERN =
  /^(section|integration id|root account|institution|department|groups?|last access|availability)$|^(last downloaded|course total)|(current|final) (score|points)$/i;
/** Moodle's "Assignment: ". */
const HEADER_PREFIX_PATTERN = /^[^:]*: /;
/** Canvas's "(5012)", Moodle's "(Real)" and Blackboard's "[Total Pts: 100 Score] |660001". */
const HEADER_SUFFIX_PATTERN = /\((\d+|real|punkte|brut)\)$|(\[[^[\]]*\] ?)?\|\d+$/i;
const BLACKBOARD_POINTS_PATTERN = /\[Total Pts: ([\d.,]+)/i;

/** A gradebook that was exported from a campus system. */
export interface CampusGradebook {
  source: DecodedText;
  delimiter: string;
  columnCount: number;
  people: SheetPerson<DelimitedRow>[];
  scoreColumns: ScoreColumn[];
}

/** Accepts a decimal point or comma. Returns null for anything but a number. */
export function parseScore(cell: string): number | null {
  return /^\d+([.,]\d+)?$/.test(cell) ? Number(cell.replace(',', '.')) : null;
}

export function readCampusGradebook(content: Buffer): CampusGradebook {
  if (getSheetFormat(content) === 'workbook') throw new SheetError('campusGradebookIsWorkbook');
  const source = decodeSheet(content);
  if (!encodeText(source).equals(content)) throw new SheetError('campusGradebookEncoding');
  const { delimiter, hasHeader } = chooseDelimiter(source.text);
  const sheet = splitAtHeader(parseDelimitedText(source.text, delimiter));
  // A bare "ID" may be the campus system's own number, and equal to someone else's student ID.
  const columns = { ...recognizeColumns(sheet), studentId: findColumn(sheet, 'studentId') };
  if (!hasHeader || (columns.email ?? columns.studentId) === null) {
    throw new SheetError('campusGradebookUnrecognized');
  }
  const people = listPeople(sheet.rows, columns);
  if (people.length === 0) throw new SheetError('sheetEmpty');

  const personRows = new Set(people.map(({ row }) => row));
  const pointsRow = sheet.rows.find((row) => !personRows.has(row) && isPointsRow(row));
  const scoreColumns = listColumns({ headers: sheet.headers, rows: [...personRows] })
    .filter(({ index, header }) => header && index !== columns.email)
    .filter(({ header }) => !isPersonHeader(header) && !READ_ONLY_HEADER_PATTERN.test(header))
    .map((column) => {
      const points = pointsRow
        ? getCell(pointsRow, column.index)
        : BLACKBOARD_POINTS_PATTERN.exec(column.header)?.[1];
      return { ...column, maxScore: parseScore(points ?? '') };
    });
  return { source, delimiter, columnCount: sheet.headers.length, people, scoreColumns };
}

function isColumnOf(title: string, header: string): boolean {
  const label = header.replace(HEADER_SUFFIX_PATTERN, '');
  return [label, label.replace(HEADER_PREFIX_PATTERN, '')]
    .map(normalizeLabel)
    .includes(normalizeLabel(title));
}

/** Pairs each assignment with the column of the same title, unless either has several matches. */
export function suggestPairs(
  assignments: GradebookAssignment[],
  columns: ScoreColumn[],
): ColumnPair[] {
  const pairs = assignments.flatMap(({ postId, title }) => {
    const matches = columns.filter(({ header }) => isColumnOf(title, header));
    return matches.length === 1 ? matches.map(({ index }) => ({ postId, columnIndex: index })) : [];
  });
  return pairs.filter(
    (pair) => !pairs.some((other) => other !== pair && other.columnIndex === pair.columnIndex),
  );
}
