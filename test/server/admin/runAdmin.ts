import { runAsClusterPeer } from '../../../server/src/admin/runAsClusterPeer';
import { runCommandLine } from '../../../server/src/admin/runCommandLine';
import { createServices } from '../../../server/src/createServices';
import type { TestServer } from '../../support/testServer';

/** Runs a command on services of its own, as a separate process does. */
export async function runAdmin(server: TestServer, args: string[], settingOverrides = {}) {
  const output = { stdout: '', stderr: '' };
  const settings = { ...server.services.settings, ...settingOverrides };
  const exitCode = await runCommandLine(args, {
    stdout: { write: (text) => (output.stdout += text) },
    stderr: { write: (text) => (output.stderr += text) },
    runWithServices: (work) => runAsClusterPeer(createServices(settings), work),
  });
  return { exitCode, ...output };
}
