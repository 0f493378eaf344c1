import type { Page } from '@quadside/rules/common/pagination';
import type { Contact, Conversation, UnreadMessageCounts } from '@quadside/rules/messages/types';
import type { StoreState } from '../rootReducer';
import type { StoreThunk } from '../storeThunk';
import { baseApi, REFETCH_OPTIONS } from './baseApi';
import {
  flattenPages,
  insertPagedItem,
  pagedQueryOptions,
  removePagedItem,
  type Cursor,
  type PagedData,
} from './pagination';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { runOnSuccess } from './runOnSuccess';

const conversationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listContacts: build.infiniteQuery<Page<Contact>, string, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      query: ({ queryArg: searchText, pageParam }) => ({
        url: '/contacts',
        params: { q: searchText, cursor: pageParam },
      }),
    }),
    listConversations: build.infiniteQuery<Page<Conversation>, void, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      query: ({ pageParam }) => ({ url: '/conversations', params: { cursor: pageParam } }),
    }),
    getConversation: build.query<Conversation, string>({
      query: (conversationId) => ({ url: `/conversations/${conversationId}` }),
    }),
    getUnreadMessageCounts: build.query<UnreadMessageCounts, void>({
      query: () => ({ url: '/conversations/unread' }),
      // The tab badge reads this entry without subscribing to it.
      keepUnusedDataFor: Infinity,
    }),
    openConversation: build.mutation<Conversation, string>({
      query: (userId) => ({ url: '/conversations', method: 'POST', data: { userId } }),
      onQueryStarted: (_userId, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, (conversation) => {
          dispatch(cacheConversation(conversation));
          if (conversation.lastMessage === null) dispatch(prependConversation(conversation));
        }),
    }),
  }),
});

const { endpoints, util } = conversationsApi;

function selectConversations(state: StoreState): Conversation[] {
  return flattenPages(endpoints.listConversations.select()(state).data);
}

export function selectUnreadMessageCount(state: StoreState): number {
  const { unreadCounts = {} } = endpoints.getUnreadMessageCounts.select()(state).data ?? {};
  return Object.values(unreadCounts).reduce((total, count) => total + count, 0);
}

/** Lets a chat show its header before its own request returns. */
export function cacheConversation(conversation: Conversation): CacheThunk {
  return (dispatch) =>
    dispatch(
      util.upsertQueryEntries([
        { endpointName: 'getConversation', arg: conversation.id, value: conversation },
      ]),
    );
}

function patchConversationList(update: (list: PagedData<Conversation>) => void): CacheThunk {
  return patchCachedList(
    util.updateQueryData('listConversations', undefined, update),
    util.getRunningQueryThunk('listConversations', undefined),
  );
}

function prependConversation(conversation: Conversation): CacheThunk {
  return patchConversationList((list) => insertPagedItem(list, conversation, 'start'));
}

/** Applies the idempotent `update` to the conversation's own entry and to its row in the list. */
export function patchConversation(
  conversationId: string,
  update: (conversation: Conversation) => void,
): CacheThunk {
  return (dispatch) => {
    dispatch(
      patchCachedList(
        util.updateQueryData('getConversation', conversationId, update),
        util.getRunningQueryThunk('getConversation', conversationId),
      ),
    );
    dispatch(
      patchConversationList((list) => {
        const conversation = flattenPages(list).find(({ id }) => id === conversationId);
        if (conversation) update(conversation);
      }),
    );
  };
}

export function setUnreadCount(conversationId: string, unreadCount: number): CacheThunk {
  return (dispatch) => {
    dispatch(
      patchCachedList(
        util.updateQueryData('getUnreadMessageCounts', undefined, ({ unreadCounts }) => {
          unreadCounts[conversationId] = unreadCount;
        }),
        util.getRunningQueryThunk('getUnreadMessageCounts', undefined),
      ),
    );
    dispatch(
      patchConversation(conversationId, (conversation) => {
        conversation.unreadCount = unreadCount;
      }),
    );
  };
}

/** Reloads the list only if it does not have the conversation yet. */
export function moveConversationToTop(conversationId: string): StoreThunk {
  const isTarget = ({ id }: Conversation): boolean => id === conversationId;
  return async (dispatch, getState) => {
    dispatch(
      patchConversationList((list) => {
        const conversation = flattenPages(list).find(isTarget);
        removePagedItem(list, isTarget);
        if (conversation) insertPagedItem(list, conversation, 'start');
      }),
    );
    await dispatch(util.getRunningQueryThunk('listConversations', undefined));
    if (selectConversations(getState()).some(isTarget)) return;
    await dispatch(endpoints.listConversations.initiate(undefined, REFETCH_OPTIONS));
  };
}

function refetchUnreadCounts(): StoreThunk {
  return async (dispatch) => {
    await dispatch(util.getRunningQueryThunk('getUnreadMessageCounts', undefined));
    await dispatch(endpoints.getUnreadMessageCounts.initiate(undefined, REFETCH_OPTIONS));
  };
}

/**
 * Reloads the unread counts and the list's first page, and passes that page to `onLoaded`. Each
 * waits for its request in flight, during which RTK Query ignores a refetch.
 */
export function refetchConversations(
  onLoaded: (conversations: Conversation[]) => void,
): StoreThunk {
  return async (dispatch) => {
    void dispatch(refetchUnreadCounts());
    await dispatch(util.getRunningQueryThunk('listConversations', undefined));
    const result = await dispatch(endpoints.listConversations.initiate(undefined, REFETCH_OPTIONS));
    onLoaded(result.isError ? [] : flattenPages(result.data));
  };
}

export const {
  useListContactsInfiniteQuery,
  useListConversationsInfiniteQuery,
  useGetConversationQuery,
  useOpenConversationMutation,
} = conversationsApi;
