import type {
  GradeChange,
  MissingStudent,
  ReminderResult,
} from '@quadside/rules/assignments/grading';
import type { Page } from '@quadside/rules/common/pagination';
import type { Post } from '@quadside/rules/posts/types';
import { baseApi } from './baseApi';
import { getExtensionTags } from './extensionsApi';
import { pagedQueryOptions, type Cursor } from './pagination';
import { cachePost } from './postsApi';
import { dispatchOnSuccess } from './runOnSuccess';

const gradingApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['MissingStudents', 'Extensions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listMissingStudents: build.infiniteQuery<
        Page<MissingStudent>,
        { postId: string; searchText: string },
        Cursor
      >({
        infiniteQueryOptions: { ...pagedQueryOptions, refetchCachedPages: true },
        query: ({ queryArg: { postId, searchText }, pageParam }) => ({
          url: `/posts/${postId}/missing-students`,
          params: { q: searchText || undefined, cursor: pageParam },
        }),
        providesTags: (_pages, _error, { postId }) => [
          'MissingStudents',
          ...getExtensionTags(postId),
        ],
      }),
      remindMissingStudents: build.mutation<ReminderResult, string>({
        query: (postId) => ({ url: `/posts/${postId}/reminders`, method: 'POST' }),
        invalidatesTags: ['MissingStudents'],
      }),
      setScoreHold: build.mutation<Post, { postId: string; holdScores: boolean }>({
        query: ({ postId, holdScores }) => ({
          url: `/posts/${postId}/score-hold`,
          method: holdScores ? 'PUT' : 'DELETE',
        }),
        onQueryStarted: dispatchOnSuccess(cachePost),
      }),
      listGradeChanges: build.infiniteQuery<Page<GradeChange>, string, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: answerId, pageParam }) => ({
          url: `/answers/${answerId}/grades`,
          params: { cursor: pageParam },
        }),
      }),
    }),
  });

export const {
  useListMissingStudentsInfiniteQuery,
  useRemindMissingStudentsMutation,
  useSetScoreHoldMutation,
  useListGradeChangesInfiniteQuery,
} = gradingApi;
