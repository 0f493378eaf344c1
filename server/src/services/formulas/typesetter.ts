import { MINUTE_MS, SECOND_MS } from '@quadside/rules/common/durations';
import type { FormulaSource } from '@quadside/rules/markup/types';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { createTaskWorker } from '../taskWorker';
import { flattenSvg, type FlatSvg, type SvgNode } from './flattenSvg';

const WORKER_OPTIONS = {
  scriptUrl: new URL('formulaWorker.js', import.meta.url),
  heapMegabytes: 256,
  taskTimeoutMs: 3 * SECOND_MS,
};
const MAX_CACHE_CHARACTERS = 32 * 1024 * 1024;
// A valid formula can time out while the processor is busy, so a failure is not kept for good.
const FAILURE_CACHE_MS = 10 * MINUTE_MS;

export interface Typesetter {
  /** Resolves to null if `source` is invalid, exceeds a limit, or is still queued at `signal`. */
  typesetFormula(source: FormulaSource, signal: AbortSignal): Promise<FlatSvg | null>;
  stop(): Promise<void>;
}

/** Runs MathJax on a worker thread, and caches its drawings. */
export function createTypesetter(logger: Logger): Typesetter {
  const worker = createTaskWorker<FormulaSource, SvgNode | null>(WORKER_OPTIONS, logger);
  // Formulas wait here and not in the worker, so that each checks the cache when its turn comes.
  const enqueueFormula = pLimit(1);
  const cache = new LRUCache<string, { svg: FlatSvg | null }>({
    maxSize: MAX_CACHE_CHARACTERS,
    sizeCalculation: (result, key) => key.length + JSON.stringify(result).length,
  });

  async function cacheDrawing(key: string, source: FormulaSource): Promise<void> {
    try {
      const root = await worker.runTask(source);
      cache.set(key, { svg: root && flattenSvg(root) });
    } catch (error) {
      logger.warn({ err: error }, 'Formula could not be typeset');
      cache.set(key, { svg: null }, { ttl: FAILURE_CACHE_MS });
    }
  }

  return {
    async typesetFormula(source, signal) {
      const key = `${source.display}:${source.tex}`;
      if (!cache.has(key) && !signal.aborted) {
        await enqueueFormula(async () => {
          // Every reader of a new post requests the same formulas at the same time.
          if (!cache.has(key) && !signal.aborted) await cacheDrawing(key, source);
        });
      }
      return cache.get(key)?.svg ?? null;
    },
    stop: () => enqueueFormula(worker.stop),
  };
}
