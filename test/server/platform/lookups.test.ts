import { expect, test } from 'vitest';
import { defineLookup } from '../../../server/src/db/lookups';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { db } = server;

const squareLookup = defineLookup<{ square: number }>(
  'value integer',
  'SELECT key.value * key.value AS square WHERE key.value > 0',
);

async function findSquare(value: unknown) {
  return (await db.runLookup(squareLookup, { value }))?.square;
}

test('each concurrent lookup gets the row of its own key', async () => {
  expect(await Promise.all([3, -1, 2, 3].map(findSquare))).toEqual([9, undefined, 4, 9]);
});

test('concurrent lookups share one statement', async () => {
  const statements = await server.recordStatements(() => Promise.all([1, 2, 3].map(findSquare)));
  expect(statements).toHaveLength(1);
});

test('a lookup does not join a statement that was already sent', async () => {
  const statements = await server.recordStatements(async () => {
    const earlierLookup = findSquare(2);
    await new Promise((resolve) => setImmediate(resolve));
    await Promise.all([earlierLookup, findSquare(2)]);
  });
  expect(statements).toHaveLength(2);
});

test('a failed batch does not affect the next', async () => {
  await expect(findSquare('two')).rejects.toThrow('invalid input syntax');
  expect(await findSquare(2)).toBe(4);
});

test('a lookup is refused inside a transaction', async () => {
  await expect(db.runTransaction(() => findSquare(2))).rejects.toThrow('in a transaction');
});
