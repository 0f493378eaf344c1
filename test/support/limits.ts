import { getLimits, type Limits, type RateLimitName } from '../../server/src/limits/limits';
import type { Settings } from '../../server/src/settings';

/** Maximum counts by limit name. `all` applies to every limit that is not named. */
export type LimitOverrides = Partial<
  Record<RateLimitName | keyof Limits['concurrency'] | 'all', number>
>;

export function overrideLimits(settings: Settings, overrides: LimitOverrides = {}) {
  const { rates, concurrency } = structuredClone(getLimits(settings));
  for (const name of Object.keys(rates) as RateLimitName[]) {
    rates[name].maxCount = overrides[name] ?? overrides.all ?? rates[name].maxCount;
  }
  for (const name of Object.keys(concurrency) as (keyof typeof concurrency)[]) {
    concurrency[name] = overrides[name] ?? overrides.all ?? concurrency[name];
  }
  return { rates, concurrency };
}
