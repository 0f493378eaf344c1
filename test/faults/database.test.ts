import { expect, test } from 'vitest';
import { createStudent } from '../support/users';
import { startDeployment } from './support/deployment';
import { expectRecovery } from './support/expectRecovery';
import { startWorkload } from './support/workload';

const OUTAGE_COUNT = 5;

test('callers get 503 while the database refuses connections, and lose nothing', async () => {
  const deployment = await startDeployment();
  const workload = await startWorkload(deployment);
  const student = await createStudent(deployment);

  for (let round = 0; round < OUTAGE_COUNT; round += 1) {
    for (const { databaseProxy } of deployment.nodes) databaseProxy.refuseConnections();
    expect((await student.get('/forums')).status).toBe(503);
    for (const { databaseProxy } of deployment.nodes) databaseProxy.forwardConnections();
    await workload.waitForProgress();
  }

  await expectRecovery(deployment, workload);
});

test('callers get 503 while the database hangs, and lose nothing', async () => {
  const deployment = await startDeployment();
  const workload = await startWorkload(deployment);

  for (const { databaseProxy } of deployment.nodes) databaseProxy.hangConnections();
  expect((await workload.waitForFailure('message')).status).toBe(503);
  for (const { databaseProxy } of deployment.nodes) databaseProxy.forwardConnections();

  await expectRecovery(deployment, workload);
});

test('clients of a process that lost the database catch up on what its peer stored', async () => {
  const deployment = await startDeployment();
  const workload = await startWorkload(deployment);
  const [, { databaseProxy }] = deployment.nodes;

  databaseProxy.refuseConnections();
  await workload.waitForProgress();
  databaseProxy.forwardConnections();

  await expectRecovery(deployment, workload);
});
