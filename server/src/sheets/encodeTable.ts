import Papa from 'papaparse';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

/** Null is an empty cell. A string is always text, never a formula. */
type CellValue = string | number | null;

export interface Table {
  /** The name of the worksheet, in formats that have one. */
  title: string;
  headings: string[];
  rows: CellValue[][];
}

export type TableFormat = 'csv' | 'xlsx';

// Without it, Excel reads a CSV in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet that is set to another separator also starts a cell after a semicolon or a tab.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

const XLSX_TEXT_FORMAT = '@';
const XLSX_COLUMN_WIDTH = 24;

function escapeFormula(value: CellValue): CellValue {
  return typeof value === 'string' ? value.replace(FORMULA_START_PATTERN, "$1'") : value;
}

/** The text format keeps a string as text even after its cell is edited. */
function buildXlsxCell(value: CellValue): Cell {
  return typeof value === 'string' ? { value, type: String, format: XLSX_TEXT_FORMAT } : value;
}

function encodeCsv({ headings, rows }: Table): Buffer {
  const csv = Papa.unparse([headings, ...rows].map((row) => row.map(escapeFormula)));
  return Buffer.from(`${BYTE_ORDER_MARK}${csv}\r\n`);
}

function encodeXlsx({ title, headings, rows }: Table): Promise<Buffer> {
  const headingCells = headings.map((value): Cell => ({
    value,
    type: String,
    format: XLSX_TEXT_FORMAT,
    fontWeight: 'bold',
    wrap: true,
  }));
  return writeExcelFile([headingCells, ...rows.map((row) => row.map(buildXlsxCell))], {
    sheet: title,
    columns: headings.map(() => ({ width: XLSX_COLUMN_WIDTH })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  }).toBuffer();
}

export async function encodeTable(input: {
  table: Table;
  format: TableFormat;
}): Promise<Uint8Array> {
  return input.format === 'csv' ? encodeCsv(input.table) : encodeXlsx(input.table);
}
