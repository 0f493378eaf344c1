import type { ErrorCode, ErrorDetail } from '@quadside/rules/errors/types';
import { MAX_ROSTER_ROW_COUNT } from '@quadside/rules/sheets/limits';
import type { SheetColumn } from '@quadside/rules/sheets/types';
import { InvalidInputError } from '../errors';

/** The allowance for non-empty rows that are not people: titles, the header and notes. */
export const MAX_PREAMBLE_ROW_COUNT = 50;
const MAX_CELL_LENGTH = 500;
const PLAIN_CELL_PATTERN = /^[!-~]{0,64}$/;

// Controls, soft hyphens, zero-width spaces and direction marks. Joiners belong to some names.
const INVISIBLE_PATTERN = /(?![\t\n\r]|\u200C|\u200D)[\p{Cc}\p{Cf}\p{Surrogate}]/gu;

export interface SheetRow {
  /** One-based, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

/** The non-empty rows of a file, without those above its header. */
export interface Sheet<Row extends SheetRow = SheetRow> {
  /** Empty when there is no header row. */
  headers: string[];
  rows: Row[];
  /** Set for a text file in a legacy encoding. */
  guessedEncoding?: string;
}

/** A 400 response about the sheet as a whole. */
export class SheetError extends InvalidInputError {
  constructor(code: ErrorCode, values?: ErrorDetail['values']) {
    super({ file: { code, values } });
  }
}

export function assertRowCount(rowCount: number, allowance = MAX_PREAMBLE_ROW_COUNT): void {
  if (rowCount > MAX_ROSTER_ROW_COUNT + allowance) {
    throw new SheetError('sheetTooManyRows', { max: MAX_ROSTER_ROW_COUNT });
  }
}

export function normalizeCell(cell: string): string {
  // Most cells of a large gradebook are numbers, which need none of the work below.
  if (PLAIN_CELL_PATTERN.test(cell)) return cell;
  const visibleText = cell.trim().slice(0, MAX_CELL_LENGTH).replace(INVISIBLE_PATTERN, '');
  return visibleText.replace(/\s+/g, ' ').trim().normalize();
}

export function getCell({ cells }: SheetRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (cells[columnIndex] ?? '');
}

export function listColumns({ headers, rows }: Sheet): SheetColumn[] {
  const columnCount = Math.max(headers.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers[index] ?? '',
    sample: rows.find((row) => getCell(row, index))?.cells[index] ?? '',
  })).filter(({ header, sample }) => header || sample);
}
