import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { OwnMembership } from '@quadside/rules/forums/types';
import type { Invitation } from '@quadside/rules/roster/types';
import { membershipsApi } from './membershipsApi';

export const invitationsApi = membershipsApi
  .enhanceEndpoints({ addTagTypes: ['Invitations'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listInvitations: build.query<Page<Invitation>, void>({
        query: () => ({ url: '/invitations', params: { limit: MAX_PAGE_SIZE } }),
        providesTags: ['Invitations'],
      }),
      acceptInvitation: build.mutation<OwnMembership, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/invitation/accept`, method: 'POST' }),
        invalidatesTags: ['Invitations', 'ForumList', 'OwnRequests'],
      }),
      declineInvitation: build.mutation<void, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/invitation`, method: 'DELETE' }),
        invalidatesTags: ['Invitations'],
      }),
    }),
  });

export const {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useListInvitationsQuery,
} = invitationsApi;
