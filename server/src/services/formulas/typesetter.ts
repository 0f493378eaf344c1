import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@quadside/rules/common/durations';
import type { FormulaSource } from '@quadside/rules/markup/types';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { flattenSvg, type FlatSvg, type SvgNode } from './flattenSvg';

const WORKER_URL = new URL('formulaWorker.js', import.meta.url);
const WORKER_HEAP_MEGABYTES = 256;
const FORMULA_TIMEOUT_MS = 3 * SECOND_MS;
const MAX_CACHE_CHARACTERS = 32 * 1024 * 1024;

export interface Typesetter {
  /** Resolves to null if `source` is invalid, exceeds a limit, or is still queued at `signal`. */
  typesetFormula(source: FormulaSource, signal: AbortSignal): Promise<FlatSvg | null>;
  stop(): Promise<void>;
}

/** Runs MathJax on one worker thread, which starts with the first formula. */
export function createTypesetter(logger: Logger): Typesetter {
  const enqueueTask = pLimit(1);
  const cache = new LRUCache<string, { svg: FlatSvg | null }>({
    maxSize: MAX_CACHE_CHARACTERS,
    sizeCalculation: (result, key) => key.length + JSON.stringify(result).length,
  });
  let worker: Worker | undefined;

  async function startWorker(): Promise<Worker> {
    const newWorker = new Worker(WORKER_URL, {
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
    });
    newWorker.on('error', (error) => logger.warn({ err: error }, 'Formula worker failed'));
    await once(newWorker, 'message');
    return newWorker;
  }

  async function stopWorker(): Promise<void> {
    await worker?.terminate();
    worker = undefined;
  }

  async function runWorker(source: FormulaSource): Promise<FlatSvg | null> {
    worker ??= await startWorker();
    worker.postMessage(source);
    try {
      const [root] = await once(worker, 'message', {
        signal: AbortSignal.timeout(FORMULA_TIMEOUT_MS),
      });
      return root ? flattenSvg(root as SvgNode) : null;
    } catch (error) {
      logger.warn({ err: error }, 'Formula exceeded its time or memory limit');
      await stopWorker();
      return null;
    }
  }

  return {
    async typesetFormula(source, signal) {
      const key = `${source.display}:${source.tex}`;
      if (!cache.has(key) && !signal.aborted) {
        await enqueueTask(async () => {
          // Every reader of a new post requests the same formulas at the same time.
          if (cache.has(key) || signal.aborted) return;
          cache.set(key, { svg: await runWorker(source) });
        });
      }
      return cache.get(key)?.svg ?? null;
    },
    stop: () => enqueueTask(stopWorker),
  };
}
