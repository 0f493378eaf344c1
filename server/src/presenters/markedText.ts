import type { MarkedText, TextRange } from '@quadside/rules/search/types';
import { normalizeText, tokenizeText } from '../services/searchTerms';

const EXCERPT_LENGTH = 200;
const LEADING_CONTEXT_LENGTH = 50;
const CHUNK_LENGTH = 200;
const CHUNK_OVERLAP_LENGTH = 50;
const ELLIPSIS = '…';

/** Marks each token of `sourceText` that starts with one of `terms`. */
export function markMatches(sourceText: string, terms: string[]): MarkedText {
  const text = sourceText.normalize();
  const matches: TextRange[] = [];
  for (const token of tokenizeText(text)) {
    const matchingTerms = terms.filter((term) => token.term.startsWith(term));
    if (matchingTerms.length === 0) continue;

    const endIndex = matchingTerms.includes(token.term) ? token.endIndex : token.prefixEndIndex;
    const previousMatch = matches.at(-1);
    if (previousMatch && previousMatch.endIndex >= token.startIndex) {
      previousMatch.endIndex = endIndex;
    } else {
      matches.push({ startIndex: token.startIndex, endIndex });
    }
  }
  return { text, matches };
}

/**
 * Returns the index of the first match of the longest term that `text` contains, or 0. Tokenizing
 * is the costly step, so it is limited to the chunks that have that term as a substring.
 */
function findMatchIndex(text: string, terms: string[]): number {
  const normalizedText = normalizeText(text);
  const term = terms
    .toSorted((first, second) => second.length - first.length)
    .find((candidate) => normalizedText.includes(candidate));
  if (!term) return 0;

  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    const chunk = text.slice(offset, offset + CHUNK_LENGTH + CHUNK_OVERLAP_LENGTH);
    if (!normalizeText(chunk).includes(term)) continue;
    // A later chunk can start inside a word, and the previous chunk already covered that token.
    const match = tokenizeText(chunk).find(
      (token) => token.term.startsWith(term) && (offset === 0 || token.startIndex > 0),
    );
    if (match) return offset + match.startIndex;
  }
  return 0;
}

function findExcerptStart(text: string, matchIndex: number): number {
  const offset = matchIndex - LEADING_CONTEXT_LENGTH;
  if (offset <= 0) return 0;
  const leadingTokens = tokenizeText(text.slice(offset, matchIndex));
  const firstWholeToken = leadingTokens.find(({ startIndex }) => startIndex > 0);
  return firstWholeToken ? offset + firstWholeToken.startIndex : matchIndex;
}

/** Returns one line of `sourceText`, cut between tokens, around the longest of `terms` in it. */
export function extractExcerpt(sourceText: string, terms: string[]): string {
  const text = sourceText.normalize().replace(/\s+/g, ' ').trim();
  if (text.length <= EXCERPT_LENGTH) return text;

  const startIndex = findExcerptStart(text, findMatchIndex(text, terms));
  const remainder = text.slice(startIndex);
  const excerpt = Array.from(remainder).slice(0, EXCERPT_LENGTH).join('');
  const prefix = startIndex > 0 ? ELLIPSIS : '';
  if (excerpt === remainder) return prefix + excerpt;
  return prefix + excerpt.replace(/ \S{0,20}$/, '') + ELLIPSIS;
}
