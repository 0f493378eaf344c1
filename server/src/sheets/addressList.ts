import { assertRowCount, normalizeCell, SheetError, type Sheet, type SheetRow } from './sheet';

type Entry = [name: string, address: string];

const MAX_TOKEN_COUNT = 100_000;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/;

/** Tells free-form addresses from a table without a header, which has one person in each row. */
export function isAddressList(text: string, delimiter: string): boolean {
  const lines = text.trim().split(LINE_BREAK_PATTERN, MAX_TOKEN_COUNT);
  if (!text.includes('@')) return lines.length === 1;
  return lines.some((line) => {
    const addressCells = line.split(delimiter).filter((cell) => cell.includes('@'));
    return addressCells.length > 1 || addressCells.some((cell) => /[\s,;<]/.test(cell.trim()));
  });
}

/** Parses text without separators: `Name <address>`, `Name address`, addresses, or a login. */
function parseRecipient(text: string): Entry[] {
  const [name = '', bracketedAddress] = text.split('<');
  if (bracketedAddress !== undefined) return [[name, bracketedAddress]];
  const words = text.split(/[\s()]+/).filter(Boolean);
  const addresses = words.filter((word) => word.includes('@'));
  const [firstAddress] = addresses;
  if (firstAddress === undefined) return [['', text]];
  if (addresses.length > 1) return words.map((word) => ['', word]);
  return [[words.filter((word) => word !== firstAddress).join(' '), firstAddress]];
}

/** Splits at commas, except those in `Last, First, Jr. <address>`. */
function splitRecipients(segment: string): string[] {
  const parts = segment.split(',');
  if (!parts.at(-1)?.includes('<')) return parts;
  const nameStart = parts.slice(0, -1).findLastIndex((part) => /@|^\s*$/.test(part)) + 1;
  return [...parts.slice(0, nameStart), parts.slice(nameStart).join(',')];
}

/** Reads addresses as they are typed or copied from a mail client, into name and address columns. */
export function parseAddressList(text: string): Sheet {
  if (text.split(/[\s,;>]/, MAX_TOKEN_COUNT + 1).length > MAX_TOKEN_COUNT) {
    throw new SheetError('sheetTooLarge');
  }
  const rows: SheetRow[] = [];
  for (const [lineIndex, line] of text.split(LINE_BREAK_PATTERN).entries()) {
    const recipients = line
      .replaceAll('"', '')
      .split(/[;>\t]/)
      .flatMap(splitRecipients);
    for (const entry of recipients
      .filter((recipient) => recipient.trim())
      .flatMap(parseRecipient)) {
      rows.push({ rowNumber: lineIndex + 1, cells: entry.map(normalizeCell) });
      assertRowCount(rows.length);
    }
  }
  return { headers: [], rows };
}
