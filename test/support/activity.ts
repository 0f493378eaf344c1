import { requireSuccess } from './apiClient';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** Waits for the fan-out, and returns the user's items of `kind`, or all of them. */
export async function listActivity(server: TestServer, user: TestUser, kind?: string) {
  await server.waitForJobs();
  const { items } = await requireSuccess(user.get('/activity'));
  return kind ? items.filter((item) => item.kind === kind) : items;
}

export async function listMails(server: TestServer, { email }: TestUser, subjectPattern = /./) {
  await server.waitForJobs();
  return server.mailbox.mails.filter(
    ({ recipients, subject }) => recipients.includes(email) && subjectPattern.test(subject),
  );
}

export function listDigests(server: TestServer, user: TestUser) {
  return listMails(server, user, /you missed/);
}

/** Runs the user's digest, and returns every digest that they have received. */
export async function runDigest(server: TestServer, user: TestUser) {
  await server.waitForJobs();
  await server.runJob('mailDigest', { userId: user.id });
  return listDigests(server, user);
}

export function getUnsubscribeUrl({ headerLines }: { headerLines: string[] }) {
  const header = headerLines.find((line) => line.startsWith('List-Unsubscribe:'));
  return String(header?.match(/<(.+)>/)?.[1]);
}
