import { MAX_SHEET_COLUMN_COUNT } from '@quadside/rules/sheets/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { assertRowCount, normalizeCell, SheetError, type SheetRow } from './sheet';

const MAX_INFLATED_BYTES = 32 * 1024 * 1024;
const MAX_PART_COUNT = 1_000;
const MAX_CELL_COUNT = 2_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
// Deflate expands about 1,000 times at most, which bounds the output of one chunk.
const INFLATE_CHUNK_BYTES = 4096;

const GRID_TAG_PATTERN = /<(?:[^\s<>:]+:)?(row|c)(?=[\s/>])([^<]*)/g;
const REFERENCE_PATTERN = /\br\s*=\s*["']([A-Z]*)([^"']*)/;
const WORKSHEET_PATH_PATTERN = /worksheets\/[^/]+\.xml$/;
const ROW_END_PATTERN = /<\/(?:\w+:)?row>/;
const VALUE_PATTERN = /<(?:\w+:)?[vt]>[^\s<]/;

/** Inflates the XML parts, counting actual bytes because an archive can misstate its sizes. */
function inflateXmlParts(archive: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (inflatedBytes > MAX_INFLATED_BYTES || parts.size > MAX_PART_COUNT) {
      throw new SheetError('sheetTooLarge');
    }
  }
  return parts;
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + Number.parseInt(letter, 36) - 9, 0);
}

/** readSheet allocates every cell up to the furthest one, however small the file is. */
function assertBoundedGrid(xml: string): void {
  let rowNumber = 0;
  let columnNumber = 0;
  let columnCount = 0;
  for (const [, tagName, attributes = ''] of xml.matchAll(GRID_TAG_PATTERN)) {
    const [, letters, digits] = REFERENCE_PATTERN.exec(attributes) ?? [];
    if (tagName === 'row') {
      rowNumber = Math.max(rowNumber + 1, Number(digits ?? 0));
      columnNumber = 0;
    } else {
      rowNumber = Math.max(rowNumber, Number(digits ?? 0));
      columnNumber = letters ? parseColumnNumber(letters) : columnNumber + 1;
      columnCount = Math.max(columnCount, columnNumber);
      if (rowNumber * columnCount > MAX_CELL_COUNT) throw new SheetError('sheetTooLarge');
    }
    if (Number.isNaN(rowNumber) || rowNumber > MAX_EXCEL_ROW_NUMBER) {
      throw new SheetError('sheetUnreadable');
    }
  }
}

/** Spares parsing when every worksheet, and therefore the first, has too many rows. */
function assertAnyWorksheetFits(parts: Map<string, Buffer>): void {
  const rowCounts = [...parts]
    .filter(([partName]) => WORKSHEET_PATH_PATTERN.test(partName))
    .map(([, xml]) => xml.toString().split(ROW_END_PATTERN, MAX_EXCEL_ROW_NUMBER))
    .map((rows) => rows.filter((row) => VALUE_PATTERN.test(row)).length);
  if (rowCounts.length > 0) assertRowCount(Math.min(...rowCounts));
}

async function readFirstWorksheet(content: Buffer): Promise<unknown[][]> {
  try {
    const parts = inflateXmlParts(content);
    assertAnyWorksheetFits(parts);
    for (const part of parts.values()) assertBoundedGrid(part.toString());
    // Repacked, so that readSheet receives exactly the parts that were checked.
    const archive = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
    return await readSheet(archive);
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError('sheetUnreadable');
  }
}

/** Returns the non-empty rows of the first worksheet of an XLSX file. */
export async function parseWorkbook(content: Buffer): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  for (const [index, values] of (await readFirstWorksheet(content)).entries()) {
    if (values.length > MAX_SHEET_COLUMN_COUNT) throw new SheetError('sheetTooLarge');
    const cells = values.map((value) => (value === null ? '' : normalizeCell(String(value))));
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells });
    assertRowCount(rows.length);
  }
  return rows;
}
