import { runCommandLine } from './admin/runCommandLine';
import { runAsClusterPeer } from './admin/runAsClusterPeer';
import { createServices } from './createServices';
import { loadEnvironment, parseSettings } from './settings';

process.exitCode = await runCommandLine(process.argv.slice(2), {
  stdout: process.stdout,
  stderr: process.stderr,
  runWithServices(work) {
    // The log shares standard output with the command's result.
    const settings = parseSettings({ ...loadEnvironment(), LOG_LEVEL: 'warn' });
    return runAsClusterPeer(createServices(settings), work);
  },
});
