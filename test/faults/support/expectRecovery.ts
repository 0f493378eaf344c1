import { expect } from 'vitest';
import { createApiClient, requireSuccess } from '../../support/apiClient';
import { waitUntil } from '../../support/waitUntil';
import type { Deployment } from './deployment';
import { RECOVERY_TIMEOUT_MS, type Workload } from './workload';

async function expectAnswersIntact(deployment: Deployment, { answerWriters }: Workload) {
  for (const { user, acknowledgedTexts } of answerWriters) {
    const versions = await deployment.selectRows(
      `SELECT version.text, attachment_id AS "attachmentId"
       FROM answers
       JOIN answer_versions version ON version.answer_id = answers.id
       LEFT JOIN attachment_links ON owner_id = version.id
       WHERE student_id = $1 ORDER BY version_number`,
      [user.id],
    );
    expect(versions.map(({ text }) => text)).toEqual(acknowledgedTexts);
    for (const { text, attachmentId } of versions) {
      expect(String(await requireSuccess(user.get(`/attachments/${attachmentId}`)))).toBe(text);
    }
  }
  const unclaimedFiles = await deployment.selectRows(
    'SELECT id FROM attachments WHERE id NOT IN (SELECT attachment_id FROM attachment_links)',
  );
  expect(unclaimedFiles).toEqual([]);
}

async function expectMessagesIntact(deployment: Deployment, workload: Workload) {
  const messages = await deployment.selectRows('SELECT * FROM messages ORDER BY sequence');
  expect(messages.map(({ sequence }) => sequence)).toEqual(messages.map((_, index) => index + 1));

  for (const { user, acknowledgedTexts } of workload.messageWriters) {
    const sentMessages = messages.filter((message) => message.sender_id === user.id);
    expect(sentMessages.map(({ text }) => text)).toEqual(acknowledgedTexts);
    const { items } = await requireSuccess(user.get('/conversations'));
    expect(items[0].lastChangeNumber).toBe(messages.length);
  }

  for (const { client, receivedSequences } of workload.devices) {
    await waitUntil(
      'the device has every message',
      () => {
        client.retryConnection();
        return receivedSequences.size === messages.length;
      },
      RECOVERY_TIMEOUT_MS,
    );
  }
}

/** Ends `workload`, and asserts that each acknowledged write is stored once, in order and whole. */
export async function expectRecovery(deployment: Deployment, workload: Workload) {
  for (const { url } of deployment.nodes) {
    await waitUntil(
      `${url} is ready`,
      async () => (await createApiClient(url).get('/health')).status === 200,
      RECOVERY_TIMEOUT_MS,
    );
  }
  await workload.waitForProgress();
  await workload.stop();

  expect(workload.failures.filter(({ status }) => status !== 503)).toEqual([]);
  await expectAnswersIntact(deployment, workload);
  await expectMessagesIntact(deployment, workload);
}
