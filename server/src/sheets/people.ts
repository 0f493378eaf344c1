import type { RosterColumns } from '@quadside/rules/sheets/types';
import { assertRowCount, getCell, type SheetRow } from './sheet';

const LOGIN_PATTERN = /^[a-z\d][\w.+'-]*$/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;
const CANVAS_POINTS_LABEL_PATTERN =
  /^(points possibles?|mögliche punkte|puntos posibles|punti possibili|pontos possíveis)$/i;
const CANVAS_TEST_STUDENT_NAME = 'Test Student';

/** A row's identifying values, each empty when absent. */
export interface SheetPerson<Row extends SheetRow = SheetRow> {
  row: Row;
  /** Lower-cased, and not validated: an address, a bare login or a mistake. */
  address: string;
  name: string;
  studentId: string;
}

function normalizeAddress(cell: string): string {
  const address = /^[^<]*<([^<>]*)>$/.exec(cell)?.[1] ?? cell;
  return address
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/^(mailto:|['"])|['".,;]$/g, '')
    .trim();
}

/** Turns "Møller, Åse" into "Åse Møller". */
function normalizeFullName(cell: string): string {
  const [lastName, firstName, ...otherParts] = cell.split(',').map((part) => part.trim());
  if (!firstName || otherParts.length > 0 || NAME_SUFFIX_PATTERN.test(firstName)) return cell;
  return `${firstName} ${lastName}`.trim();
}

/** Removes the ="00123" and '00123 wrappers that keep leading zeros in a spreadsheet. */
function normalizeStudentId(cell: string): string {
  const studentId = cell.replace(/^="(.*)"$/, '$1').replace(/^'/, '');
  return /^([-–—?]*|#?n\/?a|null|none)$/i.test(studentId) ? '' : studentId;
}

export function isBareLogin(address: string): boolean {
  return LOGIN_PATTERN.test(address);
}

export function hasBareLogins(people: SheetPerson[]): boolean {
  return people.some(({ address }) => isBareLogin(address));
}

export function completeAddress(address: string, domain: string | undefined): string {
  return domain && isBareLogin(address) ? `${address}@${domain}` : address;
}

/** Canvas lists each assignment's maximum in a row of its own. */
export function isPointsRow({ cells }: SheetRow): boolean {
  return cells.some((cell) => CANVAS_POINTS_LABEL_PATTERN.test(cell));
}

function isPerson({ row, address, name, studentId }: SheetPerson): boolean {
  if (studentId || address.includes('@')) return true;
  return Boolean(address || name) && name !== CANVAS_TEST_STUDENT_NAME && !isPointsRow(row);
}

export function listPeople<Row extends SheetRow>(
  rows: Row[],
  columns: RosterColumns,
): SheetPerson<Row>[] {
  const people = rows
    .map((row) => ({
      row,
      address: normalizeAddress(getCell(row, columns.email)),
      name:
        normalizeFullName(getCell(row, columns.name)) ||
        `${getCell(row, columns.firstName)} ${getCell(row, columns.lastName)}`.trim(),
      studentId: normalizeStudentId(getCell(row, columns.studentId)),
    }))
    .filter(isPerson);
  assertRowCount(people.length, 0);
  return people;
}
