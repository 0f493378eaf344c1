import { deleteLocalCopies } from '../../utils/draftAttachments';
import { discardDraft, saveDraft } from '../draftThunks';
import type { StoreThunk } from '../storeThunk';
import { getOutboxDraftKey, selectOutboxEntry, type OutboxEntry } from './outboxSlice';

/** Rejects if the storage write fails. The entry is then held in memory only. */
export function saveOutboxEntry(entry: OutboxEntry): StoreThunk {
  const { clientId } = entry;
  return (dispatch) =>
    dispatch(saveDraft(getOutboxDraftKey(clientId), { clientId, values: entry }));
}

// The two thunks below ignore storage failures: a stale stored entry is sent again after a
// restart, and the server recognises its client id.

/** Does nothing if the entry was discarded, or its session ended, in the meantime. */
export function updateOutboxEntry(
  clientId: string,
  changes: Partial<OutboxEntry>,
): StoreThunk<void> {
  return (dispatch, getState) => {
    const entry = selectOutboxEntry(getState(), clientId);
    if (entry) dispatch(saveOutboxEntry({ ...entry, ...changes })).catch(() => undefined);
  };
}

export function discardOutboxEntry({ clientId, attachments }: OutboxEntry): StoreThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(discardDraft(getOutboxDraftKey(clientId))).catch(() => undefined);
    void deleteLocalCopies(services.localFiles, attachments);
  };
}
