import {
  flattenMentions,
  formatMention,
  MENTION_PATTERN,
  type Mention,
} from '@quadside/rules/mentions/format';

// A form holds `markup`, while its field shows flattenMentions(markup). Every index here refers
// to the shown text.

/** An `@` that is not part of an email address, then up to three words of a name. */
const QUERY_PATTERN = /(?:^|[^\w.@])@((?:[^\s@]{1,40} ){0,2}[^\s@]{0,40})$/;

interface MentionRange {
  start: number;
  end: number;
  markup: string;
}

export interface MentionQuery {
  start: number;
  end: number;
  searchText: string;
}

function listMentionRanges(markup: string): MentionRange[] {
  return Array.from(markup.matchAll(MENTION_PATTERN), (match) => {
    const start = flattenMentions(markup.slice(0, match.index)).length;
    return { start, end: start + flattenMentions(match[0]).length, markup: match[0] };
  });
}

function shiftRange(range: MentionRange, offset: number): MentionRange {
  return { ...range, start: range.start + offset, end: range.end + offset };
}

function buildMarkup(text: string, ranges: MentionRange[]): string {
  let markup = '';
  let index = 0;
  for (const range of ranges) {
    markup += text.slice(index, range.start) + range.markup;
    index = range.end;
  }
  return markup + text.slice(index);
}

/** Returns the markup for a field's `newText`. A mention that was edited becomes plain text. */
export function applyTextEdit(markup: string, newText: string): string {
  const oldText = flattenMentions(markup);
  const ranges = listMentionRanges(markup);
  const rangesBeforeEdit = ranges.filter(({ end }) => newText.startsWith(oldText.slice(0, end)));
  const rangesAfterEdit = ranges
    .slice(rangesBeforeEdit.length)
    .filter(({ start }) => newText.endsWith(oldText.slice(start)))
    .map((range) => shiftRange(range, newText.length - oldText.length))
    .filter(({ start }) => start >= (rangesBeforeEdit.at(-1)?.end ?? 0));
  return buildMarkup(newText, [...rangesBeforeEdit, ...rangesAfterEdit]);
}

/** Returns the unfinished `@name` that ends at the caret. */
export function findMentionQuery(markup: string, caretIndex: number): MentionQuery | null {
  const textBeforeCaret = flattenMentions(markup).slice(0, caretIndex);
  const typedName = QUERY_PATTERN.exec(textBeforeCaret)?.[1];
  if (typedName === undefined) return null;

  const end = textBeforeCaret.length;
  const start = end - `@${typedName}`.length;
  const isInMention = listMentionRanges(markup).some(
    (range) => range.start <= start && start < range.end,
  );
  return isInMention ? null : { start, end, searchText: typedName.trim() };
}

/** Replaces `query` with `mention` and a space. */
export function insertMention(
  markup: string,
  query: MentionQuery,
  mention: Mention,
): { markup: string; caretIndex: number } {
  const text = flattenMentions(markup);
  const ranges = listMentionRanges(markup);
  const rangesBefore = ranges.filter(({ end }) => end <= query.start);
  const rangesAfter = ranges
    .slice(rangesBefore.length)
    .map((range) => shiftRange(range, -query.end));
  const prefix = `${buildMarkup(text.slice(0, query.start), rangesBefore)}${formatMention(mention)} `;
  return {
    markup: prefix + buildMarkup(text.slice(query.end), rangesAfter).replace(/^ /, ''),
    caretIndex: flattenMentions(prefix).length,
  };
}
