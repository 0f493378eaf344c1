import type { Seal } from '@quadside/rules/seals/types';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { DraftAttachment } from '../../utils/draftAttachments';
import { listDraftValues, type DraftsState } from '../draftsSlice';

const KEY_PREFIX = 'handIn:';

/**
 * An answer that was submitted before its files had uploaded. It is stored among the drafts, so
 * it survives a restart and an expired session.
 */
export interface PendingHandIn {
  /** The idempotency key of both the seal and the hand-in. */
  clientId: string;
  postId: string;
  forumId: string;
  text: string;
  attachments: DraftAttachment[];
  /** On the device's clock. */
  submittedAtMs: number;
  /** Null until the server has confirmed it. */
  seal: Seal | null;
}

export function getAnswerDraftKey(postId: string): string {
  return `answer:${postId}`;
}

export function getPendingHandInKey(postId: string): string {
  return KEY_PREFIX + postId;
}

export function selectPendingHandIn(
  { drafts }: { drafts: DraftsState },
  postId: string,
): PendingHandIn | undefined {
  return drafts[getPendingHandInKey(postId)]?.values as PendingHandIn | undefined;
}

export const selectPendingHandIns = createSelector(
  ({ drafts }: { drafts: DraftsState }) => drafts,
  (drafts) => listDraftValues<PendingHandIn>(drafts, KEY_PREFIX),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
