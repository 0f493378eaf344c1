import { rm } from 'node:fs/promises';
import type { TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { listFilePaths } from './access/snapshot';
import { listTables } from './access/tables';

/** Deletes every row, job, file and mail, and closes every socket. */
export async function resetTestServer(server: TestServer) {
  server.clock.reset();
  server.services.socketServer.local.disconnectSockets(true);
  await server.waitForJobs();
  await server.services.events.flush();

  const tableNames = [...(await listTables(server)).map(({ name }) => name), 'rate_limits'];
  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  const deletions = tableNames.map((name) => `deleted_${name} AS (DELETE FROM ${name})`);
  await server.db.runTransaction(async () => {
    await server.selectRows(`WITH ${deletions.join()} SELECT`);
    await server.selectRows(
      'SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
    );
  });

  await Promise.all(listFilePaths(server).map((filePath) => rm(filePath)));
  server.mailbox.mails.length = 0;
  // After an admin command, events pass through PostgreSQL until the next cluster heartbeat.
  await waitUntil('the server has no peer', () => !server.services.events.mayBeConnected('nobody'));
}
