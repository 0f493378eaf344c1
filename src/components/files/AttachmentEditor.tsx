import { MAX_ATTACHMENT_COUNT } from '@quadside/rules/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AttachmentUploads } from '../../hooks/useAttachmentUploads';
import type { FieldStateProps } from '../../hooks/useInvalidFieldFocus';
import { spacing } from '../../styles/scales';
import { fonts } from '../../styles/typography';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { AttachmentEditorRow } from './AttachmentEditorRow';
import { PICKER_BUTTONS } from './pickerButtons';
import { PickerProblems } from './PickerProblems';
import { SavedAttachmentRow } from './SavedAttachmentRow';

interface AttachmentEditorProps extends FieldStateProps {
  uploads: AttachmentUploads;
}

export function AttachmentEditor({
  uploads,
  readOnly = false,
  error,
  focusRef,
}: AttachmentEditorProps): ReactElement {
  const { t } = useTranslation('files');
  const { picker } = uploads;
  const count = uploads.attachments.length;

  return (
    <View style={styles.editor}>
      <Text variant="label" style={fonts.bold}>
        {t('heading', { count, max: MAX_ATTACHMENT_COUNT })}
      </Text>
      {uploads.attachments.map((attachment) => {
        const onRemove = readOnly ? undefined : (): void => uploads.removeAttachment(attachment);
        return attachment.source === 'server' ? (
          <SavedAttachmentRow
            key={attachment.clientId}
            attachment={attachment}
            onRemove={onRemove}
          />
        ) : (
          <AttachmentEditorRow
            key={attachment.clientId}
            attachment={attachment}
            uploadState={uploads.getUploadState(attachment)}
            onRetry={() => uploads.retryUpload(attachment)}
            onRemove={onRemove}
          />
        );
      })}
      <FieldError message={error} />
      <PickerProblems picker={picker} />
      <ButtonRow>
        {PICKER_BUTTONS.map(({ source, icon, labelKey }, index) => (
          <Button
            key={source}
            ref={index === 0 ? focusRef : undefined}
            variant="outline"
            size="small"
            icon={icon}
            label={t(labelKey)}
            loading={picker.activeSource === source}
            disabled={readOnly || uploads.isPicking || count >= MAX_ATTACHMENT_COUNT}
            onPress={() => picker.openPicker(source)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
