import { expect, test, vi } from 'vitest';
import { enqueueJob } from '../../../server/src/db/jobQueue';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { db } = server;

async function runAndRollBack(work) {
  const transaction = db.runTransaction(async () => {
    await work();
    throw new Error('forced rollback');
  });
  await expect(transaction).rejects.toThrow('forced rollback');
}

test('a nested transaction rolls back with the outer one', async () => {
  await runAndRollBack(() => db.runTransaction(() => createStudent(server, 'Rolled Back')));
  expect(await db.models.User.count({ where: { name: 'Rolled Back' } })).toBe(0);
});

test('a job is not queued when its transaction rolls back', async () => {
  const options = { delayMs: 60_000, key: 'rolled-back' };
  await runAndRollBack(() => enqueueJob(db, 'deleteExpiredSessions', {}, options));
  expect(
    await server.selectRows(`SELECT id FROM graphile_worker.jobs WHERE key = 'rolled-back'`),
  ).toEqual([]);
});

test('a commit callback does not run after a rollback', async () => {
  const callback = vi.fn();
  await runAndRollBack(async () => db.runAfterCommit(callback));
  expect(callback).not.toHaveBeenCalled();
});

test('a commit callback runs only after the commit', async () => {
  const callback = vi.fn();
  await db.runTransaction(async () => {
    db.runAfterCommit(callback);
    expect(callback).not.toHaveBeenCalled();
  });
  expect(callback).toHaveBeenCalledOnce();
});
