import { FORMULA_SOURCE, WORD_EMPHASIS_SOURCE } from '@quadside/rules/markup/syntax';
import type { FormulaSource } from '@quadside/rules/markup/types';
import { MENTION_PATTERN } from '@quadside/rules/mentions/format';
import MarkdownIt, { type StateBlock, type StateInline, type Token } from 'markdown-it';

export interface MarkdownNode {
  token: Token;
  children: MarkdownNode[];
}

// markdown-it drops blocks nested 20 deep, and does not limit the nesting of emphasis.
const MAX_DEPTH = 18;

// Short table rows are padded, so a small text can produce tens of thousands of cells.
const MAX_TOKEN_COUNT = 10_000;

const MAX_FORMULA_LINE_COUNT = 100;

const FORMULA_PATTERN = new RegExp(FORMULA_SOURCE, 'y');
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

// CommonMark would alter these, but people mean them literally: the rest of a bare URL, the
// backslashes of a path, __init__, 2*3*4, and a mention.
const LITERAL_PATTERN = new RegExp(
  [
    /(?<=https?):\/\/[^\s<>[\]`]*[^\s<>[\]`*_~.,;:!?]/.source,
    /\\(?![$*`])/.source,
    /__+/.source,
    `(?!${WORD_EMPHASIS_SOURCE})${/(?<=[\w)])\*+(?=[\w(])/.source}(?<!${WORD_EMPHASIS_SOURCE})`,
    MENTION_PATTERN.source,
  ].join('|'),
  'y',
);

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function fillFormulaToken(token: Token, [markup, ...groups]: RegExpExecArray): void {
  const source: FormulaSource = {
    tex: groups.join('').trim(),
    display: Boolean(groups[0] ?? groups[1]),
  };
  token.content = markup;
  token.meta = source;
}

function parseInlineFormula(state: StateInline, isSilent: boolean): boolean {
  const match = matchAt(FORMULA_PATTERN, state.src, state.pos);
  if (!match) return false;
  if (!isSilent) fillFormulaToken(state.push('formula', '', 0), match);
  state.pos += match[0].length;
  return true;
}

function parseLiteralText(state: StateInline, isSilent: boolean): boolean {
  const match = matchAt(LITERAL_PATTERN, state.src, state.pos);
  if (!match) return false;
  if (!isSilent) state.pending += match[0];
  state.pos += match[0].length;
  return true;
}

function parseBlockFormula(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const readLines = (lineLimit: number): string =>
    state.getLines(startLine, lineLimit, state.blkIndent, false).trim();
  if (!/^(\$\$|\\\[)/.test(readLines(startLine + 1))) return false;
  const match = matchAt(
    FORMULA_PATTERN,
    readLines(Math.min(endLine, startLine + MAX_FORMULA_LINE_COUNT)),
    0,
  );
  if (!match) return false;

  const nextLine = startLine + match[0].split('\n').length;
  // A formula with text after it belongs to a paragraph.
  if (readLines(nextLine) !== match[0]) return false;
  if (isSilent) return true;
  fillFormulaToken(state.push('formula', '', 0), match);
  state.line = nextLine;
  return true;
}

// The rules left out would change plain text: indented code, underlined headings, references,
// entities, raw HTML, and the joining of lines.
const parser = new MarkdownIt('zero')
  .enable(['blockquote', 'fence', 'heading', 'hr', 'list', 'table'])
  .enable(['backticks', 'emphasis', 'escape', 'image', 'link', 'strikethrough']);
parser.validateLink = (url): boolean => ALLOWED_URL_PATTERN.test(url);
parser.inline.ruler.before('escape', 'formula', parseInlineFormula);
parser.inline.ruler.before('escape', 'literal', parseLiteralText);
parser.block.ruler.before('table', 'formula', parseBlockFormula, {
  alt: ['paragraph', 'blockquote', 'list'],
});

function buildTree(tokens: Token[]): MarkdownNode[] {
  const roots: MarkdownNode[] = [];
  const openNodes: MarkdownNode[] = [];
  for (const token of tokens) {
    const siblings = openNodes.at(-1)?.children ?? roots;
    const node = { token, children: buildTree(token.children ?? []) };
    if (token.nesting === -1) openNodes.pop();
    else if (token.type === 'inline') siblings.push(...node.children);
    else siblings.push(node);
    if (token.nesting === 1) openNodes.push(node);
  }
  return roots;
}

/** Returns null if `text` exceeds MAX_DEPTH or MAX_TOKEN_COUNT. */
export function parseMarkdown(text: string): MarkdownNode[] | null {
  const tokens = parser.parse(text, {});
  const allTokens = tokens.flatMap((token) => [token, ...(token.children ?? [])]);
  if (allTokens.length > MAX_TOKEN_COUNT) return null;
  return allTokens.some(({ level }) => level >= MAX_DEPTH) ? null : buildTree(tokens);
}

export function listFormulas(nodes: MarkdownNode[]): FormulaSource[] {
  return nodes.flatMap(({ token, children }) =>
    token.type === 'formula' ? [token.meta as FormulaSource] : listFormulas(children),
  );
}
