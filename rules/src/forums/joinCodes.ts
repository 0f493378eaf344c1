import { normalizeCode } from '../accounts/codes';

export const JOIN_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, which are easily confused with each other. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function normalizeJoinCode(typedCode: string): string {
  return normalizeCode(typedCode).toUpperCase();
}
