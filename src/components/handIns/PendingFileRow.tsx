import type { ReactElement } from 'react';
import { needsUpload, type DraftAttachment } from '../../utils/draftAttachments';
import { AttachmentEditorRow } from '../files/AttachmentEditorRow';
import { useHandInUploads } from './PendingHandInsProvider';

interface PendingFileRowProps {
  attachment: DraftAttachment;
}

export function PendingFileRow({ attachment }: PendingFileRowProps): ReactElement {
  const { getUploadState, retryUpload } = useHandInUploads();
  const { clientId } = attachment;
  return (
    <AttachmentEditorRow
      attachment={attachment}
      uploadState={needsUpload(attachment) ? getUploadState(clientId) : null}
      onRetry={() => retryUpload(clientId)}
    />
  );
}
