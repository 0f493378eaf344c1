import { expect, test, vi } from 'vitest';
import { enqueueMail } from '../../../server/src/actions/mail/mailQueue';
import { JOB_CONCURRENCY } from '../../../server/src/jobs/worker';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';
import { ACCEPT_JOB_RESULTS_SQL, REFUSE_JOB_RESULTS_SQL } from './jobResults';

const MAIL = { to: 'jun@uni.example', subject: 'Receipt', text: 'Your answer was received.' };

const sendMail = vi.fn(async () => {});
const server = await setUpTestServer({ services: { mailer: { sendMail } } });

/** Starts as many jobs as can run at once, and returns a function for each that ends it. */
async function startBlockedJobs() {
  const jobResolvers: (() => void)[] = [];
  for (let index = 0; index < JOB_CONCURRENCY; index += 1) {
    sendMail.mockImplementationOnce(() => new Promise((resolve) => jobResolvers.push(resolve)));
    await enqueueMail(server.createContext(), MAIL);
  }
  await waitUntil('every job is running', () => jobResolvers.length === JOB_CONCURRENCY);
  return jobResolvers;
}

test('a new job runs after the results of several jobs could not be recorded', async () => {
  const logError = vi.spyOn(server.services.logger, 'error');
  await server.selectRows(REFUSE_JOB_RESULTS_SQL);
  for (const finishJob of await startBlockedJobs()) {
    logError.mockClear();
    finishJob();
    await waitUntil('the failure is logged', () => logError.mock.calls.length > 0);
  }
  await server.selectRows(ACCEPT_JOB_RESULTS_SQL);

  await enqueueMail(server.createContext(), MAIL);

  await expect.poll(() => sendMail, { timeout: 30_000 }).toHaveBeenCalledTimes(JOB_CONCURRENCY + 1);
});
