import type { Attachment } from '@quadside/rules/files/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentActions } from '../../hooks/useAttachmentActions';
import { formatFileSize } from '../../utils/formatFileSize';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { IconButton } from '../ui/IconButton';
import { useSnackbar } from '../ui/Snackbar';
import { getFileIcon } from './getFileIcon';

interface FileStripProps {
  attachment: Attachment;
}

export function FileStrip({ attachment }: FileStripProps): ReactElement {
  const { t } = useTranslation('files');
  const { t: translateCommon } = useTranslation();
  const showSnackbar = useSnackbar();
  const actions = useAttachmentActions(attachment, ({ message }) => showSnackbar(message));
  const { fileName, sizeBytes } = attachment;
  return (
    <EmbeddedStrip
      icon={getFileIcon(attachment)}
      title={fileName}
      subtitle={formatFileSize(sizeBytes, translateCommon)}
      aria-label={t('open', { fileName })}
      onPress={actions.openAttachment}
      actions={
        <IconButton
          icon="tray-arrow-down"
          iconSize={20}
          tone="muted"
          label={t('save', { fileName })}
          loading={actions.isSaving}
          onPress={actions.saveAttachment}
        />
      }
    />
  );
}
