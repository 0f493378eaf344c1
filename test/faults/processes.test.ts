import { test } from 'vitest';
import { startDeployment } from './support/deployment';
import { expectRecovery } from './support/expectRecovery';
import { startWorkload } from './support/workload';

const KILL_COUNT = 20;

test(`no write is lost or repeated when a process is killed ${KILL_COUNT} times`, async () => {
  const deployment = await startDeployment();
  const workload = await startWorkload(deployment);
  const [, node] = deployment.nodes;

  for (let round = 0; round < KILL_COUNT; round += 1) {
    await workload.waitForProgress();
    await node.killProcess();
    await node.restartProcess();
  }

  await expectRecovery(deployment, workload);
});
