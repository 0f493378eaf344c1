import { expect, test } from 'vitest';
import { buildSignUp } from '../support/accounts';
import { createApiClient, requireSuccess } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { startDeployment, type Deployment } from './support/deployment';
import { RECOVERY_TIMEOUT_MS } from './support/workload';

/** Signs up through the first process, and returns the address that the code is mailed to. */
async function requestCode({ url }: Deployment) {
  const input = buildSignUp();
  await requireSuccess(createApiClient(url).post('/auth/signup', input));
  return input.email;
}

async function waitForRecipients({ mailbox, db }: Deployment) {
  await waitUntil(
    'the mail queue is empty',
    async () => (await db.models.QueuedMail.count()) === 0,
    RECOVERY_TIMEOUT_MS,
  );
  return mailbox.mails.flatMap(({ recipients }) => recipients);
}

/** Requests a code, and returns its address once a worker is blocked on the SMTP greeting. */
async function startBlockedDelivery(deployment: Deployment) {
  deployment.smtpProxy.hangConnections();
  const email = await requestCode(deployment);
  await waitUntil('a worker connects to SMTP', deployment.smtpProxy.getHungConnectionCount);
  return email;
}

test('mail queued while SMTP is down arrives after it recovers', async () => {
  const deployment = await startDeployment();

  deployment.smtpProxy.refuseConnections();
  const email = await requestCode(deployment);
  await waitUntil('the delivery is rescheduled', async () => {
    const jobs = await deployment.selectRows(
      `SELECT id FROM graphile_worker.jobs WHERE key LIKE 'mail:%' AND run_at > now()`,
    );
    return jobs.length === 1;
  });
  deployment.smtpProxy.forwardConnections();

  expect(await waitForRecipients(deployment)).toEqual([email]);
});

test('another process sends the mail that a killed process was sending', async () => {
  const deployment = await startDeployment();
  const [sendingNode, otherNode] = deployment.nodes;
  await otherNode.killProcess();
  const email = await startBlockedDelivery(deployment);

  await sendingNode.killProcess();
  deployment.smtpProxy.forwardConnections();
  await otherNode.restartProcess();

  expect(await waitForRecipients(deployment)).toEqual([email]);
});

test('a process that lost the database during a job runs that job again', async () => {
  const deployment = await startDeployment();
  const [{ databaseProxy }, otherNode] = deployment.nodes;
  await otherNode.killProcess();
  const email = await startBlockedDelivery(deployment);

  databaseProxy.refuseConnections();
  deployment.smtpProxy.refuseConnections();
  await waitUntil(
    'the process has failed to reconnect repeatedly',
    () => databaseProxy.getRefusedConnectionCount() >= 10,
  );
  databaseProxy.forwardConnections();
  deployment.smtpProxy.forwardConnections();

  expect(await waitForRecipients(deployment)).toEqual([email]);
});
