import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { startSmtpMailbox } from '../../../dev/mailbox/smtpMailbox';
import { takeMail } from '../../support/accounts';
import { setUpTestServer } from '../setUpTestServer';
import { runAdmin } from './runAdmin';

const server = await setUpTestServer();

test('every usage line of the help is in the documentation', async () => {
  const { stdout } = await runAdmin(server, []);
  const usageLines = stdout.match(/(?<=^ {2})\S.*/gm) ?? [];
  const documentation = await readFile('docs/administration.md', 'utf8');
  expect(usageLines).toContain('suspend <email>');
  expect(usageLines.filter((line) => !documentation.includes(line))).toEqual([]);
});

test.each([
  [['ban'], 2, 'Unknown command "ban"'],
  [['suspend'], 2, 'suspend <email>'],
  [['suspend', 'mia@uni.example', '--dry-run'], 2, 'suspend <email>'],
  [['delete-account', 'mia@uni.example', '--confirm=false'], 2, 'delete-account <email>'],
  [['suspend', 'mia@uni.example'], 1, 'No account has the email address "mia@uni.example"'],
  [['set-role', 'mia@uni.example', 'dean'], 1, '<role> must be student or lecturer'],
  [['find-account', '%'], 1, 'Nothing matches "%"'],
])('%j exits with %d and names the cause', async (args, exitCode, message) => {
  expect(await runAdmin(server, args)).toEqual({
    exitCode,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('send-test-mail delivers a mail', async () => {
  await runAdmin(server, ['send-test-mail', 'it@uni.example']);
  expect((await takeMail(server, 'it@uni.example')).subject).toBe('Quadside test email');
});

test('send-test-mail names SMTP_URL when the mail server is down', async () => {
  const mailbox = await startSmtpMailbox();
  await mailbox.stop();
  const result = await runAdmin(server, ['send-test-mail', 'it@uni.example'], {
    SMTP_URL: mailbox.smtpUrl,
  });
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('SMTP_URL') });
});
