import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether "é" is one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: Argon2id with 19 MiB, two passes and one lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Costs one hash even without a `passwordHash`, so its duration does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
