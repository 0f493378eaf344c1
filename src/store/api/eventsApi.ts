import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { Attendee, UpcomingEvent } from '@quadside/rules/events/types';
import type { Post } from '@quadside/rules/posts/types';
import { baseApi } from './baseApi';
import { pagedQueryOptions, type Cursor } from './pagination';
import { cachePost } from './postsApi';
import { runOnSuccess } from './runOnSuccess';

export const eventsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['UpcomingEvents'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The soonest MAX_PAGE_SIZE, which is more than a phone can hold reminders for. */
      listUpcomingEvents: build.query<UpcomingEvent[], void>({
        query: () => ({ url: '/me/events', params: { limit: MAX_PAGE_SIZE } }),
        transformResponse: (page: Page<UpcomingEvent>) => page.items,
        providesTags: ['UpcomingEvents'],
      }),
      listAttendees: build.infiniteQuery<Page<Attendee>, string, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: postId, pageParam }) => ({
          url: `/posts/${postId}/attendees`,
          params: { cursor: pageParam },
        }),
      }),
      setRsvp: build.mutation<Post, { postId: string; going: boolean }>({
        query: ({ postId, ...data }) => ({ url: `/posts/${postId}/rsvp`, method: 'PUT', data }),
        invalidatesTags: ['UpcomingEvents'],
        onQueryStarted: (_input, { dispatch, queryFulfilled }) =>
          runOnSuccess(queryFulfilled, (post) => dispatch(cachePost(post))),
      }),
    }),
  });

export const { useListAttendeesInfiniteQuery, useSetRsvpMutation } = eventsApi;
