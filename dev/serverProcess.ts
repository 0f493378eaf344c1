import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../server/src/settings';
import { findFreePort } from './freePort';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

// As in `npm run serve`. Node 24 otherwise grows its young generation several times larger.
const SERVE_NODE_ARGUMENTS = ['--max-semi-space-size=16'];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Runs `scriptPath` in a child process on a loopback port, and waits until /health succeeds. */
export async function startServerProcess(
  scriptPath: string,
  environment: Environment,
  nodeArguments = SERVE_NODE_ARGUMENTS,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...nodeArguments, scriptPath], {
    env: { PUBLIC_URL: url, ...environment, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (isRunning(child) && child.kill(signal)) await once(child, 'exit');
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return { url, child, stop };
    await sleep(POLL_INTERVAL_MS);
  }
  await stop('SIGKILL');
  throw new Error(`${scriptPath} did not become ready on port ${port}`);
}
