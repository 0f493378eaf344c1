import {
  flattenPages,
  getItemId,
  insertPagedItem,
  patchPagedItem,
  removePagedItem,
} from '../../../src/store/api/pagination';

function createPages(lastCursor: string | null = null) {
  return {
    pages: [
      { items: [{ id: 'a', count: 0 }], nextCursor: 'page-2' },
      { items: [{ id: 'b', count: 0 }], nextCursor: lastCursor },
    ],
  };
}

test('an item on a later page is patched', () => {
  const data = createPages();

  patchPagedItem(
    data,
    ({ id }) => id === 'b',
    ({ count }) => ({ count: count + 1 }),
  );

  expect(flattenPages(data).map(({ count }) => count)).toEqual([0, 1]);
});

test('an item on a later page is removed', () => {
  const data = createPages();

  removePagedItem(data, ({ id }) => id === 'b');

  expect(flattenPages(data).map(getItemId)).toEqual(['a']);
});

test.each([
  ['at the start', 'c', 'start', null, ['c', 'a', 'b']],
  ['at the end of a complete list', 'c', 'end', null, ['a', 'b', 'c']],
  ['at the end of an incomplete list', 'c', 'end', 'page-3', ['a', 'b']],
  ['an item that is already cached', 'b', 'start', null, ['a', 'b']],
] as const)('inserting %s', (_description, id, position, lastCursor, expectedIds) => {
  const data = createPages(lastCursor);

  insertPagedItem(data, { id, count: 0 }, position);

  expect(flattenPages(data).map(getItemId)).toEqual(expectedIds);
});
