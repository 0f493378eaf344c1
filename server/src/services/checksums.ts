import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';

/** Returns the digest in lower-case hexadecimal. */
export async function computeSha256(content: Readable): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex');
}
