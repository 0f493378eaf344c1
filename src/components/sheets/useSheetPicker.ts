import { MAX_SHEET_BYTES, MAX_SHEET_MEGABYTES } from '@quadside/rules/sheets/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { LocalFile } from '../../services/localFiles';

/** Both fields are absent if the user cancelled. */
interface SheetPickResult {
  file?: LocalFile;
  errorMessage?: string;
}

/** Picks one spreadsheet file. Its copy is deleted when another is picked or the screen closes. */
export function useSheetPicker(): () => Promise<SheetPickResult> {
  const { t } = useTranslation('roster');
  const { pickers, localFiles } = useServices();
  const [pickedFile, setPickedFile] = useState<LocalFile>();

  useEffect(() => {
    if (!pickedFile) return undefined;
    return () => void localFiles.deleteFile(pickedFile);
  }, [localFiles, pickedFile]);

  return async () => {
    const result = await pickers.pickFiles({ maxCount: 1 }).catch(() => null);
    if (result?.status === 'cancelled') return {};
    if (result?.status !== 'picked') return { errorMessage: t('import.fileUnreadable') };

    const [file] = result.files;
    if (file && file.sizeBytes <= MAX_SHEET_BYTES) {
      setPickedFile(file);
      return { file };
    }
    if (file) await localFiles.deleteFile(file);
    const oversizeFile = file ?? result.rejectedFiles.find(({ reason }) => reason === 'tooLarge');
    if (!oversizeFile) return { errorMessage: t('import.fileUnreadable') };
    const values = { fileName: oversizeFile.fileName, maxMegabytes: MAX_SHEET_MEGABYTES };
    return { errorMessage: t('import.fileTooLarge', values) };
  };
}
