import type { ReactElement } from 'react';
import { useAttachmentActions } from '../../hooks/useAttachmentActions';
import type { ServerAttachment } from '../../utils/draftAttachments';
import { useSnackbar } from '../ui/Snackbar';
import { AttachmentEditorRow } from './AttachmentEditorRow';

interface SavedAttachmentRowProps {
  attachment: ServerAttachment;
  onRemove?: () => void;
}

/** A file that the edited post or answer already has. It opens, so that its author can check it. */
export function SavedAttachmentRow({
  attachment,
  onRemove,
}: SavedAttachmentRowProps): ReactElement {
  const showSnackbar = useSnackbar();
  const { openAttachment } = useAttachmentActions(attachment.file, ({ message }) =>
    showSnackbar(message),
  );
  return (
    <AttachmentEditorRow
      attachment={attachment}
      uploadState={null}
      onOpen={openAttachment}
      onRemove={onRemove}
    />
  );
}
