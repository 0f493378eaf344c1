import { DAY_MS, SECOND_MS } from '../common/durations';

/** A transfer may take any length of time, but fails after this long without progress. */
export const TRANSFER_IDLE_TIMEOUT_MS = 15 * SECOND_MS;

/** How long the server keeps an upload that no post or answer has claimed. */
export const UNCLAIMED_LIFETIME_MS = DAY_MS;
