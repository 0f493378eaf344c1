import { hash, hashSync, verify } from '@node-rs/argon2';
import { generateToken } from './tokens';

/** The hash of a random value that is discarded, so no password matches it. */
const UNMATCHABLE_HASH = hashSync(generateToken());

/** Keyboards differ in whether "é" is one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: Argon2id with 19 MiB, two passes and one lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Does the same work without a `passwordHash`, so its duration does not reveal an account. */
export function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  return verify(passwordHash ?? UNMATCHABLE_HASH, normalizePassword(password));
}
