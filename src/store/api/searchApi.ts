import type { Page } from '@quadside/rules/common/pagination';
import type { SearchResult } from '@quadside/rules/search/types';
import { baseApi } from './baseApi';
import { pagedQueryOptions, type Cursor } from './pagination';

const searchApi = baseApi.enhanceEndpoints({ addTagTypes: ['Post'] }).injectEndpoints({
  endpoints: (build) => ({
    searchContent: build.infiniteQuery<Page<SearchResult>, { q: string; forumId?: string }, Cursor>(
      {
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/search',
          params: { ...queryArg, cursor: pageParam },
        }),
        // Invalidated when a membership ends.
        providesTags: ['Post'],
        // No event patches results, so a cached one could show text that has since been removed.
        keepUnusedDataFor: 0,
      },
    ),
  }),
});

export const { useSearchContentInfiniteQuery } = searchApi;
