const DEFAULT_MAX_LENGTH = 200;

/** Joins `text` into one line. An ellipsis replaces the code points after `maxLength`. */
export function truncateLine(text: string, maxLength = DEFAULT_MAX_LENGTH): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > maxLength ? '…' : '';
  return characters.slice(0, maxLength).join('') + ellipsis;
}
