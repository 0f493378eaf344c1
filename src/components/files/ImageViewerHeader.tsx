import type { Attachment } from '@quadside/rules/files/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentActions, type ActionOutcome } from '../../hooks/useAttachmentActions';
import { formatFileSize } from '../../utils/formatFileSize';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { InnerHeader } from '../ui/InnerHeader';

interface ImageViewerHeaderProps {
  image: Attachment;
  onClose: () => void;
}

export function ImageViewerHeader({ image, onClose }: ImageViewerHeaderProps): ReactElement {
  const { t } = useTranslation(['files', 'ui']);
  const { t: translateCommon } = useTranslation();
  const { id, fileName, sizeBytes } = image;
  // Shown as a banner, because the viewer covers the snackbar.
  const [outcomesById, setOutcomesById] = useState<Record<string, ActionOutcome>>({});
  const actions = useAttachmentActions(image, (outcome) => setOutcomesById({ [id]: outcome }));

  return (
    <>
      <InnerHeader
        title={fileName}
        subtitle={formatFileSize(sizeBytes, translateCommon)}
        leading={<IconButton icon="close" label={t('ui:close')} onPress={onClose} />}
        actions={
          <>
            <IconButton
              icon="open-in-new"
              label={t('open', { fileName })}
              onPress={actions.openAttachment}
            />
            <IconButton
              icon="tray-arrow-down"
              label={t('save', { fileName })}
              loading={actions.isSaving}
              onPress={actions.saveAttachment}
            />
          </>
        }
      />
      {outcomesById[id] && <Banner {...outcomesById[id]} />}
    </>
  );
}
