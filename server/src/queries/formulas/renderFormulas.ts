import { SECOND_MS } from '@quadside/rules/common/durations';
import type { FormulaSource, RenderedFormulas } from '@quadside/rules/markup/types';
import type { Context } from '../../context';

// Shorter than the app's request timeout by more than the time limit of one formula.
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_TOTAL_SHAPE_COUNT = 10_000;

export async function renderFormulas(
  { typesetter }: Context,
  sources: FormulaSource[],
): Promise<RenderedFormulas> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const pathIndexes = new Map<string, number>();
  const drawings: RenderedFormulas['drawings'] = sources.map(() => null);
  let shapeCount = 0;

  function getPathIndex(path: string): number {
    const index = pathIndexes.get(path) ?? pathIndexes.size;
    pathIndexes.set(path, index);
    return index;
  }

  // One formula at a time, so that concurrent requests alternate on the worker.
  for (const [index, source] of sources.entries()) {
    const svg = await typesetter.typesetFormula(source, signal);
    if (!svg) continue;
    shapeCount += svg.shapes.length;
    if (shapeCount > MAX_TOTAL_SHAPE_COUNT) break;
    const shapes = svg.shapes.map(({ path, ...shape }) =>
      path === undefined ? shape : { ...shape, pathIndex: getPathIndex(path) },
    );
    drawings[index] = { bounds: svg.bounds, shapes };
  }
  return { paths: [...pathIndexes.keys()], drawings };
}
