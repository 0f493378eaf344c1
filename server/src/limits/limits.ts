import { HOUR_MS, MINUTE_MS } from '@quadside/rules/common/durations';
import type { ErrorCode } from '@quadside/rules/errors/types';
import type { Settings } from '../settings';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** `database` counts across processes and restarts; `memory` costs no statement. */
  store: 'database' | 'memory';
  errorCode: ErrorCode;
}

export type RateLimitName =
  | 'passwordGuessesByEmailAndIp'
  | 'passwordGuessesByEmail'
  | 'passwordGuessesByUser'
  | 'codeGuessesByEmailAndIp'
  | 'codeGuessesByEmail'
  | 'joinCodeGuessesByUser'
  | 'guessesByIp'
  | 'mailsByEmailAndIp'
  | 'mailsByEmail'
  | 'mailsByIp'
  | 'writesByUser'
  | 'sheetsByUser'
  | 'socketEventsByUser';

/** How many of each may exist at once in one process. */
const CONCURRENCY_LIMITS = {
  uploadsByUser: 20,
  uploadsByProcess: 2_000,
  socketsByUser: 50,
  pendingEventsBySocket: 100,
};

/** Parsing a sheet costs far more than an ordinary write. */
const WRITES_PER_SHEET = 40;

export interface Limits {
  rates: Record<RateLimitName, RateLimit>;
  concurrency: typeof CONCURRENCY_LIMITS;
}

function defineGuessLimit(maxCount: number, windowMs: number): RateLimit {
  return { maxCount, windowMs, store: 'database', errorCode: 'tooManyAttempts' };
}

function defineMailLimit(maxCount: number, windowMs: number): RateLimit {
  return { maxCount, windowMs, store: 'database', errorCode: 'tooManyMails' };
}

function defineRequestLimit(maxCount: number): RateLimit {
  return { maxCount, windowMs: MINUTE_MS, store: 'memory', errorCode: 'tooManyRequests' };
}

/**
 * Each `ByEmail` limit is more than twice its `ByEmailAndIp` limit, so that one IP address cannot
 * exhaust it even across a window boundary. `ByIp` limits are high because a campus shares one.
 */
export function getLimits({ WRITES_PER_MINUTE }: Settings): Limits {
  return {
    rates: {
      passwordGuessesByEmailAndIp: defineGuessLimit(10, 15 * MINUTE_MS),
      passwordGuessesByEmail: defineGuessLimit(50, 15 * MINUTE_MS),
      passwordGuessesByUser: defineGuessLimit(10, 15 * MINUTE_MS),
      codeGuessesByEmailAndIp: defineGuessLimit(10, HOUR_MS),
      codeGuessesByEmail: defineGuessLimit(25, HOUR_MS),
      joinCodeGuessesByUser: defineGuessLimit(10, 10 * MINUTE_MS),
      guessesByIp: defineGuessLimit(3_000, MINUTE_MS),
      mailsByEmailAndIp: defineMailLimit(10, HOUR_MS),
      mailsByEmail: defineMailLimit(25, HOUR_MS),
      mailsByIp: defineMailLimit(5_000, 15 * MINUTE_MS),
      writesByUser: defineRequestLimit(WRITES_PER_MINUTE),
      sheetsByUser: defineRequestLimit(Math.ceil(WRITES_PER_MINUTE / WRITES_PER_SHEET)),
      socketEventsByUser: defineRequestLimit(WRITES_PER_MINUTE),
    },
    concurrency: CONCURRENCY_LIMITS,
  };
}
