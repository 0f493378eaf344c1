import { requireSuccess, type ApiClient } from './apiClient';

/** Follows a list's cursors to its end. `params` are added to the query string of `path`. */
export async function listAllPages(user: ApiClient, path: string, params = {}) {
  const separator = path.includes('?') ? '&' : '?';
  const items = [];
  let cursor = '';
  do {
    const query = new URLSearchParams({ ...params, ...(cursor && { cursor }) });
    const page = await requireSuccess(user.get(path + separator + query));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
