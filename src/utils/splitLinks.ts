import { tokenize } from 'linkifyjs';

// A bare domain is not a link, because file names such as sort.py and run.sh look the same.
const LINK_PREFIX_PATTERN = /^(https?:\/\/|www\.|mailto:)/i;

interface TextSegment {
  text: string;
  /** An http, https or mailto URL. Absent for plain text. */
  url?: string;
}

/** Splits the first `maxLength` UTF-16 units of `text`. A link that is cut keeps its whole URL. */
export function splitLinks(text: string, maxLength = text.length): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const token of tokenize(text)) {
    const { type, value, href, start } = token.toObject('https');
    if (start >= maxLength) break;
    const isLink = type === 'email' || (type === 'url' && LINK_PREFIX_PATTERN.test(value));
    segments.push({ text: value.slice(0, maxLength - start), url: isLink ? href : undefined });
  }
  return segments;
}
