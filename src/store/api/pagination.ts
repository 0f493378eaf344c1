import type { Page } from '@quadside/rules/common/pagination';

/** The page parameter of every list. Null requests the first page. */
export type Cursor = string | null;

/** The cached data of an infinite query. */
export interface PagedData<Item> {
  pages: Page<Item>[];
}

type ItemPredicate<Item> = (item: Item) => boolean;

/** The `infiniteQueryOptions` of every list. */
export const pagedQueryOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
  // A refetch costs one request however far the list was scrolled.
  refetchCachedPages: false,
};

export function flattenPages<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The `keyExtractor` of a list whose items have an `id`. */
export function getItemId(item: { id: string }): string {
  return item.id;
}

// The functions below mutate the Immer draft that `updateQueryData` provides.

export function patchPagedItem<Item extends object>(
  data: PagedData<Item>,
  isTarget: ItemPredicate<Item>,
  changes: Partial<Item> | ((item: Item) => Partial<Item>),
): void {
  const item = flattenPages(data).find(isTarget);
  if (item) Object.assign(item, typeof changes === 'function' ? changes(item) : changes);
}

/** Unlike patchPagedItem, also drops the fields that `item` no longer has. */
export function replacePagedItem<Item extends { id: string }>(
  data: PagedData<Item>,
  item: Item,
): void {
  for (const page of data.pages) {
    const index = page.items.findIndex(({ id }) => id === item.id);
    if (index !== -1) page.items[index] = item;
  }
}

export function removePagedItem<Item>(data: PagedData<Item>, isTarget: ItemPredicate<Item>): void {
  for (const page of data.pages) {
    const index = page.items.findIndex(isTarget);
    if (index !== -1) page.items.splice(index, 1);
  }
}

/**
 * Does nothing if the item is already cached, or if `position` is `end` and the last page has not
 * been loaded, since that page will contain the item.
 */
export function insertPagedItem<Item extends { id: string }>(
  data: PagedData<Item>,
  item: Item,
  position: 'start' | 'end',
): void {
  if (flattenPages(data).some(({ id }) => id === item.id)) return;
  const lastPage = data.pages.at(-1);
  if (position === 'start') data.pages[0]?.items.unshift(item);
  else if (lastPage?.nextCursor === null) lastPage.items.push(item);
}
