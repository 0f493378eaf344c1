export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Converts full-width characters, and removes separators and invisible marks that were pasted. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Dash}\p{Format}]/gu, '');
}

export function isCompleteCode(text: string): boolean {
  const code = normalizeCode(text);
  return code.length === CODE_LENGTH && /^\d+$/.test(code);
}
