import type { CommandContext } from './command';

/** Prints a header of column names, then `rows`. Throws if `query` matched nothing. */
export function printMatches({ printLine }: CommandContext, query: string, rows: object[]): void {
  const [firstRow] = rows;
  if (!firstRow) throw new Error(`Nothing matches "${query}"`);
  printLine(...Object.keys(firstRow));
  for (const row of rows) printLine(...Object.values(row).map((value) => String(value ?? '-')));
}
