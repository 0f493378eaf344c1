import type { Answer } from '@quadside/rules/assignments/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasDraft } from '../../store/draftsSlice';
import { getAnswerDraftKey } from '../../store/handIns/pendingHandIns';
import {
  createDraftAttachments,
  getAttachmentId,
  type DraftAttachment,
} from '../../utils/draftAttachments';

export interface AnswerValues {
  text: string;
  attachments: DraftAttachment[];
}

export function useHasAnswerDraft(postId: string): boolean {
  return useAppSelector((state) => selectHasDraft(state, getAnswerDraftKey(postId)));
}

export function createAnswerValues(answer: Answer | null): AnswerValues {
  return {
    text: answer?.text ?? '',
    attachments: createDraftAttachments(answer?.attachments ?? []),
  };
}

function serializeContent({ text, attachments }: AnswerValues): string {
  return JSON.stringify([text.trim(), attachments.map(getAttachmentId)]);
}

/** Whether handing in `values` would change nothing. */
export function matchesAnswer(values: AnswerValues, answer: Answer | null): boolean {
  return serializeContent(values) === serializeContent(createAnswerValues(answer));
}
