import type { Page } from '@quadside/rules/common/pagination';
import type { Attendee } from '@quadside/rules/events/types';
import type { Post } from '@quadside/rules/posts/types';
import { baseApi } from './baseApi';
import { pagedQueryOptions, type Cursor } from './pagination';
import { cachePost } from './postsApi';
import { dispatchOnSuccess } from './runOnSuccess';

const eventsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Agenda'] }).injectEndpoints({
  endpoints: (build) => ({
    listAttendees: build.infiniteQuery<Page<Attendee>, string, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      query: ({ queryArg: postId, pageParam }) => ({
        url: `/posts/${postId}/attendees`,
        params: { cursor: pageParam },
      }),
    }),
    setRsvp: build.mutation<Post, { postId: string; going: boolean }>({
      query: ({ postId, ...data }) => ({ url: `/posts/${postId}/rsvp`, method: 'PUT', data }),
      invalidatesTags: ['Agenda'],
      onQueryStarted: dispatchOnSuccess(cachePost),
    }),
  }),
});

export const { useListAttendeesInfiniteQuery, useSetRsvpMutation } = eventsApi;
