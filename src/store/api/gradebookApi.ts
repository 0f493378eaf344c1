import { MAX_PAGE_SIZE } from '@quadside/rules/common/pagination';
import type { GradebookPage, OwnGrades } from '@quadside/rules/gradebook/types';
import { baseApi } from './baseApi';
import { pagedQueryOptions, type Cursor } from './pagination';

const gradebookApi = baseApi.enhanceEndpoints({ addTagTypes: ['OwnAnswer'] }).injectEndpoints({
  endpoints: (build) => ({
    getGradebook: build.infiniteQuery<
      GradebookPage,
      { forumId: string; searchText: string },
      Cursor
    >({
      // Keeps the scroll position when a teacher returns from grading a cell.
      infiniteQueryOptions: { ...pagedQueryOptions, refetchCachedPages: true },
      query: ({ queryArg: { forumId, searchText }, pageParam }) => ({
        url: `/forums/${forumId}/gradebook`,
        params: { q: searchText || undefined, cursor: pageParam, limit: MAX_PAGE_SIZE },
      }),
    }),
    getOwnGrades: build.query<OwnGrades, string>({
      query: (forumId) => ({ url: `/forums/${forumId}/grades` }),
      providesTags: (result) =>
        result?.grades.map(({ postId }) => ({ type: 'OwnAnswer', id: postId })) ?? [],
    }),
  }),
});

export const { useGetGradebookInfiniteQuery, useGetOwnGradesQuery } = gradebookApi;
