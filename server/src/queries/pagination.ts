import { isTimestamp, isUuid } from '@quadside/rules/common/formats';
import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@quadside/rules/common/pagination';
import { isStorableText } from '@quadside/rules/common/text';
import { InvalidInputError } from '../errors';

const MAX_INTEGER = 2 ** 31 - 1;

const keyValidators = {
  timestamp: (value: unknown): boolean => isTimestamp(value) && value.endsWith('Z'),
  uuid: isUuid,
  integer: (value: unknown): boolean =>
    Number.isInteger(value) && Math.abs(value as number) <= MAX_INTEGER,
  text: (value: unknown): boolean => typeof value === 'string' && isStorableText(value),
};

type KeyType = keyof typeof keyValidators;
type SortKey = (string | number | Date)[];

/** Sort key values that lie outside every stored value, for use as the first page's bound. */
export const KEY_BOUNDS = {
  minTimestamp: '-infinity',
  maxTimestamp: 'infinity',
  minUuid: '00000000-0000-0000-0000-000000000000',
  maxInteger: MAX_INTEGER,
} as const;

export interface PageRequest {
  pageSize: number;
  /** The SQL LIMIT: one extra row shows whether another page exists. */
  rowLimit: number;
  /** The sort key of the previous page's last row, or null for the first page. */
  afterKey: SortKey | null;
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

function parseCursor(cursor: string, keyTypes: KeyType[]): SortKey {
  const key = decodeCursor(cursor);
  const isValid =
    Array.isArray(key) &&
    key.length === keyTypes.length &&
    keyTypes.every((type, index) => keyValidators[type](key[index]));
  if (!isValid) throw new InvalidInputError({ cursor: { code: 'invalidCursor' } });
  return key as SortKey;
}

export function parsePageRequest({ cursor, limit }: PageQuery, keyTypes: KeyType[]): PageRequest {
  const pageSize = Math.min(Number(limit ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const afterKey = cursor ? parseCursor(cursor, keyTypes) : null;
  return { pageSize, rowLimit: pageSize + 1, afterKey };
}

export function buildPage<Row, Item>(
  rows: Row[],
  { pageSize }: PageRequest,
  getSortKey: (row: Row) => SortKey,
  presentRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map((row) => presentRow(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
