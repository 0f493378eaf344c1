import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type {
  DeleteMemberQuery,
  JoinForumInput,
  UpdateMemberInput,
} from '@quadside/rules/forums/schemas';
import type {
  CurrentStatus,
  LeavePreview,
  Member,
  OwnMembership,
} from '@quadside/rules/forums/types';
import type { BulkApprovalResult } from '@quadside/rules/roster/types';
import type { HttpRequest } from '../../services/httpClient';
import { evictForum } from '../cache/cacheThunks';
import type { ApiDispatch } from './baseApi';
import { forumsApi } from './forumsApi';
import { pagedQueryOptions, patchPagedItem, removePagedItem, type Cursor } from './pagination';
import type { CacheThunk } from './patchCachedList';
import { dispatchOnSuccess, runOnSuccess } from './runOnSuccess';

type MemberKey = Pick<Member, 'forumId' | 'userId'>;

interface MemberListArgs {
  forumId: string;
  status: CurrentStatus;
  searchText?: string;
}

function getMemberUrl({ forumId, userId }: MemberKey): string {
  return `/forums/${forumId}/members/${userId}`;
}

function buildDeleteRequest(input: MemberKey & DeleteMemberQuery): HttpRequest {
  const { forumId, userId, ...params } = input;
  return { url: getMemberUrl({ forumId, userId }), method: 'DELETE', params };
}

/** A refusal usually means that someone else changed the member first, so the lists are stale. */
function getMemberChangeTags(
  _result: unknown,
  error: unknown,
  { forumId }: MemberKey,
): { type: 'Forum' | 'NewLecturers' | 'Members'; id: string }[] {
  const types = ['Forum', 'NewLecturers', ...(error ? (['Members'] as const) : [])] as const;
  return types.map((type) => ({ type, id: forumId }));
}

export const membershipsApi = forumsApi
  .enhanceEndpoints({ addTagTypes: ['OwnRequests', 'Members', 'NewLecturers'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listOwnRequests: build.query<Page<OwnMembership>, void>({
        query: () => ({ url: '/memberships/pending', params: { limit: MAX_PAGE_SIZE } }),
        providesTags: ['OwnRequests'],
      }),
      listMembers: build.infiniteQuery<Page<Member>, MemberListArgs, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: { forumId, status, searchText }, pageParam }) => ({
          url: `/forums/${forumId}/members`,
          params: { status, q: searchText, cursor: pageParam, limit: MAX_PAGE_SIZE },
        }),
        providesTags: (_members, _error, { forumId }) => [{ type: 'Members', id: forumId }],
      }),
      listNewLecturers: build.query<Page<Member>, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/new-lecturers` }),
        providesTags: (_members, _error, forumId) => [{ type: 'NewLecturers', id: forumId }],
      }),
      getLeavePreview: build.query<LeavePreview, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/leave-preview` }),
        // Leaving can delete the forum, so it is never confirmed against a cached preview.
        keepUnusedDataFor: 0,
      }),
      joinForum: build.mutation<OwnMembership, JoinForumInput>({
        query: (data) => ({ url: '/memberships', method: 'POST', data }),
        invalidatesTags: ['ForumList', 'OwnRequests'],
        onQueryStarted: dispatchOnSuccess(updateSearchResults),
      }),
      endOwnMembership: build.mutation<void, MemberKey & DeleteMemberQuery>({
        query: buildDeleteRequest,
        invalidatesTags: ['ForumList', 'OwnRequests'],
        onQueryStarted: ({ forumId }, { dispatch, queryFulfilled }): Promise<void> =>
          runOnSuccess(queryFulfilled, () => (dispatch as ApiDispatch)(evictForum(forumId))),
      }),
      updateMember: build.mutation<Member, MemberKey & UpdateMemberInput>({
        query: ({ status, teaches, ...key }) => ({
          url: getMemberUrl(key),
          method: 'PATCH',
          data: { status, teaches },
        }),
        invalidatesTags: getMemberChangeTags,
        onQueryStarted: (key, { dispatch, queryFulfilled }): Promise<void> =>
          runOnSuccess(queryFulfilled, (member) => dispatch(cacheMember(key, member))),
      }),
      approveStudentRequests: build.mutation<BulkApprovalResult, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/members/approve-all`, method: 'POST' }),
        invalidatesTags: (_result, _error, forumId) => [
          { type: 'Forum', id: forumId },
          { type: 'Members', id: forumId },
        ],
      }),
      removeMember: build.mutation<void, MemberKey & DeleteMemberQuery>({
        query: buildDeleteRequest,
        invalidatesTags: getMemberChangeTags,
        onQueryStarted: (key, { dispatch, queryFulfilled }): Promise<void> =>
          runOnSuccess(queryFulfilled, () => dispatch(cacheMember(key, null))),
      }),
    }),
  });

function updateSearchResults({ forumId, status }: OwnMembership): CacheThunk {
  const { selectCachedArgsForQuery, updateQueryData } = forumsApi.util;
  return (dispatch, getState) => {
    for (const searchText of selectCachedArgsForQuery(getState(), 'searchForums')) {
      dispatch(
        updateQueryData('searchForums', searchText, (results) =>
          patchPagedItem(results, ({ id }) => id === forumId, { membershipStatus: status }),
        ),
      );
    }
  };
}

/** Updates a member in the cached lists of their status, and removes them from the others. */
function cacheMember(key: MemberKey, member: Member | null): CacheThunk {
  const { selectCachedArgsForQuery, updateQueryData } = membershipsApi.util;
  const isTarget = ({ forumId, userId }: Member): boolean =>
    forumId === key.forumId && userId === key.userId;
  return (dispatch, getState) => {
    for (const listArgs of selectCachedArgsForQuery(getState(), 'listMembers')) {
      dispatch(
        updateQueryData('listMembers', listArgs, (members) => {
          if (member?.status === listArgs.status) patchPagedItem(members, isTarget, member);
          else removePagedItem(members, isTarget);
        }),
      );
    }
  };
}

export const {
  useApproveStudentRequestsMutation,
  useEndOwnMembershipMutation,
  useGetLeavePreviewQuery,
  useJoinForumMutation,
  useListMembersInfiniteQuery,
  useListNewLecturersQuery,
  useListOwnRequestsQuery,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} = membershipsApi;
