import { MAX_ATTACHMENT_COUNT, MAX_ATTACHMENT_MEGABYTES } from '@quadside/rules/common/limits';
import { isDeclaredExecutable } from '@quadside/rules/files/executables';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import type { LocalFile } from '../services/localFiles';
import type { RejectedFile } from '../services/pickers';

type PickerSource = 'files' | 'photos';

export interface AttachmentPicker {
  openPicker: (source: PickerSource) => Promise<void>;
  /** The picker that is open, or whose selection is being copied. */
  activeSource: PickerSource | null;
  /** Why the last selection, or part of it, was not attached. */
  problems: string[];
  isPermissionDenied: boolean;
}

export function useAttachmentPicker(
  maxCount: number,
  addFiles: (files: LocalFile[]) => void,
): AttachmentPicker {
  const { t } = useTranslation('files');
  const { pickers, localFiles } = useServices();
  const [activeSource, setActiveSource] = useState<PickerSource | null>(null);
  const [problems, setProblems] = useState<string[]>([]);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function describeRejections(rejectedFiles: RejectedFile[]): string[] {
    const excessCount = rejectedFiles.filter(({ reason }) => reason === 'tooMany').length;
    const messages = rejectedFiles.map(({ fileName, reason }) =>
      reason === 'tooMany'
        ? t('rejected.tooMany', { count: excessCount, max: MAX_ATTACHMENT_COUNT })
        : t(`rejected.${reason}`, { fileName, maxMegabytes: MAX_ATTACHMENT_MEGABYTES }),
    );
    return [...new Set(messages)];
  }

  async function attachFiles(files: LocalFile[], rejectedFiles: RejectedFile[]): Promise<void> {
    const executables = files.filter(isDeclaredExecutable);
    addFiles(files.filter((file) => !executables.includes(file)));
    setProblems([
      ...executables.map(({ fileName }) => t('rejected.executable', { fileName })),
      ...describeRejections(rejectedFiles),
    ]);
    await Promise.allSettled(executables.map((file) => localFiles.deleteFile(file)));
  }

  async function openPicker(source: PickerSource): Promise<void> {
    const options = { maxCount };
    setActiveSource(source);
    setProblems([]);
    setIsPermissionDenied(false);
    try {
      const result =
        source === 'photos' ? await pickers.pickPhotos(options) : await pickers.pickFiles(options);
      if (result.status === 'picked') await attachFiles(result.files, result.rejectedFiles);
      if (result.status === 'permissionDenied') {
        setProblems([t(`permissionDenied.${source}`)]);
        setIsPermissionDenied(true);
      }
    } catch {
      setProblems([t('pickerFailed')]);
    } finally {
      setActiveSource(null);
    }
  }

  return { openPicker, activeSource, problems, isPermissionDenied };
}
