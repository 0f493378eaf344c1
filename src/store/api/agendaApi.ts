import type { AgendaItem, CalendarFeed } from '@quadside/rules/agenda/types';
import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import { baseApi } from './baseApi';
import { pagedQueryOptions, type Cursor } from './pagination';

const FEED_PATH = '/me/calendar-feed';

export const agendaApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Agenda', 'CalendarFeed'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listAgenda: build.infiniteQuery<Page<AgendaItem>, void, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        // Reminders are scheduled from the loaded items, so a page is as large as possible.
        query: ({ pageParam }) => ({
          url: '/agenda',
          params: { cursor: pageParam, limit: MAX_PAGE_SIZE },
        }),
        providesTags: ['Agenda'],
      }),
      getCalendarFeed: build.query<CalendarFeed, void>({
        query: () => ({ url: FEED_PATH }),
        providesTags: ['CalendarFeed'],
      }),
      enableCalendarFeed: build.mutation<CalendarFeed, void>({
        query: () => ({ url: FEED_PATH, method: 'PUT' }),
        invalidatesTags: ['CalendarFeed'],
      }),
      revokeCalendarFeed: build.mutation<void, void>({
        query: () => ({ url: FEED_PATH, method: 'DELETE' }),
        invalidatesTags: ['CalendarFeed'],
      }),
    }),
  });

export const {
  useEnableCalendarFeedMutation,
  useGetCalendarFeedQuery,
  useListAgendaInfiniteQuery,
  useRevokeCalendarFeedMutation,
} = agendaApi;
