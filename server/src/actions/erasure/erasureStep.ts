import type { Context } from '../../context';

export interface DeletedUser {
  id: string;
  /** Empty once the profile has been erased. */
  email: string;
  deletionRequestedAt: Date;
}

/**
 * Erases what one area stores about `user`. The users row stays, so nothing cascades from it.
 * A step runs outside a transaction and more than once, so it must be idempotent.
 */
export type ErasureStep = (context: Context, user: DeletedUser) => Promise<void>;
