import type { DelimitedRow } from './delimitedText';

export interface CellChange {
  row: DelimitedRow;
  columnIndex: number;
  value: number;
}

/** Returns each cell of `row` as it is written in `text`, with its quotes and padding. */
function sliceSourceCells(
  text: string,
  delimiter: string,
  { offset, rawCells }: DelimitedRow,
): string[] {
  const sourceCells: string[] = [];
  let start = offset;
  for (const cell of rawCells) {
    // A delimiter or line break between the quotes does not end the cell.
    let end = text[start] === '"' ? start + `"${cell.replaceAll('"', '""')}"`.length : start;
    while (end < text.length && !`${delimiter}\r\n`.includes(text.charAt(end))) end += 1;
    sourceCells.push(text.slice(start, end));
    start = end + delimiter.length;
  }
  return sourceCells;
}

/** Applies `changes`, which must be in row order, and keeps every other character of `text`. */
export function replaceCells(text: string, delimiter: string, changes: CellChange[]): string {
  const changesByRow = new Map(changes.map(({ row }): [DelimitedRow, CellChange[]] => [row, []]));
  for (const change of changes) changesByRow.get(change.row)?.push(change);

  let output = '';
  let copiedLength = 0;
  for (const [row, rowChanges] of changesByRow) {
    const cells = sliceSourceCells(text, delimiter, row);
    output += text.slice(copiedLength, row.offset);
    copiedLength = row.offset + cells.join(delimiter).length;
    for (const { columnIndex, value } of rowChanges) {
      cells[columnIndex] = cells[columnIndex]?.startsWith('"') ? `"${value}"` : `${value}`;
    }
    output += cells.join(delimiter);
  }
  return output + text.slice(copiedLength);
}
