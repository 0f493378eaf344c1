import { expect, test } from 'vitest';
import { SAMPLE_PDF, uploadFile } from '../../support/files';
import { deleteMessage, sendMessage, setUpConversation } from '../../support/messages';
import { sendReport } from '../../support/safety';
import { runAdmin } from '../admin/runAdmin';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function setUpReport(text: string) {
  const { sender, recipient, conversation } = await setUpConversation(server);
  await sendMessage(sender, conversation, 'An unreported message');
  const attachmentIds = [(await uploadFile(sender, SAMPLE_PDF)).id];
  const message = await sendMessage(sender, conversation, text, { attachmentIds });
  await sendReport(recipient, 'message', message, { reason: 'harassment', note: 'Every night' });
  return { sender, recipient, conversation, message };
}

async function listReports() {
  return (await runAdmin(server, ['list-reports'])).stdout;
}

test('the operator reads the reported message and no other', async () => {
  const { sender, recipient, message } = await setUpReport('Answer me');
  const output = await listReports();
  expect(output).toContain(`id\t${message.id}\nreporter\t${recipient.email}`);
  expect(output).toContain(`reason\tharassment\nnote\tEvery night\nsender\t${sender.email}`);
  expect(output).toContain(`text\tAnswer me\nfile\t${SAMPLE_PDF.fileName}\n`);
  expect(output).not.toContain('An unreported message');
});

test('deleting a message does not remove it from its report', async () => {
  const { sender, message } = await setUpReport('I regret this');
  await deleteMessage(sender, message);
  expect(await listReports()).toContain('I regret this');
});

test('a message cannot forge a line or drive the terminal', async () => {
  await setUpReport('Hi\nsender\tdean@uni.example\u001b[2J');
  expect(await listReports()).toContain('text\tHi sender dean@uni.example [2J\n');
});

test('close-report deletes the report', async () => {
  const { message } = await setUpReport('Dealt with');
  expect((await runAdmin(server, ['close-report', message.id])).exitCode).toBe(0);
  expect(await listReports()).not.toContain('Dealt with');
});

test('close-report names an unknown id', async () => {
  expect(await runAdmin(server, ['close-report', '7'])).toMatchObject({
    exitCode: 1,
    stderr: 'No open report has the id "7"\n',
  });
});

test('a deleted message cannot be reported', async () => {
  const { sender, recipient, conversation } = await setUpConversation(server);
  const message = await deleteMessage(sender, await sendMessage(sender, conversation));
  const { body } = await recipient.put(`/messages/${message.id}/report`, { reason: 'spam' });
  expect(body.error.code).toBe('messageDeleted');
});
