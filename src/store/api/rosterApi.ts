import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type {
  RosterEntry,
  RosterFilter,
  RosterImportResult,
  RosterSummary,
} from '@quadside/rules/roster/types';
import type { RosterColumns, RosterPreview } from '@quadside/rules/sheets/types';
import type { LocalFile } from '../../services/localFiles';
import type { AppThunk } from '../appThunk';
import { baseApi } from './baseApi';
import { pagedQueryOptions, removePagedItem, type Cursor } from './pagination';
import { runOnSuccess } from './runOnSuccess';
import { sendSheet } from './sendSheet';

interface RosterListArgs {
  forumId: string;
  filter: RosterFilter;
  searchText?: string;
}

/** A picked file or pasted text, with the teacher's corrections. */
export interface RosterUpload {
  source: { file: LocalFile } | { text: string };
  domain?: string;
  columns?: RosterColumns;
}

const rosterApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Roster', 'RosterSummary'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listRosterEntries: build.infiniteQuery<Page<RosterEntry>, RosterListArgs, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: { forumId, filter, searchText }, pageParam }) => ({
          url: `/forums/${forumId}/roster`,
          params: { filter, q: searchText, cursor: pageParam, limit: MAX_PAGE_SIZE },
        }),
        providesTags: ['Roster'],
      }),
      getRosterSummary: build.query<RosterSummary, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/roster/summary` }),
        providesTags: ['RosterSummary'],
      }),
      deleteRosterEntry: build.mutation<void, { forumId: string; entryId: string }>({
        query: ({ forumId, entryId }) => ({
          url: `/forums/${forumId}/roster/${entryId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['RosterSummary'],
        onQueryStarted: ({ entryId }, { dispatch, getState, queryFulfilled }): Promise<void> =>
          runOnSuccess(queryFulfilled, () => {
            const { selectCachedArgsForQuery, updateQueryData } = rosterApi.util;
            for (const listArgs of selectCachedArgsForQuery(getState(), 'listRosterEntries')) {
              dispatch(
                updateQueryData('listRosterEntries', listArgs, (entries) =>
                  removePagedItem(entries, ({ id }) => id === entryId),
                ),
              );
            }
          }),
      }),
    }),
  });

function sendUpload<Data>(url: string, upload: RosterUpload): AppThunk<Promise<Data>> {
  const { source, domain, columns } = upload;
  return sendSheet(url, source, { domain, columns: columns && JSON.stringify(columns) });
}

export function previewRoster(
  forumId: string,
  upload: RosterUpload,
): AppThunk<Promise<RosterPreview>> {
  return sendUpload(`/forums/${forumId}/roster/preview`, upload);
}

export function importRoster(
  forumId: string,
  upload: RosterUpload,
): AppThunk<Promise<RosterImportResult>> {
  return async (dispatch) => {
    const result = await dispatch(
      sendUpload<RosterImportResult>(`/forums/${forumId}/roster`, upload),
    );
    dispatch(rosterApi.util.invalidateTags(['Roster', 'RosterSummary']));
    return result;
  };
}

export const {
  useDeleteRosterEntryMutation,
  useGetRosterSummaryQuery,
  useListRosterEntriesInfiniteQuery,
} = rosterApi;
