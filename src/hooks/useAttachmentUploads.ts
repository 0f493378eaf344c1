import { MAX_ATTACHMENT_COUNT } from '@quadside/rules/common/limits';
import { UNCLAIMED_LIFETIME_MS } from '@quadside/rules/files/timeouts';
import type { UnavailableAttachments } from '@quadside/rules/files/types';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { toApiError } from '../services/apiError';
import type { LocalFile } from '../services/localFiles';
import {
  createLocalAttachment,
  deleteLocalCopies,
  getAttachmentId,
  needsUpload,
  type DraftAttachment,
} from '../utils/draftAttachments';
import { useAttachmentPicker, type AttachmentPicker } from './useAttachmentPicker';
import { useIsMounted } from './useIsMounted';
import { useUploadQueue, type UploadState } from './useUploadQueue';

export interface AttachmentUploads {
  attachments: DraftAttachment[];
  picker: AttachmentPicker;
  /** True until a selection has been copied into `attachments`. A submission would omit it. */
  isPicking: boolean;
  /** True when no file is being picked and the server has every file. */
  isComplete: boolean;
  /** Returns null for a file that the server has. */
  getUploadState: (attachment: DraftAttachment) => UploadState | null;
  /** Also cancels the file's upload and deletes its local copy. */
  removeAttachment: (attachment: DraftAttachment) => void;
  retryUpload: (attachment: DraftAttachment) => void;
  /** Takes the error of a failed save, and uploads again the files that the server no longer has. */
  recoverFromError: (error: unknown) => void;
  /** Call after a successful save, or when the draft is discarded. */
  deleteLocalCopies: () => void;
}

function isUploadExpired(attachment: DraftAttachment): boolean {
  if (attachment.source === 'server' || attachment.upload === null) return false;
  return Date.now() - attachment.upload.startedAtMs >= UNCLAIMED_LIFETIME_MS;
}

/** Uploads the files of a form. The form owns `attachments` and stores them in its draft. */
export function useAttachmentUploads(
  attachments: DraftAttachment[],
  onChange: (attachments: DraftAttachment[]) => void,
): AttachmentUploads {
  const { createUuid, localFiles } = useServices();
  // Pickers and uploads finish after later renders, and several can finish before the next one.
  const latest = useRef({ attachments, onChange });
  useLayoutEffect(() => {
    latest.current = { attachments, onChange };
  });

  const isMounted = useIsMounted();

  /** Replaces each attachment with the zero or one that `getReplacement` returns. */
  function replaceAttachments(
    getReplacement: (attachment: DraftAttachment) => DraftAttachment | [],
  ): void {
    setAttachments(latest.current.attachments.flatMap(getReplacement));
  }

  function setAttachments(nextAttachments: DraftAttachment[]): void {
    latest.current.attachments = nextAttachments;
    latest.current.onChange(nextAttachments);
  }

  /** A lost file without a local copy cannot be uploaded again, and is removed. */
  function restartUploads(isLost: (attachment: DraftAttachment) => boolean): void {
    if (!latest.current.attachments.some(isLost)) return;
    replaceAttachments((attachment) => {
      if (!isLost(attachment)) return attachment;
      return attachment.source === 'local'
        ? createLocalAttachment(attachment.file, createUuid())
        : [];
    });
  }

  const queue = useUploadQueue(attachments.filter(needsUpload), (uploaded) =>
    replaceAttachments((current) => (current.clientId === uploaded.clientId ? uploaded : current)),
  );

  const restartExpiredUploads = useEffectEvent(() => restartUploads(isUploadExpired));
  useEffect(() => restartExpiredUploads(), []);

  function addFiles(files: LocalFile[]): void {
    const addedAttachments = files.map((file) => createLocalAttachment(file, createUuid()));
    // A closed form would store its outdated text over a later draft, or in the next account.
    if (isMounted()) setAttachments([...latest.current.attachments, ...addedAttachments]);
    else void deleteLocalCopies(localFiles, addedAttachments);
  }

  const picker = useAttachmentPicker(MAX_ATTACHMENT_COUNT - attachments.length, addFiles);
  const isPicking = picker.activeSource !== null;

  return {
    attachments,
    picker,
    isPicking,
    isComplete: !isPicking && !attachments.some(needsUpload),
    getUploadState: (attachment) =>
      needsUpload(attachment) ? queue.getUploadState(attachment.clientId) : null,
    removeAttachment(removed) {
      replaceAttachments((current) => (current.clientId === removed.clientId ? [] : current));
      void deleteLocalCopies(localFiles, [removed]);
    },
    retryUpload: ({ clientId }) => queue.retryUpload(clientId),
    recoverFromError(error) {
      const apiError = toApiError(error);
      if (apiError.kind !== 'server' || apiError.code !== 'attachmentUnavailable') return;
      const { attachmentIds } = apiError.details as UnavailableAttachments;
      restartUploads((attachment) =>
        attachmentIds.some((id) => id === getAttachmentId(attachment)),
      );
    },
    deleteLocalCopies: () => void deleteLocalCopies(localFiles, attachments),
  };
}
