/** How long the files of a sealed answer may take to arrive. */
export const SEAL_LIFETIME_MINUTES = 30;

/** A commitment to an answer's content, sent ahead of its files. */
export interface Seal {
  id: string;
  /** The answer counts at this time if exactly the sealed content arrives by `expiresAt`. */
  sealedAt: string;
  expiresAt: string;
}
