const GREEK_NAMES =
  `alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron
  pi rho sigma tau upsilon phi chi psi omega`.split(/\s+/);
const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';

const SYMBOLS = new Map(
  Object.entries({
    approx: '≈',
    cap: '∩',
    cdot: '·',
    cdots: '…',
    cup: '∪',
    dots: '…',
    exists: '∃',
    forall: '∀',
    ge: '≥',
    geq: '≥',
    in: '∈',
    infty: '∞',
    int: '∫',
    ldots: '…',
    le: '≤',
    leq: '≤',
    ne: '≠',
    neq: '≠',
    partial: '∂',
    pm: '±',
    prod: '∏',
    rightarrow: '→',
    sqrt: '√',
    sum: '∑',
    times: '×',
    to: '→',
  }),
);

const LAYOUT_PATTERN = /\\(?:begin|end)\{[a-z*]+\}|\\(?:left|right|q?quad)(?![a-z])/g;
const FONT_PATTERN = /\\(?:text[a-z]*|math[a-z]+|operatorname)\{([^{}]*)\}/g;
const SCRIPT_PATTERN = /(?<=[_^])\{([^{}]*)\}/g;
const ROOT_PATTERN = /\\sqrt\{([^{}]*)\}/g;
const FRACTION_PATTERN = /\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g;

/** A command without a symbol, such as `\log`, becomes its name. */
function getCommandText(name: string): string {
  const letter = GREEK_LETTERS[GREEK_NAMES.indexOf(name.toLowerCase())];
  if (letter === undefined) return SYMBOLS.get(name) ?? name;
  return name === name.toLowerCase() ? letter : letter.toUpperCase();
}

function formatOperand(tex: string): string {
  return /^(?:\d+|\\[a-z]+|.?)$/i.test(tex) ? tex : `(${tex})`;
}

/** Approximates `tex` where it cannot be typeset: `\Theta(\sqrt{n})` becomes "Θ(√n)". */
export function formatPlainFormula(tex: string): string {
  return tex
    .replace(/\\[\\,;: ]/g, ' ')
    .replace(LAYOUT_PATTERN, '')
    .replace(FONT_PATTERN, '$1')
    .replace(SCRIPT_PATTERN, (_script, operand: string) => formatOperand(operand))
    .replace(ROOT_PATTERN, (_root, operand: string) => `√${formatOperand(operand)}`)
    .replace(
      FRACTION_PATTERN,
      (_fraction, numerator: string, denominator: string) =>
        `(${formatOperand(numerator)}/${formatOperand(denominator)})`,
    )
    .replace(/\\([a-z]+|.)/gi, (_command, name: string) => getCommandText(name));
}
