import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useUploadQueue, type UploadQueue } from '../../hooks/useUploadQueue';
import { recordUpload } from '../../store/handIns/handInThunks';
import { selectPendingHandIns } from '../../store/handIns/pendingHandIns';
import { needsUpload } from '../../utils/draftAttachments';
import { useSnackbar } from '../ui/Snackbar';
import { HandInSender } from './HandInSender';

const HandInUploadsContext = createContext<UploadQueue | null>(null);

interface PendingHandInsProviderProps {
  children: ReactNode;
}

/** Completes the pending hand-ins, whichever screen is open. */
export function PendingHandInsProvider({ children }: PendingHandInsProviderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const handIns = useAppSelector(selectPendingHandIns);
  const uploadQueue = useUploadQueue(
    handIns.flatMap(({ attachments }) => attachments.filter(needsUpload)),
    (uploaded) =>
      void dispatch(recordUpload(uploaded)).catch(() => showSnackbar(t('draftNotSaved'))),
  );

  return (
    <HandInUploadsContext value={uploadQueue}>
      {children}
      {handIns.map((handIn) => (
        <HandInSender key={handIn.clientId} handIn={handIn} uploadQueue={uploadQueue} />
      ))}
    </HandInUploadsContext>
  );
}

export function useHandInUploads(): UploadQueue {
  return useRequiredContext(HandInUploadsContext, 'PendingHandInsProvider');
}
