import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Derives an independent key from `secret` for each `purpose`. */
export function deriveKey(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptText(key: Buffer, text: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]);
}

/** Throws if `payload` was altered or was encrypted with another key. */
export function decryptText(key: Buffer, payload: Buffer): string {
  const decipher = createDecipheriv(ALGORITHM, key, payload.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(payload.subarray(-TAG_BYTES));
  const ciphertext = payload.subarray(NONCE_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
}
