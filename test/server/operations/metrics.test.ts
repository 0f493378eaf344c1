import { expect, test, vi } from 'vitest';
import { findFreePort } from '../../../dev/freePort';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const metricsPort = await findFreePort();
const server = await setUpTestServer({ environment: { METRICS_PORT: String(metricsPort) } });

async function scrapeMetrics() {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

test('the public port serves no metrics', async () => {
  expect((await server.signedOut.get('/metrics')).status).toBe(404);
});

test('requests are counted by route pattern and status', async () => {
  await server.signedOut.get('/posts/1');
  await server.signedOut.get('/posts/2');
  expect(await scrapeMetrics()).toContain(
    'quadside_request_duration_seconds_count{method="GET",route="/posts/:id",status="401"} 2',
  );
});

test('open sockets are counted', async () => {
  await connectSocket(server, await createStudent(server));
  expect(await scrapeMetrics()).toContain('quadside_sockets_connected 1');
});

test('the pool and the queues are reported', async () => {
  const metrics = await scrapeMetrics();
  expect(metrics).toContain('quadside_database_connections{state="waiting"} 0');
  expect(metrics).toContain('quadside_jobs{state="failing"} 0');
  expect(metrics).toContain('quadside_oldest_queued_mail_age_seconds 0');
});

test('a scrape succeeds while the database is down', async () => {
  const runStatement = vi.spyOn(server.db, 'runStatement').mockRejectedValue(new Error('Down'));
  const metrics = await scrapeMetrics();
  runStatement.mockRestore();
  expect(metrics).toMatch(/quadside_jobs\{state="due"\} NaN/i);
});
