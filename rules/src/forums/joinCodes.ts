export const JOIN_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, which are easily confused with each other. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

// Format characters, such as a zero-width space, are often pasted together with a code.
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Format}]/gu;

export function normalizeJoinCode(typedCode: string): string {
  return typedCode.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}
