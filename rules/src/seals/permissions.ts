/** `expiresAt` is null if there is no seal. */
export function isSealActive(expiresAt: Date | string | null, now: Date): boolean {
  return expiresAt !== null && now <= new Date(expiresAt);
}
