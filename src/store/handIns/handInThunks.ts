import { MAX_SEAL_DELAY_MS, type SealedFile } from '@quadside/rules/seals/schemas';
import type { LocalFiles } from '../../services/localFiles';
import {
  deleteLocalCopies,
  getAttachmentIds,
  type DraftAttachment,
  type LocalAttachment,
} from '../../utils/draftAttachments';
import { summarizeOwnAnswer } from '../../utils/summarizeOwnAnswer';
import { answersApi } from '../api/answersApi';
import { patchPost } from '../api/postsApi';
import { sealsApi } from '../api/sealsApi';
import type { AppThunk } from '../appThunk';
import { discardDraft, saveDraft } from '../draftThunks';
import type { StoreThunk } from '../storeThunk';
import {
  getAnswerDraftKey,
  getPendingHandInKey,
  selectPendingHandIn,
  selectPendingHandIns,
  type PendingHandIn,
} from './pendingHandIns';

export class UnreadableFileError extends Error {
  constructor(readonly fileName: string) {
    super(`Could not compute the SHA-256 of the local file ${fileName}`);
  }
}

export function savePendingHandIn(handIn: PendingHandIn): AppThunk {
  return saveDraft(getPendingHandInKey(handIn.postId), {
    values: handIn,
    clientId: handIn.clientId,
  });
}

/** Returns the stored state of `handIn`, or undefined if it is no longer pending. */
function findCurrentHandIn({
  postId,
  clientId,
}: PendingHandIn): AppThunk<PendingHandIn | undefined> {
  return (_dispatch, getState) => {
    const current = selectPendingHandIn(getState(), postId);
    return current?.clientId === clientId ? current : undefined;
  };
}

export function recordUpload(uploaded: LocalAttachment): AppThunk {
  const isUploadedFile = ({ clientId }: DraftAttachment): boolean => clientId === uploaded.clientId;
  return async (dispatch, getState) => {
    const handIn = selectPendingHandIns(getState()).find(({ attachments }) =>
      attachments.some(isUploadedFile),
    );
    if (!handIn) return;
    const attachments = handIn.attachments.map((file) => (isUploadedFile(file) ? uploaded : file));
    await dispatch(savePendingHandIn({ ...handIn, attachments }));
  };
}

/** Turns a refused or stopped hand-in back into the editor's draft. */
export function restoreAnswerDraft(handIn: PendingHandIn): AppThunk {
  return async (dispatch) => {
    const current = dispatch(findCurrentHandIn(handIn));
    if (!current) return;
    const { postId, text, attachments, clientId } = current;
    await Promise.all([
      dispatch(saveDraft(getAnswerDraftKey(postId), { values: { text, attachments }, clientId })),
      dispatch(discardDraft(getPendingHandInKey(postId))),
    ]);
  };
}

async function describeFile(
  localFiles: LocalFiles,
  { source, file }: DraftAttachment,
): Promise<SealedFile> {
  const { fileName, sizeBytes } = file;
  try {
    const sha256 = source === 'server' ? file.sha256 : await localFiles.computeSha256(file);
    return { fileName, sizeBytes, sha256 };
  } catch {
    throw new UnreadableFileError(fileName);
  }
}

/** Rejects with an ApiError or an UnreadableFileError. */
export function sealHandIn(handIn: PendingHandIn): StoreThunk {
  return async (dispatch, _getState, { services }) => {
    const { postId, text, clientId } = handIn;
    const files: SealedFile[] = [];
    // One at a time, because a browser hashes a whole file in memory.
    for (const attachment of handIn.attachments) {
      files.push(await describeFile(services.localFiles, attachment));
    }
    if (!dispatch(findCurrentHandIn(handIn))) return;

    const delayMs = Math.min(Math.max(Date.now() - handIn.submittedAtMs, 0), MAX_SEAL_DELAY_MS);
    const input = { postId, text, files, delayMs, clientId };
    const seal = await dispatch(
      sealsApi.endpoints.sealAnswer.initiate(input, { track: false }),
    ).unwrap();
    const current = dispatch(findCurrentHandIn(handIn));
    if (current) await dispatch(savePendingHandIn({ ...current, seal }));
  };
}

/** Hands in a sealed answer whose files have all uploaded. Rejects with an ApiError. */
export function completeHandIn(handIn: PendingHandIn): StoreThunk {
  return async (dispatch, _getState, { services }) => {
    const { postId, forumId, text, attachments, seal, clientId } = handIn;
    const attachmentIds = getAttachmentIds(attachments);
    const input = { postId, text, attachmentIds, sealId: seal?.id, clientId };
    const answer = await dispatch(
      answersApi.endpoints.handInAnswer.initiate(input, { track: false }),
    ).unwrap();
    dispatch(
      patchPost({ id: postId, forumId }, ({ assignment }) => {
        if (assignment) assignment.myAnswer = summarizeOwnAnswer(answer);
      }),
    );
    // If it was stopped during the request, a draft or a later hand-in now holds its key and files.
    if (!dispatch(findCurrentHandIn(handIn))) return;
    await dispatch(discardDraft(getPendingHandInKey(postId)));
    await deleteLocalCopies(services.localFiles, attachments);
  };
}
