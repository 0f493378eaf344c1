import { formatPlainFormula } from './plainFormula';

const DISPLAY_FORMULA_SOURCE = /(?<![$\\])\$\$(?!\$)([^`]+?)(?<!\$)\$\$(?!\$)|\\\[([^`]+?)\\\]/
  .source;

// The lookarounds exclude money and shell variables, such as "$5 and $10" and "$HOME/$USER".
const INLINE_FORMULA_SOURCE =
  /(?<![\w$\\])\$(?!\s|[\d.,]+ [a-z]{2,} )((?:\\.|[^$\\`\n])+)(?:(?<!\s)\$(?![\w${(])|(?<=[\w})])\$(?=[a-z]))|\\\((.+?)\\\)/
    .source;

/** Groups 1 and 2 capture the TeX of a display formula, and groups 3 and 4 that of an inline one. */
export const FORMULA_SOURCE = `${DISPLAY_FORMULA_SOURCE}|${INLINE_FORMULA_SOURCE}`;

const LETTERS_SOURCE = /([A-Za-zÀ-ɏ]{2,})/.source;

/** Emphasis of part of a word. It spans only letters, unlike arithmetic such as x**2 + y**2. */
export const WORD_EMPHASIS_SOURCE = `\\*\\*${LETTERS_SOURCE}\\*\\*|(?<![\\w*)])\\*${LETTERS_SOURCE}\\*(?!\\*)`;

/** The groups of each pattern capture what remains of the construct in plain text. */
const MARKUP_SOURCES = [
  /^[ \t]*(?:`{3,}|~{3,})[^`~\n]*\n([\s\S]*?)(?:^[ \t]*(?:`{3,}|~{3,})|(?![\s\S]))/.source,
  /(?<![`\\])`+([^`]+)`+/.source,
  FORMULA_SOURCE,
  /\\([$*`])/.source,
  /^[ \t]*(?:#{1,6} |[-*+] |(?:> ?)+(?<= ))/.source,
  /^( {0,3}\d{1,9}[.)] )/.source,
  /^(?=.*--)[-|: ]{3,}$/.source,
  /^\||\|$/.source,
];

/** The text that these capture may contain further markup. */
const CONTAINER_SOURCES = [
  /!?\[([^[\]\n]*)\]\((?:https?:\/\/|mailto:)(?:[^\s()]|\([^\s()]*\))+\)/.source,
  WORD_EMPHASIS_SOURCE,
  /(?<![\w*)])\*{1,3}(?![\s*])(.+?)(?<![\s*])\*{1,3}(?![\w*(])/.source,
  /(?<!\w)_(?![\s_])([^_\n]+)(?<!\s)_(?!\w)/.source,
  /~~(?![\s~])(.+?)~~/.source,
];

const MARKUP_SOURCE = [...MARKUP_SOURCES, ...CONTAINER_SOURCES].join('|');
const MARKUP_PATTERN = new RegExp(MARKUP_SOURCE, 'gm');
const FORMULA_START_PATTERN = /^(?:\$|\\[[(])/;
const CONTAINER_START_PATTERN = /^(?:[![*_]|~~(?!~))/;

/** False for text that is shown exactly as typed, which therefore needs no Markdown parser. */
export function hasMarkup(text: string): boolean {
  return text.search(MARKUP_PATTERN) !== -1;
}

function replaceMarkup(text: string, formatFormula: (tex: string) => string): string {
  return text.replace(MARKUP_PATTERN, (markup: string, ...args: unknown[]) => {
    // The last two arguments are the offset and the whole text.
    const content = args.slice(0, -2).join('');
    if (FORMULA_START_PATTERN.test(markup)) return formatFormula(content);
    return CONTAINER_START_PATTERN.test(markup) ? replaceMarkup(content, formatFormula) : content;
  });
}

/** Removes the delimiters of Markdown and TeX. Mentions and TeX commands stay, for search. */
export function stripMarkup(text: string): string {
  return replaceMarkup(text, (tex) => tex);
}

/** Like `stripMarkup`, but also rewrites TeX commands as readable text, for a one-line preview. */
export function flattenMarkup(text: string): string {
  return replaceMarkup(text, formatPlainFormula);
}
