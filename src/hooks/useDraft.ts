import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { selectDraft, type Draft } from '../store/draftsSlice';
import { discardDraft, saveDraft } from '../store/draftThunks';
import { subscribeToSelector } from '../store/subscribeToSelector';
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
 * `onReloaded` receives the draft, or null if it is gone, after another screen or browser tab has
 * changed it.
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
  const isStoring = useRef(false);

  function readDraft(): Draft<Values> | undefined {
    if (draftKey === undefined) return undefined;
    return selectDraft(store.getState(), draftKey) as Draft<Values> | undefined;
  }

  const reportChange = useEffectEvent(() => {
    if (!isStoring.current) onReloaded?.(readDraft() ?? null);
  });
  useEffect(() => {
    if (draftKey === undefined) return undefined;
    return subscribeToSelector(
      store,
      (state) => selectDraft(state, draftKey),
      () => reportChange(),
    );
  }, [draftKey, store]);

  const storeDraft = useCallback(
    (draft: Draft<Values> | null) => {
      if (draftKey === undefined) return;
      // Both thunks update the store synchronously, before they write to the device.
      isStoring.current = true;
      const write = store.dispatch(draft ? saveDraft(draftKey, draft) : discardDraft(draftKey));
      isStoring.current = false;
      write.catch(() => {
        if (!hasReportedFailure.current) showSnackbar(t('draftNotSaved'));
        hasReportedFailure.current = true;
      });
    },
    [draftKey, showSnackbar, store, t],
  );

  return { restoredDraft, readDraft, storeDraft };
}
