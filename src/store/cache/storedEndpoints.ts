import type { Conversation } from '@quadside/rules/messages/types';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { trimThread } from '../messages/thread';

const STORED_PAGE_COUNT = 2;

interface StoredEndpoint {
  /** The budget for all entries of the endpoint. The least recently updated are evicted first. */
  maxKilobytes: number;
  /** Returns the part of the data to store. By default all of it is stored. */
  trimData?(data: unknown): unknown;
}

type Pages = InfiniteData<unknown, unknown>;

function trimPages({ pages, pageParams }: Pages): Pages {
  return {
    pages: pages.slice(0, STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

/** Only the list shows the last message, and only the list learns of a missed deletion. */
function omitLastMessage(conversation: Conversation): Conversation {
  return { ...conversation, lastMessage: null };
}

/**
 * The endpoints whose responses survive a restart. Android's storage fails above about 2 MB a key
 * and 6 MB in all, so the budgets add up to at most 4 MB and leave the rest to drafts.
 */
export const storedEndpoints: Partial<Record<string, StoredEndpoint>> = {
  listForums: { maxKilobytes: 200, trimData: trimPages },
  listOwnRequests: { maxKilobytes: 50 },
  listInvitations: { maxKilobytes: 10 },
  getForum: { maxKilobytes: 100 },
  listPosts: { maxKilobytes: 850, trimData: trimPages },
  listPinnedPosts: { maxKilobytes: 20 },
  getPost: { maxKilobytes: 380 },
  listComments: { maxKilobytes: 400, trimData: trimPages },
  renderFormulas: { maxKilobytes: 300 },
  getOwnAnswer: { maxKilobytes: 200 },
  listAgenda: { maxKilobytes: 100, trimData: trimPages },
  listConversations: { maxKilobytes: 245, trimData: trimPages },
  getConversation: { maxKilobytes: 100, trimData: omitLastMessage },
  getThread: { maxKilobytes: 950, trimData: trimThread },
  listActivity: { maxKilobytes: 40, trimData: trimPages },
  getUnseenActivity: { maxKilobytes: 15 },
  getUnreadMessageCounts: { maxKilobytes: 20 },
};
