import { createHmac } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@quadside/rules/common/durations';
import type { ErrorCode } from '@quadside/rules/errors/types';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { RequestError } from '../errors';
import { deriveKey } from '../services/encryption';
import type { Limits, RateLimit, RateLimitName } from './limits';

/** A concurrency limit has no window from which to compute the delay. */
const DEFAULT_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Never use one inside a transaction: the database store takes a connection of its own. */
interface RateCounter {
  /** Counts one use by `key`, and throws a 429 if that exceeds the limit. */
  consume(key: string): Promise<void>;
  refund(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

export interface Limiter {
  rates: Record<RateLimitName, RateCounter>;
  concurrency: Limits['concurrency'];
  /** Counts an upload of `userId` while `work` runs, or throws a 429 without running it. */
  runUpload<Result>(userId: string, work: () => Promise<Result>): Promise<Result>;
}

export function createLimitError(
  code: ErrorCode,
  retryDelayMs = DEFAULT_RETRY_DELAY_MS,
): RequestError {
  const delayMs = Math.max(retryDelayMs, SECOND_MS);
  return new RequestError(429, code, {
    retryAfterSeconds: Math.ceil(delayMs / SECOND_MS),
    values: { minutes: Math.ceil(delayMs / MINUTE_MS) },
  });
}

function createRateCounter(
  db: Database,
  hmacKey: Buffer,
  name: string,
  { maxCount, windowMs, store, errorCode }: RateLimit,
): RateCounter {
  const options = { keyPrefix: name, points: maxCount, duration: windowMs / SECOND_MS };
  const rateLimiter =
    store === 'memory'
      ? new RateLimiterMemory(options)
      : new RateLimiterPostgres({
          ...options,
          storeClient: db.sequelize,
          storeType: 'sequelize',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
        });

  /** Keeps email addresses, IP addresses and user ids out of the database. */
  function encodeKey(key: string): string {
    return store === 'memory' ? key : createHmac('sha256', hmacKey).update(key).digest('base64url');
  }

  return {
    async consume(key) {
      // Unlike the library's consume, penalty rejects only when the store fails.
      const { consumedPoints, msBeforeNext } = await rateLimiter.penalty(encodeKey(key));
      if (consumedPoints > maxCount) throw createLimitError(errorCode, msBeforeNext);
    },
    async refund(key) {
      await rateLimiter.reward(encodeKey(key));
    },
    async reset(key) {
      await rateLimiter.delete(encodeKey(key));
    },
  };
}

function createUploadLimiter(limits: Limits['concurrency']): Limiter['runUpload'] {
  const activeUploads = new Set<{ userId: string }>();
  return async (userId, work) => {
    const ownCount = [...activeUploads].filter((upload) => upload.userId === userId).length;
    if (ownCount >= limits.uploadsByUser || activeUploads.size >= limits.uploadsByProcess) {
      throw createLimitError('tooManyUploads');
    }
    const upload = { userId };
    activeUploads.add(upload);
    try {
      return await work();
    } finally {
      activeUploads.delete(upload);
    }
  };
}

export function createLimiter(db: Database, appSecret: string, limits: Limits): Limiter {
  const hmacKey = deriveKey(appSecret, 'rate limits');
  const counters = Object.entries(limits.rates).map(([name, limit]) => [
    name,
    createRateCounter(db, hmacKey, name, limit),
  ]);
  return {
    rates: Object.fromEntries(counters) as Limiter['rates'],
    concurrency: limits.concurrency,
    runUpload: createUploadLimiter(limits.concurrency),
  };
}
