import highlighter from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import c from 'highlight.js/lib/languages/c';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import go from 'highlight.js/lib/languages/go';
import haskell from 'highlight.js/lib/languages/haskell';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import matlab from 'highlight.js/lib/languages/matlab';
import python from 'highlight.js/lib/languages/python';
import r from 'highlight.js/lib/languages/r';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import type { Tone } from '../../styles/palettes';

const GRAMMARS = {
  bash,
  c,
  cpp,
  csharp,
  css,
  go,
  haskell,
  java,
  javascript,
  json,
  kotlin,
  matlab,
  python,
  r,
  rust,
  sql,
  typescript,
  xml,
};
for (const [name, grammar] of Object.entries(GRAMMARS)) highlighter.registerLanguage(name, grammar);

// Some grammars take quadratic time in the length of a line.
const MAX_LINE_LENGTH = 500;

const SCOPE_TONES: Partial<Record<string, Tone>> = {
  'hljs-keyword': 'error',
  'hljs-name': 'error',
  'hljs-selector-tag': 'error',
  'hljs-title': 'accent',
  'hljs-built_in': 'accent',
  'hljs-type': 'accent',
  'hljs-attr': 'accent',
  'hljs-attribute': 'accent',
  'hljs-string': 'success',
  'hljs-regexp': 'success',
  'hljs-number': 'warning',
  'hljs-literal': 'warning',
  'hljs-comment': 'muted',
  'hljs-meta': 'muted',
  'hljs-subst': 'default',
};

// highlight.js returns HTML that consists only of nested spans and these entities.
const HTML_TOKEN_PATTERN = /<span class="([\w-]+)[^>]*>|<\/span>|([^<]+)/g;
const ENTITIES: Partial<Record<string, string>> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
};

interface CodeSpan {
  text: string;
  tone?: Tone;
}

function parseSpans(html: string): CodeSpan[] {
  const spans: CodeSpan[] = [];
  const openTones: CodeSpan['tone'][] = [];
  for (const [, scope, escapedText] of html.matchAll(HTML_TOKEN_PATTERN)) {
    const tone = openTones.at(-1);
    const text = escapedText?.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity] ?? entity);
    if (text) spans.push({ text, tone });
    else if (scope) openTones.push(SCOPE_TONES[scope] ?? tone);
    else openTones.pop();
  }
  return spans;
}

/** Code in an unknown `language` is returned as one span. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const hasLongLine = code.split('\n').some((line) => line.length > MAX_LINE_LENGTH);
  if (hasLongLine || !highlighter.getLanguage(language)) return [{ text: code }];
  return parseSpans(highlighter.highlight(code, { language }).value);
}
