import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { draftReloaded, selectDraft, type Draft } from '../store/draftsSlice';
import { discardDraft, saveDraft } from '../store/draftThunks';
import { useActionListener } from './useActionListener';
import { useAppStore } from './useAppStore';

interface DraftHandle<Values> {
  /** The draft as it was at mount. */
  restoredDraft: Draft<Values> | undefined;
  /** Returns the current draft, which a later instance of the form may have written. */
  readDraft: () => Draft<Values> | undefined;
  /** Persists the draft, or deletes it if `draft` is null. */
  storeDraft: (draft: Draft<Values> | null) => void;
}

/**
 * `draftKey` must not change while the component is mounted. Without a key nothing is stored.
 * `onReloaded` receives the draft after another browser tab has changed it, or null if it is gone.
 */
export function useDraft<Values>(
  draftKey: string | undefined,
  onReloaded?: (draft: Draft<Values> | null) => void,
): DraftHandle<Values> {
  const { t } = useTranslation();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const hasReportedFailure = useRef(false);
  const [restoredDraft] = useState(readDraft);

  function readDraft(): Draft<Values> | undefined {
    if (draftKey === undefined) return undefined;
    return selectDraft(store.getState(), draftKey) as Draft<Values> | undefined;
  }

  useActionListener(draftReloaded, ({ payload }) => {
    if (payload.draftKey === draftKey) onReloaded?.(payload.draft as Draft<Values> | null);
  });

  const storeDraft = useCallback(
    (draft: Draft<Values> | null) => {
      if (draftKey === undefined) return;
      store.dispatch(draft ? saveDraft(draftKey, draft) : discardDraft(draftKey)).catch(() => {
        if (!hasReportedFailure.current) showSnackbar(t('draftNotSaved'));
        hasReportedFailure.current = true;
      });
    },
    [draftKey, showSnackbar, store, t],
  );

  return { restoredDraft, readDraft, storeDraft };
}
