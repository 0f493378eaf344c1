// A letter or a digit with its combining marks. Emoji and punctuation never match.
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/gu;

/**
 * Returns the first letters of the first and last words of `name`, the first two letters of a
 * single word, or an empty string when `name` has no letters or digits.
 */
export function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] = name
    .split(/\s+/)
    .map((word) => word.match(LETTER_PATTERN))
    .filter((letters) => letters !== null);
  const lastWord = otherWords.pop();
  const letters = lastWord ? [firstWord[0], lastWord[0]] : firstWord.slice(0, 2);
  return letters.join('').toUpperCase();
}
