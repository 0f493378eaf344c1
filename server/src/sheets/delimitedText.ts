import { MAX_SHEET_COLUMN_COUNT } from '@quadside/rules/sheets/limits';
import Papa from 'papaparse';
import { findHeaderRow } from './headers';
import {
  assertRowCount,
  MAX_PREAMBLE_ROW_COUNT,
  normalizeCell,
  SheetError,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_COUNT = 100_000;
const DELIMITER_SAMPLE_LENGTH = 16 * 1024;

export interface DelimitedRow extends SheetRow {
  /** Where the row starts in the text. */
  offset: number;
  /** The cells without their quotes, but not yet normalised. */
  rawCells: string[];
}

/** Papa Parse accepts one kind of line ending per file. The padding keeps every offset valid. */
function unifyLineEndings(text: string): string {
  return text.replaceAll('\r\n', ' \n').replaceAll('\r', '\n');
}

/** Prefers the delimiter that reveals a known header, since title rows mislead Papa Parse's guess. */
export function chooseDelimiter(text: string): { delimiter: string; hasHeader: boolean } {
  const sample = unifyLineEndings(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const parseSample = (delimiter?: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(sample, {
      delimiter,
      delimitersToGuess: DELIMITERS,
      preview: MAX_PREAMBLE_ROW_COUNT,
      skipEmptyLines: true,
    });
  const candidates = [parseSample().meta.delimiter, ...DELIMITERS].map((delimiter) => {
    const rows = parseSample(delimiter).data.map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(normalizeCell),
    }));
    return { delimiter, matchCount: findHeaderRow(rows).matchCount };
  });
  const { delimiter, matchCount } = candidates.reduce((best, candidate) =>
    candidate.matchCount > best.matchCount ? candidate : best,
  );
  return { delimiter, hasHeader: matchCount > 0 };
}

/** Returns the non-empty rows of `text`. */
export function parseDelimitedText(text: string, delimiter: string): DelimitedRow[] {
  const rows: DelimitedRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  Papa.parse<string[]>(unifyLineEndings(text), {
    delimiter,
    newline: '\n',
    step({ data: rawCells, errors, meta }) {
      rowNumber += 1;
      if (errors.length > 0) throw new SheetError('sheetUnmatchedQuote', { rowNumber });
      if (rawCells.length > MAX_SHEET_COLUMN_COUNT || rowNumber > MAX_LINE_COUNT) {
        throw new SheetError('sheetTooLarge');
      }
      const cells = rawCells.map(normalizeCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, rawCells, offset });
      assertRowCount(rows.length);
      offset = meta.cursor;
    },
  });
  return rows;
}
