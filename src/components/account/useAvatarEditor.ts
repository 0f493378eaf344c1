import { MAX_ATTACHMENT_MEGABYTES } from '@quadside/rules/common/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import type { LocalFile } from '../../services/localFiles';
import { useUpdateAccountMutation } from '../../store/api/accountsApi';
import { uploadAttachment } from '../../store/api/attachmentRequests';
import { useSnackbar } from '../ui/Snackbar';

interface AvatarEditorState {
  isSaving: boolean;
  choosePhoto: () => Promise<void>;
  removePhoto: () => Promise<void>;
}

export function useAvatarEditor(): AvatarEditorState {
  const { t } = useTranslation(['accounts', 'files']);
  const { pickers, localFiles } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [updateAccount, { isLoading: isUpdating }] = useUpdateAccountMutation();
  const [isUploading, setIsUploading] = useState(false);

  /** Explains any outcome other than a photo or a cancellation. */
  async function pickPhoto(): Promise<LocalFile | undefined> {
    const result = await pickers.pickPhotos({ maxCount: 1 }).catch(() => null);
    if (result === null) showSnackbar(t('files:pickerFailed'));
    if (result?.status === 'permissionDenied') {
      const action = { label: t('files:openSettings'), onPress: () => Linking.openSettings() };
      showSnackbar(t('avatar.permissionDenied'), action);
    }
    if (result?.status !== 'picked') return undefined;

    const [rejectedFile] = result.rejectedFiles;
    if (rejectedFile && rejectedFile.reason !== 'tooMany') {
      const values = { fileName: rejectedFile.fileName, maxMegabytes: MAX_ATTACHMENT_MEGABYTES };
      showSnackbar(t(`files:rejected.${rejectedFile.reason}`, values));
    }
    return result.files[0];
  }

  async function saveAvatar(avatarId: string | null): Promise<void> {
    const { error } = await updateAccount({ avatarId });
    if (error) showError(error, () => saveAvatar(avatarId));
  }

  async function choosePhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (!photo) return;

    setIsUploading(true);
    const upload = await dispatch(uploadAttachment(photo, { clientId: photo.id }));
    if (upload.error) showError(upload.error);
    else await saveAvatar(upload.data.id);
    setIsUploading(false);
    await localFiles.deleteFile(photo);
  }

  return { isSaving: isUploading || isUpdating, choosePhoto, removePhoto: () => saveAvatar(null) };
}
