import { MENTION_PATTERN } from '@quadside/rules/mentions/format';
import { tokenize } from 'linkifyjs';

// A bare domain is not a link, because file names such as sort.py and run.sh look the same.
const LINK_PREFIX_PATTERN = /^(https?:\/\/|www\.|mailto:)/i;
// Tokenizing is slow, and most texts contain nothing that could be a link.
const LINK_CANDIDATE_PATTERN = /:\/\/|www\.|mailto:|@/i;

interface TextSegment {
  text: string;
  /** An http, https or mailto URL. Absent for plain text. */
  url?: string;
  isMention?: boolean;
}

export function splitLinks(text: string): TextSegment[] {
  if (!LINK_CANDIDATE_PATTERN.test(text)) return text === '' ? [] : [{ text }];
  return tokenize(text).map((token) => {
    const { type, value, href } = token.toObject('https');
    const isLink = type === 'email' || (type === 'url' && LINK_PREFIX_PATTERN.test(value));
    return { text: value, url: isLink ? href : undefined };
  });
}

export function splitLinksAndMentions(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(MENTION_PATTERN)) {
    const [markup, name] = match;
    segments.push(...splitLinks(text.slice(startIndex, match.index)));
    segments.push({ text: `@${name}`, isMention: true });
    startIndex = match.index + markup.length;
  }
  return [...segments, ...splitLinks(text.slice(startIndex))];
}

/** Keeps the first `maxLength` UTF-16 units. A link that is cut keeps its whole URL. */
export function truncateSegments(segments: TextSegment[], maxLength: number): TextSegment[] {
  let remainingLength = maxLength;
  for (const [index, segment] of segments.entries()) {
    if (segment.text.length > remainingLength) {
      const text = segment.text.slice(0, remainingLength);
      return [...segments.slice(0, index), ...(text ? [{ ...segment, text }] : []), { text: '…' }];
    }
    remainingLength -= segment.text.length;
  }
  return segments;
}
