import type { AnswerFilter } from '@quadside/rules/assignments/grading';
import type { GradeInput, HandIn } from '@quadside/rules/assignments/schemas';
import type {
  Answer,
  AnswerStatistics,
  AnswerVersion,
  VisibleAnswer,
} from '@quadside/rules/assignments/types';
import type { Page } from '@quadside/rules/common/pagination';
import type { Post } from '@quadside/rules/posts/types';
import { baseApi } from './baseApi';
import { pagedQueryOptions, patchPagedItem, type Cursor } from './pagination';
import type { CacheState, CacheThunk } from './patchCachedList';
import { cachePost } from './postsApi';
import { dispatchOnSuccess } from './runOnSuccess';

interface AnswerListKey {
  postId: string;
  filter: AnswerFilter;
  searchText: string;
}

export const answersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Agenda', 'AnswerStatistics', 'OwnAnswer', 'Post'] })
  .injectEndpoints({
    endpoints: (build) => ({
      endAssignment: build.mutation<Post, string>({
        query: (postId) => ({ url: `/posts/${postId}/end`, method: 'POST' }),
        onQueryStarted: dispatchOnSuccess(cachePost),
      }),
      getOwnAnswer: build.query<Answer, string>({
        query: (postId) => ({ url: `/posts/${postId}/answer` }),
        providesTags: (_answer, _error, postId) => [{ type: 'OwnAnswer', id: postId }],
      }),
      handInAnswer: build.mutation<Answer, HandIn & { postId: string }>({
        query: ({ postId, ...data }) => ({ url: `/posts/${postId}/answer`, method: 'PUT', data }),
        // Also after a refusal, which may mean that the assignment has ended.
        invalidatesTags: (_answer, _error, { postId }) => ['Agenda', { type: 'Post', id: postId }],
        onQueryStarted: dispatchOnSuccess(cacheOwnAnswer),
      }),
      listAnswers: build.infiniteQuery<Page<VisibleAnswer>, AnswerListKey, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: { postId, filter, searchText }, pageParam }) => ({
          url: `/posts/${postId}/answers`,
          params: { filter, q: searchText || undefined, cursor: pageParam },
        }),
      }),
      getAnswerStatistics: build.query<AnswerStatistics, string>({
        query: (postId) => ({ url: `/posts/${postId}/answers/statistics` }),
        providesTags: (_statistics, _error, postId) => [{ type: 'AnswerStatistics', id: postId }],
      }),
      getAnswer: build.query<VisibleAnswer, string>({
        query: (answerId) => ({ url: `/answers/${answerId}` }),
        onQueryStarted: dispatchOnSuccess(updateAnswerList),
      }),
      listEarlierVersions: build.infiniteQuery<Page<AnswerVersion>, string, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: answerId, pageParam }) => ({
          url: `/answers/${answerId}/versions`,
          params: { cursor: pageParam },
        }),
      }),
      gradeAnswer: build.mutation<VisibleAnswer, GradeInput & { answerId: string }>({
        query: ({ answerId, ...data }) => ({
          url: `/answers/${answerId}/grade`,
          method: 'PUT',
          data,
        }),
        invalidatesTags: ['AnswerStatistics'],
        onQueryStarted: dispatchOnSuccess(cacheAnswer),
      }),
    }),
  });

function cacheOwnAnswer(answer: Answer): CacheThunk {
  const entry = { endpointName: 'getOwnAnswer', arg: answer.postId, value: answer } as const;
  return (dispatch) => dispatch(answersApi.util.upsertQueryEntries([entry]));
}

/** Returns the key of each cached filter and search of an assignment's answers. */
export function selectAnswerListKeys(state: CacheState, postId: string): AnswerListKey[] {
  return answersApi.util
    .selectCachedArgsForQuery(state, 'listAnswers')
    .filter((key) => key.postId === postId);
}

/** A row that no longer matches its list's filter stays, so that the grader keeps their position. */
function updateAnswerList(answer: VisibleAnswer): CacheThunk {
  return (dispatch, getState) => {
    for (const key of selectAnswerListKeys(getState(), answer.postId)) {
      dispatch(
        answersApi.util.updateQueryData('listAnswers', key, (answers) =>
          patchPagedItem<VisibleAnswer>(answers, ({ id }) => id === answer.id, answer),
        ),
      );
    }
  };
}

/** Writes an answer that the server returned to its own cache entry and to its list. */
export function cacheAnswer(answer: VisibleAnswer): CacheThunk {
  const entry = { endpointName: 'getAnswer', arg: answer.id, value: answer } as const;
  return (dispatch) => {
    dispatch(answersApi.util.upsertQueryEntries([entry]));
    dispatch(updateAnswerList(answer));
  };
}

export const {
  useEndAssignmentMutation,
  useGetOwnAnswerQuery,
  useHandInAnswerMutation,
  useListAnswersInfiniteQuery,
  useGetAnswerStatisticsQuery,
  useGetAnswerQuery,
  useListEarlierVersionsInfiniteQuery,
  useGradeAnswerMutation,
} = answersApi;
