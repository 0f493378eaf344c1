import { expect, test } from 'vitest';
import { startDeployment } from './support/deployment';
import { expectRecovery } from './support/expectRecovery';
import { startWorkload } from './support/workload';

test('uploads get 503 while the file store refuses writes, and no answer lacks its file', async () => {
  const deployment = await startDeployment();
  const workload = await startWorkload(deployment);

  await deployment.files.refuseWrites();
  expect((await workload.waitForFailure('upload')).status).toBe(503);
  await deployment.files.acceptWrites();

  await expectRecovery(deployment, workload);
});
