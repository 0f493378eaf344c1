const INTEGER_PATTERN = /^-?\d+$/;

/** Returns null for blank text, and NaN for what Number() would misread, such as "1e2" or "0x10". */
export function parseIntegerText(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return INTEGER_PATTERN.test(trimmedText) ? Number(trimmedText) : NaN;
}
