import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Finds an unused loopback port, for a server that must know its own URL before it listens. */
export function findFreePort(): Promise<number> {
  // Below the ephemeral range, so that the system cannot assign it to another socket meanwhile.
  return getPort({ host: '127.0.0.1', port: randomInt(20_000, 32_768) });
}
