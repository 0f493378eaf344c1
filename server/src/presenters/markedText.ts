import type { MarkedText, TextRange } from '@quadside/rules/search/types';
import { tokenizeText } from '../services/searchTerms';

const EXCERPT_LENGTH = 200;
const LEADING_CONTEXT_LENGTH = 50;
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

/** Returns one line of `sourceText`, cut between tokens, around the longest of `terms` in it. */
export function extractExcerpt(sourceText: string, terms: string[]): string {
  const text = sourceText.normalize().replace(/\s+/g, ' ').trim();
  if (text.length <= EXCERPT_LENGTH) return text;

  const tokens = tokenizeText(text);
  const [anchor] = terms
    .toSorted((first, second) => second.length - first.length)
    .flatMap((term) => tokens.find((token) => token.term.startsWith(term)) ?? []);
  const minStartIndex = (anchor?.startIndex ?? 0) - LEADING_CONTEXT_LENGTH;
  const firstToken = tokens.find((token) => token.startIndex >= minStartIndex);
  const startIndex = minStartIndex > 0 && firstToken ? firstToken.startIndex : 0;

  const remainder = text.slice(startIndex);
  const excerpt = Array.from(remainder).slice(0, EXCERPT_LENGTH).join('');
  const prefix = startIndex > 0 ? ELLIPSIS : '';
  if (excerpt === remainder) return prefix + excerpt;
  return prefix + excerpt.replace(/ \S{0,20}$/, '') + ELLIPSIS;
}
