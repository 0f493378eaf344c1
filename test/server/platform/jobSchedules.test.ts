import { expect, test } from 'vitest';
import { jobSchedules } from '../../../server/src/jobs/handlers';
import { startJobWorker } from '../../../server/src/jobs/worker';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('the job worker starts and stops with the production schedules', async () => {
  const jobWorker = await startJobWorker(server.services, jobSchedules);

  await expect(jobWorker.stop()).resolves.toBeUndefined();
});
