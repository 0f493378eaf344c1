import type { TextRange } from '@quadside/rules/search/types';

interface SearchToken extends TextRange {
  /** The token without case or accents. */
  term: string;
  /** Where the mark ends if only a prefix matches: after a word, or a bigram's first character. */
  prefixEndIndex: number;
}

const MAX_TERM_LENGTH = 40;

// Scripts that put no space between words or, in Korean, between the parts of a compound.
const UNSPACED_SCRIPTS = [
  'Han',
  'Hiragana',
  'Katakana',
  'Hangul',
  'Thai',
  'Lao',
  'Khmer',
  'Myanmar',
];
const UNSPACED_CLASS = `[${UNSPACED_SCRIPTS.map((script) => `\\p{scx=${script}}`).join('')}]`;
// Unicode classes the half-width voicing marks U+FF9E and U+FF9F as letters, and also the
// apostrophe U+02BC, which must separate words like the other apostrophes.
const CHARACTER = String.raw`(?!\u02BC)[\p{L}\p{N}][\p{M}\uFF9E\uFF9F]*`;
// Keeps "C++" and "C#" apart from "C".
const WORD_SUFFIX = String.raw`(?:\+\+|#(?!\w))?`;

const CHARACTER_PATTERN = new RegExp(CHARACTER, 'gu');
const RUN_PATTERN = new RegExp(
  `((?:(?=${UNSPACED_CLASS})${CHARACTER})+)|(?:(?!${UNSPACED_CLASS})${CHARACTER})+${WORD_SUFFIX}`,
  'gu',
);
const ASCII_PATTERN = /^\p{ASCII}*$/u;
// Accents, Hebrew and Arabic vowel marks, tatweel and variation selectors. Other marks, such as
// Indic vowels and Japanese voicing, distinguish words.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|\u0640|\u0670|\p{Variation_Selector}/gu;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case, accents and character width. */
export function normalizeText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize();
}

function normalizeTerm(text: string): string {
  const term = normalizeText(text);
  if (term.length <= MAX_TERM_LENGTH) return term;
  return Array.from(term).slice(0, MAX_TERM_LENGTH).join('');
}

function createToken(text: string, startIndex: number, nextCharacter = ''): SearchToken {
  const prefixEndIndex = startIndex + text.length;
  const endIndex = prefixEndIndex + nextCharacter.length;
  return { term: normalizeTerm(text + nextCharacter), startIndex, prefixEndIndex, endIndex };
}

/** Pairs each character with the next. The last stands alone, so that each one starts a token. */
function createBigrams(run: string, startIndex: number): SearchToken[] {
  const characters = [...run.matchAll(CHARACTER_PATTERN)];
  return characters.map((character, index) =>
    createToken(character[0], startIndex + character.index, characters[index + 1]?.[0]),
  );
}

/**
 * Splits `text`, which must be in NFC, into words and bigrams. PostgreSQL's own parser depends on
 * the database's locale, and keeps a file name or a Chinese sentence as one word.
 */
export function tokenizeText(text: string): SearchToken[] {
  const tokens: SearchToken[] = [];
  for (const { 0: run, 1: unspacedRun, index } of text.matchAll(RUN_PATTERN)) {
    if (unspacedRun) tokens.push(...createBigrams(run, index));
    else tokens.push(createToken(run, index));
  }
  return tokens.filter(({ term }) => term !== '');
}

/** Returns the distinct terms of a document, in order of first occurrence. */
export function extractSearchTerms(text: string): string[] {
  return [...new Set(tokenizeText(text.normalize()).map(({ term }) => term))];
}

/** Like extractSearchTerms, without a final character that its preceding bigram already implies. */
export function extractQueryTerms(query: string): string[] {
  const tokens = tokenizeText(query.normalize()).filter(
    (token, index, allTokens) => token.endIndex !== allTokens[index - 1]?.endIndex,
  );
  return [...new Set(tokens.map(({ term }) => term))];
}
