import { listAllPages } from './pagination';
import type { TestUser } from './users';

/** Returns the results of every page. */
export function searchContent(user: TestUser, q: string, parameters: Record<string, string> = {}) {
  return listAllPages(user, `/search?${new URLSearchParams({ q, ...parameters })}`);
}
