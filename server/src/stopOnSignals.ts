import { SECOND_MS } from '@quadside/rules/common/durations';
import type { ServerServices } from './context';
import type { RunningServer } from './createServer';

// For running jobs and the database pool, after SHUTDOWN_TIMEOUT_SECONDS has cut off requests.
const CLEANUP_TIMEOUT_MS = 5 * SECOND_MS;

/** On SIGINT or SIGTERM, stops `server` and exits, even if a dependency does not respond. */
export function stopOnSignals(server: RunningServer, { settings, logger }: ServerServices): void {
  const timeoutMs = settings.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS + CLEANUP_TIMEOUT_MS;
  let isStopping = false;

  function exitWithError(error: unknown): void {
    logger.error({ err: error }, 'Server did not stop cleanly');
    process.exit(1);
  }

  function handleSignal(signal: NodeJS.Signals): void {
    // npm forwards a signal that its whole process group has already received.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Server is stopping');
    setTimeout(() => exitWithError(new Error(`Stop exceeded ${timeoutMs} ms`)), timeoutMs);
    server.stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
