import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGeneratedDownload } from '../../hooks/useGeneratedDownload';
import { IconButton } from '../ui/IconButton';

interface DownloadAnswersButtonProps {
  postId: string;
}

export function DownloadAnswersButton({ postId }: DownloadAnswersButtonProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const { saveFile, isSaving } = useGeneratedDownload();
  return (
    <IconButton
      icon="download-outline"
      label={t('export.answers')}
      loading={isSaving}
      onPress={() => void saveFile(`/posts/${postId}/answers.zip`)}
    />
  );
}
