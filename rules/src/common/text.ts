// With the u flag, \p{Surrogate} matches only a surrogate that is not part of a pair.
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

/** Returns the length that every text limit applies to: code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** PostgreSQL cannot store NUL, and UTF-8 encoding would replace a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}
