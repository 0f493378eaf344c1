import { isUtf8 } from 'node:buffer';
import { MAX_SHEET_COLUMN_COUNT } from '@quadside/rules/sheets/limits';
import chardet from 'chardet';
import iconv from 'iconv-lite';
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
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_LINE_COUNT = 100_000;
const DELIMITER_SAMPLE_LENGTH = 16 * 1024;
const ENCODING_BLOCK_BYTES = 16 * 1024;

export interface DecodedText {
  /** Without the byte order mark. */
  text: string;
  encoding: string;
  hasByteOrderMark: boolean;
}

export interface DelimitedRow extends SheetRow {
  /** Where the row starts in the text. */
  offset: number;
  /** The cells without their quotes, but not yet normalised. */
  rawCells: string[];
}

/** chardet takes seconds on a large file, so it gets the bytes around the first non-ASCII one. */
function getEncodingSample(content: Buffer): Buffer {
  const firstIndex = content.toString('latin1').search(/[\x80-\xFF]/);
  const blockIndex = Math.floor(Math.max(firstIndex, 0) / ENCODING_BLOCK_BYTES);
  return content.subarray(
    blockIndex * ENCODING_BLOCK_BYTES,
    (blockIndex + 2) * ENCODING_BLOCK_BYTES,
  );
}

/** Skips the costly detector for valid UTF-8. NUL and ESC bytes suggest UTF-16 and ISO-2022. */
function detectEncoding(content: Buffer): string | null {
  if (isUtf8(content) && !content.includes('\0') && !content.includes('\x1B')) return 'UTF-8';
  return chardet.detect(getEncodingSample(content));
}

export function decodeText(content: Buffer): DecodedText {
  const detectedEncoding = detectEncoding(content);
  // The characters that distinguish these two, such as ’ and Š, may lie outside the sample.
  const encoding = detectedEncoding === 'ISO-8859-1' ? 'windows-1252' : detectedEncoding;
  if (!encoding || !iconv.encodingExists(encoding)) throw new SheetError('sheetUnreadable');
  const text = iconv.decode(content, encoding, { stripBOM: false });
  if (text.includes('\0')) throw new SheetError('sheetUnreadable');
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  return { text: text.replace(/^\uFEFF+/, ''), encoding, hasByteOrderMark };
}

export function encodeText({ text, encoding, hasByteOrderMark }: DecodedText): Buffer {
  return Buffer.from(iconv.encode(text, encoding, { addBOM: hasByteOrderMark }));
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
