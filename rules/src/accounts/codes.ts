export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Converts full-width digits, and removes separators and the invisible marks that mail apps add. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

export function isCompleteCode(text: string): boolean {
  const code = normalizeCode(text);
  return code.length === CODE_LENGTH && /^\d+$/.test(code);
}
