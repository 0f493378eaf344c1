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

function matchesMostValues({ rows }: Sheet, columnIndex: number, pattern: RegExp): boolean {
  const values = rows.map((row) => getCell(row, columnIndex)).filter(Boolean);
  return values.filter((value) => pattern.test(value)).length > values.length / 2;
}

function listFilledColumns(sheet: Sheet): number[] {
  return listColumns(sheet)
    .filter(({ sample }) => sample)
    .map(({ index }) => index);
}

/** Scans row by row, which is several times faster on a wide sheet than column by column. */
function listColumnsWithAddress({ rows }: Sheet): number[] {
  const indexes = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell.includes('@')) indexes.add(index);
    });
  }
  return [...indexes].sort((first, second) => first - second);
}

function findEmailColumn(sheet: Sheet): number | null {
  const filledColumns = listFilledColumns(sheet);
  const addressColumns = listColumnsWithAddress(sheet);
  const isSingleList = sheet.headers.length === 0 && filledColumns.length === 1;
  const candidates = [
    ...findColumns(sheet.headers, 'email'),
    ...addressColumns.filter((index) => matchesMostValues(sheet, index, /@/)),
    ...findColumns(sheet.headers, 'login'),
    ...(isSingleList ? filledColumns : addressColumns),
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
  const [index = null, ...otherIndexes] = listFilledColumns(sheet).filter(
    (candidate) => candidate !== emailColumn && matchesMostValues(sheet, candidate, pattern),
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
