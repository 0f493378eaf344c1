import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { restoreAnswerDraft } from '../../store/handIns/handInThunks';
import type { PendingHandIn } from '../../store/handIns/pendingHandIns';
import { spacing } from '../../styles/scales';
import { needsUpload } from '../../utils/draftAttachments';
import { RichText } from '../markup/RichText';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { PendingFileRow } from './PendingFileRow';
import { SealStatus } from './SealStatus';

interface PendingAnswerProps {
  handIn: PendingHandIn;
}

/** A submitted answer whose files are uploading. It is read-only, because the seal covers it. */
export function PendingAnswer({ handIn }: PendingAnswerProps): ReactElement {
  const { t } = useTranslation('handIns');
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const showError = useErrorSnackbar();
  const { text, attachments, seal } = handIn;

  async function confirmStopping(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stop.title'),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(restoreAnswerDraft(handIn)).catch(showError);
  }

  return (
    <>
      <View style={styles.group}>
        <SealStatus seal={seal} />
      </View>
      <View style={styles.group}>
        {attachments.map((attachment) => (
          <PendingFileRow key={attachment.clientId} attachment={attachment} />
        ))}
      </View>
      {text !== '' && <RichText selectable text={text} />}
      {attachments.some(needsUpload) && (
        <Button variant="dangerText" label={t('stop.action')} onPress={confirmStopping} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
