import { contentSearchQuerySchema } from '@quadside/rules/search/schemas';
import { defineRoute, type Route } from '../http/defineRoute';
import { searchContent } from '../queries/search/searchContent';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/search',
    summary: 'Search posts, comments and file names in one or all of my forums, newest first',
    query: contentSearchQuerySchema,
    handle: (context, { query }) => searchContent(context, query),
  }),
];
