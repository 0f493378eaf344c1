import { HEADER_NAMES, type HeaderKind } from './headerNames';
import { MAX_PREAMBLE_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

/** Reduces `label` to its lower-case letters, digits and number signs, without accents. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

function normalizeHeader(header: string): string {
  return normalizeLabel(header.replace(/\([^()]*\)$/, ''));
}

function listHeaderNames(kind: HeaderKind): string[] {
  return HEADER_NAMES[kind].split(',').map(normalizeLabel);
}

const KNOWN_HEADERS = new Set((Object.keys(HEADER_NAMES) as HeaderKind[]).flatMap(listHeaderNames));

export function isPersonHeader(header: string): boolean {
  return KNOWN_HEADERS.has(normalizeHeader(header));
}

function hasAddress({ cells }: SheetRow): boolean {
  return cells.some((cell) => /\S@\S/.test(cell));
}

/** Returns the indexes of the columns whose header is of `kind`, the preferred one first. */
export function findColumns(headers: string[], kind: HeaderKind): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return listHeaderNames(kind)
    .map((name) => normalizedHeaders.indexOf(name))
    .filter((index) => index >= 0);
}

/** Finds the row with the most known headers above the people. `index` is -1 if there is none. */
export function findHeaderRow(rows: SheetRow[]): { index: number; matchCount: number } {
  let bestMatch = { index: -1, matchCount: 0 };
  let hasSeenAddress = false;
  for (const [index, row] of rows.slice(0, MAX_PREAMBLE_ROW_COUNT).entries()) {
    // A fuller header further down starts a second list, and must not discard the first.
    if (bestMatch.matchCount > 1 && hasAddress(row)) break;
    const knownHeaders = row.cells
      .filter((cell) => !cell.includes('@'))
      .map(normalizeHeader)
      .filter((header) => KNOWN_HEADERS.has(header));
    const matchCount = new Set(knownHeaders).size;
    hasSeenAddress ||= hasAddress(row);
    // Among the people, a single match is a value, such as the role "Student".
    if (matchCount === 1 && hasSeenAddress) continue;
    if (matchCount > bestMatch.matchCount) bestMatch = { index, matchCount };
  }
  return bestMatch;
}

/** Separates the header from the rows below it, and drops repetitions of the header. */
export function splitAtHeader<Row extends SheetRow>(rows: Row[]): Sheet<Row> {
  const { index } = findHeaderRow(rows);
  const headers = rows[index]?.cells ?? [];
  const differsFromHeader = ({ cells }: Row): boolean =>
    cells.some((cell, columnIndex) => cell !== headers[columnIndex]);
  return { headers, rows: rows.slice(index + 1).filter(differsFromHeader) };
}
