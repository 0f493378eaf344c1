import type { FormulaShape, Rectangle } from '@quadside/rules/markup/types';

const MAX_SHAPE_COUNT = 1_000;
const MAX_DIMENSION = 100_000;

// MathJax sets the width of table lines in its style sheet.
const TABLE_LINE_WIDTH = 70;

/** A node of MathJax's lite DOM. A text node has only `kind` and `value`. */
export interface SvgNode {
  kind: string;
  value?: string;
  attributes?: Partial<Record<string, string>>;
  children?: SvgNode[];
}

type Shape = Omit<FormulaShape, 'pathIndex'> & { path?: string };

export interface FlatSvg {
  bounds: Rectangle;
  shapes: Shape[];
}

interface Placement {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
  clip?: Rectangle;
}

function parseNumbers(text = ''): number[] {
  return Array.from(text.matchAll(/-?[\d.]+/g), ([digits]) => Number(digits));
}

function getNumber(node: SvgNode, name: string): number {
  return parseFloat(node.attributes?.[name] ?? '0');
}

function getViewBox(node: SvgNode): Rectangle {
  const [x = 0, y = 0, width = 0, height = 0] = parseNumbers(node.attributes?.viewBox);
  return { x, y, width, height };
}

function translatePlacement(placement: Placement, x: number, y: number): Placement {
  const { scaleX, scaleY } = placement;
  return { ...placement, x: placement.x + x * scaleX, y: placement.y + y * scaleY };
}

function scalePlacement(placement: Placement, scaleX: number, scaleY: number): Placement {
  return { ...placement, scaleX: placement.scaleX * scaleX, scaleY: placement.scaleY * scaleY };
}

function applyTransform(parent: Placement, transform = ''): Placement {
  let placement = parent;
  for (const [, operation, operands] of transform.matchAll(/(\w+)\((.*?)\)/g)) {
    const [first = 0, second] = parseNumbers(operands);
    if (operation === 'translate') placement = translatePlacement(placement, first, second ?? 0);
    if (operation === 'scale') placement = scalePlacement(placement, first, second ?? first);
  }
  return placement;
}

/** A nested <svg> crops the stretched middle piece of a tall bracket or a long arrow. */
function applyViewport(parent: Placement, node: SvgNode): Placement {
  const viewBox = getViewBox(node);
  const start = translatePlacement(parent, getNumber(node, 'x'), getNumber(node, 'y'));
  const end = translatePlacement(start, viewBox.width, viewBox.height);
  const clip = {
    x: Math.round(Math.min(start.x, end.x)),
    y: Math.round(Math.min(start.y, end.y)),
    width: Math.round(Math.abs(end.x - start.x)),
    height: Math.round(Math.abs(end.y - start.y)),
  };
  return { ...translatePlacement(start, -viewBox.x, -viewBox.y), clip };
}

function formatTransform({ x, y, scaleX, scaleY }: Placement): string {
  const scales = [scaleX, 0, 0, scaleY].map((scale) => Number(scale.toFixed(3)));
  return `matrix(${[...scales, Math.round(x), Math.round(y)].join(' ')})`;
}

function getGeometry(node: SvgNode): Omit<Shape, 'transform'> | null {
  const readNumber = (name: string): number => getNumber(node, name);
  const strokeWidth = readNumber('stroke-width') || TABLE_LINE_WIDTH;
  switch (node.kind) {
    case 'path':
      return node.attributes?.d ? { path: node.attributes.d } : null;
    case 'line':
      return {
        path: `M${readNumber('x1')} ${readNumber('y1')}L${readNumber('x2')} ${readNumber('y2')}`,
        strokeWidth,
      };
    case 'rect': {
      const path = `M${readNumber('x')} ${readNumber('y')}h${readNumber('width')}v${readNumber('height')}H${readNumber('x')}Z`;
      const isFrame = node.attributes?.fill === 'none' || node.attributes?.['data-frame'];
      return isFrame ? { path, strokeWidth } : { path };
    }
    case 'text':
      return { text: node.children?.[0]?.value ?? '', fontSize: readNumber('font-size') };
    default:
      return null;
  }
}

function collectShapes(node: SvgNode, parent: Placement): Shape[] {
  const placement =
    node.kind === 'svg'
      ? applyViewport(parent, node)
      : applyTransform(parent, node.attributes?.transform);
  const geometry = getGeometry(node);
  if (geometry)
    return [{ ...geometry, transform: formatTransform(placement), clip: placement.clip }];
  return (node.children ?? []).flatMap((child) => collectShapes(child, placement));
}

/**
 * Reduces MathJax's SVG to geometry, so that no element, link or style chosen by an author reaches a
 * client. Returns null if the drawing is empty or too large.
 */
export function flattenSvg(root: SvgNode): FlatSvg | null {
  const bounds = getViewBox(root);
  const origin = { x: 0, y: 0, scaleX: 1, scaleY: 1 };
  const shapes = (root.children ?? []).flatMap((child) => collectShapes(child, origin));
  const hasValidSize = [bounds.width, bounds.height].every(
    (dimension) => dimension > 0 && dimension <= MAX_DIMENSION,
  );
  const hasValidCount = shapes.length > 0 && shapes.length <= MAX_SHAPE_COUNT;
  return hasValidSize && hasValidCount ? { bounds, shapes } : null;
}
