import type { RosterColumns } from '@quadside/rules/sheets/types';
import type { HeaderKind } from './headerNames';
import { findColumns } from './headers';
import { getCell, listColumns, type Sheet } from './sheet';

type NameColumns = Pick<RosterColumns, 'name' | 'firstName' | 'lastName'>;

const NAME_PATTERN = /^\p{L}[\p{L}\p{M} .,'’-]*$/u;
const STUDENT_ID_PATTERN = /^\p{L}{0,3}\d{4,}\p{L}?$/u;

export function findColumn({ headers }: Sheet, ...kinds: HeaderKind[]): number | null {
  return kinds.flatMap((kind) => findColumns(headers, kind))[0] ?? null;
}

/** Returns the indexes of the columns in which most values match `pattern`. */
function findColumnsByContent(sheet: Sheet, pattern: RegExp): number[] {
  return listColumns(sheet)
    .map(({ index }) => index)
    .filter((index) => {
      const values = sheet.rows.map((row) => getCell(row, index)).filter(Boolean);
      return values.filter((value) => pattern.test(value)).length > values.length / 2;
    });
}

function findEmailColumn(sheet: Sheet): number | null {
  const filledColumns = findColumnsByContent(sheet, /./);
  const isSingleList = sheet.headers.length === 0 && filledColumns.length === 1;
  const candidates = [
    ...findColumns(sheet.headers, 'email'),
    ...findColumnsByContent(sheet, /@/),
    ...findColumns(sheet.headers, 'login'),
    ...filledColumns.filter(
      (index) => isSingleList || sheet.rows.some((row) => getCell(row, index).includes('@')),
    ),
  ];
  return candidates.find((index) => filledColumns.includes(index)) ?? null;
}

function findNameColumns(sheet: Sheet): NameColumns {
  const firstName = findColumn(sheet, 'firstName', 'ambiguousName');
  const lastName = findColumn(sheet, 'lastName', 'ambiguousName');
  if (firstName !== null && lastName !== null && firstName !== lastName) {
    return { name: null, firstName, lastName };
  }
  const name = findColumn(sheet, 'ambiguousName', 'fullName', 'lastName', 'firstName');
  return { name, firstName: null, lastName: null };
}

/** Without headers, a field is assigned only when exactly one column looks like it. */
function findOnlyColumn(sheet: Sheet, pattern: RegExp, emailColumn: number | null): number | null {
  const [index = null, ...otherIndexes] = findColumnsByContent(sheet, pattern).filter(
    (candidate) => candidate !== emailColumn,
  );
  return otherIndexes.length === 0 ? index : null;
}

export function recognizeColumns(sheet: Sheet): RosterColumns {
  const email = findEmailColumn(sheet);
  if (sheet.headers.length > 0) {
    const studentId = findColumn(sheet, 'studentId', 'ambiguousId');
    return { email, ...findNameColumns(sheet), studentId };
  }
  return {
    email,
    name: findOnlyColumn(sheet, NAME_PATTERN, email),
    firstName: null,
    lastName: null,
    studentId: findOnlyColumn(sheet, STUDENT_ID_PATTERN, email),
  };
}
