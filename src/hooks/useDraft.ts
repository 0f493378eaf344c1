import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { selectDraft, type Draft } from '../store/draftsSlice';
import { discardDraft, saveDraft } from '../store/draftThunks';
import { useAppStore } from './useAppStore';

interface DraftHandle<Values> {
  /** The draft as it was at mount. The hook does not subscribe to later changes. */
  restoredDraft: Draft<Values> | undefined;
  /** Persists the draft, or deletes it if `draft` is null. */
  storeDraft: (draft: Draft<Values> | null) => void;
}

/** `draftKey` must not change while the component is mounted. Without a key nothing is stored. */
export function useDraft<Values>(draftKey: string | undefined): DraftHandle<Values> {
  const { t } = useTranslation();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const hasReportedFailure = useRef(false);
  const [restoredDraft] = useState(() =>
    draftKey === undefined ? undefined : selectDraft(store.getState(), draftKey),
  );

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

  return { restoredDraft: restoredDraft as Draft<Values> | undefined, storeDraft };
}
