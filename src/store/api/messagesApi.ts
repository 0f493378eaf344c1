import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { Message } from '@quadside/rules/messages/types';
import type { ApiResult } from '../../services/httpClient';
import type { AppThunk } from '../appThunk';
import {
  appendOlderPage,
  applyMissedChanges,
  createThread,
  getOldestSequence,
  THREAD_PAGE_SIZE,
  type Thread,
} from '../messages/thread';
import { baseApi, REFETCH_OPTIONS } from './baseApi';
import type { CacheState, CacheThunk } from './patchCachedList';
import { sendRequest } from './sendRequest';

type PageResult = Promise<ApiResult<Page<Message>>>;

function requestHistory(conversationId: string, before?: number): AppThunk<PageResult> {
  const params = { before, limit: THREAD_PAGE_SIZE };
  return sendRequest({ url: `/conversations/${conversationId}/messages`, params });
}

function requestChanges(conversationId: string, after: number): AppThunk<PageResult> {
  const params = { after, limit: MAX_PAGE_SIZE };
  return sendRequest({ url: `/conversations/${conversationId}/changes`, params });
}

const messagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A refetch applies the missed changes, unless there is more than a page of them.
    getThread: build.query<Thread, string>({
      // Structural sharing compares by index, so it would copy every message after an insertion.
      structuralSharing: false,
      async queryFn(conversationId, { dispatch, getState }): Promise<ApiResult<Thread>> {
        const cachedThread = selectThread(getState() as CacheState, conversationId);
        if (cachedThread) {
          const changes = await dispatch<PageResult>(
            requestChanges(conversationId, cachedThread.changeNumber),
          );
          if (changes.error) return { error: changes.error };
          if (changes.data.nextCursor === null) {
            const thread = selectThread(getState() as CacheState, conversationId) ?? cachedThread;
            return { data: applyMissedChanges(thread, changes.data.items) };
          }
        }
        const { data: page, error } = await dispatch<PageResult>(requestHistory(conversationId));
        return error ? { error } : { data: createThread(page) };
      },
    }),
    loadOlderMessages: build.mutation<null, string>({
      async queryFn(conversationId, { dispatch, getState }): Promise<ApiResult<null>> {
        const initialThread = selectThread(getState() as CacheState, conversationId);
        if (!initialThread) return { data: null };
        const { changeNumber } = initialThread;
        const before = getOldestSequence(initialThread);
        const { data: page, error } = await dispatch<PageResult>(
          requestHistory(conversationId, before),
        );
        if (error) return { error };

        await dispatch(waitForThreadRequest(conversationId));
        const thread = selectThread(getState() as CacheState, conversationId);
        // If the thread was reloaded in the meantime, appending `page` would leave a gap.
        if (thread && getOldestSequence(thread) === before) {
          dispatch(replaceThread(conversationId, appendOlderPage(thread, page, changeNumber)));
          if (thread.changeNumber > changeNumber) dispatch(synchronizeThread(conversationId));
        }
        return { data: null };
      },
    }),
  }),
});

export function selectThread(state: CacheState, conversationId: string): Thread | undefined {
  return messagesApi.endpoints.getThread.select(conversationId)(state).data;
}

export function selectCachedThreadIds(state: CacheState): string[] {
  return messagesApi.util.selectCachedArgsForQuery(state, 'getThread');
}

export function replaceThread(conversationId: string, thread: Thread): CacheThunk {
  return messagesApi.util.updateQueryData('getThread', conversationId, () => thread);
}

export function waitForThreadRequest(conversationId: string): CacheThunk {
  return messagesApi.util.getRunningQueryThunk('getThread', conversationId);
}

/** Fetches the missed changes, after any request in flight, whose response may predate them. */
export function synchronizeThread(conversationId: string): CacheThunk {
  return async (dispatch, getState) => {
    await dispatch(waitForThreadRequest(conversationId));
    if (!selectCachedThreadIds(getState()).includes(conversationId)) return;
    await dispatch(messagesApi.endpoints.getThread.initiate(conversationId, REFETCH_OPTIONS));
  };
}

export const { useGetThreadQuery, useLoadOlderMessagesMutation } = messagesApi;
