import { MAX_ATTACHMENT_COUNT, MAX_LENGTH } from '@quadside/rules/common/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAttachmentUploads } from '../../hooks/useAttachmentUploads';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { MessageContent } from '../../store/messages/outboxSlice';
import { enqueueMessage } from '../../store/messages/outboxThunks';
import { spacing } from '../../styles/scales';
import { AttachmentEditorRow } from '../files/AttachmentEditorRow';
import { PICKER_BUTTONS } from '../files/pickerButtons';
import { PickerProblems } from '../files/PickerProblems';
import { ActionMenu } from '../ui/ActionMenu';
import { Banner } from '../ui/Banner';
import { EntryBar } from '../ui/EntryBar';
import { useSnackbar } from '../ui/Snackbar';
import { useMessageDraft } from './useMessageDraft';

interface MessageComposerProps {
  conversationId: string;
  canSend: boolean;
}

export function MessageComposer({ conversationId, canSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation(['messages', 'files', 'errors']);
  const { hardwareKeyboard } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { content, updateContent, submitContent } = useMessageDraft(conversationId);
  const uploads = useAttachmentUploads(content.attachments, (attachments) =>
    updateContent({ attachments }),
  );
  const { picker } = uploads;
  const attachmentCount = content.attachments.length;
  // While offline the files are queued with the message, and the outbox uploads them.
  const areFilesReady = isOffline ? !uploads.isPicking : uploads.isComplete;

  function sendMessage(message: MessageContent): void {
    dispatch(enqueueMessage(conversationId, message)).catch(() =>
      showSnackbar(t('outbox.notStored')),
    );
  }

  function openAttachmentMenu(): void {
    if (attachmentCount < MAX_ATTACHMENT_COUNT) setIsMenuVisible(true);
    else showSnackbar(t('composer.attachmentLimit', { max: MAX_ATTACHMENT_COUNT }));
  }

  return (
    <>
      <EntryBar
        label={t('composer.label')}
        value={content.text}
        maxCharacters={MAX_LENGTH.messageText}
        allowEmpty={attachmentCount > 0}
        disabled={!canSend || !areFilesReady}
        leadingAction={
          canSend
            ? { icon: 'paperclip', label: t('composer.attach'), onPress: openAttachmentMenu }
            : undefined
        }
        onChangeText={(text) => updateContent({ text })}
        isSendShortcut={hardwareKeyboard?.isSendShortcut}
        onSend={() => submitContent(sendMessage)}
      >
        {!canSend && (
          <Banner variant="box" icon="lock-outline" message={t('errors:noLongerShareForum')} />
        )}
        <PickerProblems picker={picker} />
        {attachmentCount > 0 && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.files}
            contentContainerStyle={styles.fileRows}
          >
            {content.attachments.map((attachment) => (
              <AttachmentEditorRow
                key={attachment.clientId}
                attachment={attachment}
                uploadState={uploads.getUploadState(attachment)}
                onRetry={() => uploads.retryUpload(attachment)}
                onRemove={() => uploads.removeAttachment(attachment)}
              />
            ))}
          </ScrollView>
        )}
      </EntryBar>
      <ActionMenu
        title={t('composer.attach')}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={PICKER_BUTTONS.map(({ source, icon, labelKey }) => ({
          icon,
          label: t(`files:${labelKey}`),
          onPress: () => picker.openPicker(source),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  files: { maxHeight: 148 },
  fileRows: { gap: spacing.sm },
});
