import { requireSuccess, type ApiClient } from './apiClient';

/** Follows a list's cursors to its end. `path` must already have a query string. */
export async function listAllPages(user: ApiClient, path: string) {
  let page = await requireSuccess(user.get(path));
  const items = [...page.items];
  while (page.nextCursor) {
    page = await requireSuccess(user.get(`${path}&cursor=${page.nextCursor}`));
    items.push(...page.items);
  }
  return items;
}
