import { setTimeout as sleep } from 'node:timers/promises';

const MIN_POLL_INTERVAL_MS = 4;
const MAX_POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
) {
  const deadline = Date.now() + timeoutMs;
  let intervalMs = MIN_POLL_INTERVAL_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(intervalMs);
    intervalMs = Math.min(2 * intervalMs, MAX_POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
