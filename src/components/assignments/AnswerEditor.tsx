import { handInSchema } from '@quadside/rules/assignments/schemas';
import type { Answer, Assignment } from '@quadside/rules/assignments/types';
import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentUploads } from '../../hooks/useAttachmentUploads';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResetOnSavedChange } from '../../hooks/useResetOnSavedChange';
import { isRefused } from '../../hooks/useUploadQueue';
import type { ScreenTarget } from '../../navigation/types';
import { getAnswerDraftKey } from '../../store/handIns/pendingHandIns';
import { getAttachmentId, needsUpload } from '../../utils/draftAttachments';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';
import { AttachmentEditor } from '../files/AttachmentEditor';
import { useStartPendingHandIn } from '../handIns/useStartPendingHandIn';
import { MarkupPreview } from '../markup/MarkupPreview';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { createAnswerValues, matchesAnswer } from './answerDraft';
import { AnswerReceipt } from './AnswerReceipt';
import { AssignmentInstructions } from './AssignmentInstructions';
import { DiscardDraftButton } from './DiscardDraftButton';
import { EarlierVersions } from './EarlierVersions';
import { GradeCard } from './GradeCard';
import { useHandIn } from './useHandIn';

interface AnswerEditorProps {
  post: Post;
  assignment: Assignment;
  /** Null before the first hand-in. */
  answer: Answer | null;
  parent: ScreenTarget;
}

export function AnswerEditor({
  post,
  assignment,
  answer,
  parent,
}: AnswerEditorProps): ReactElement {
  const { t } = useTranslation(['assignments', 'files']);
  const goBack = useGoBack(parent);
  const isOffline = useIsOffline();
  const confirm = useConfirmation();
  const showSnackbar = useSnackbar();
  const sendAnswer = useHandIn(post, assignment);
  const startPendingHandIn = useStartPendingHandIn(post);

  const form = useForm({
    initialValues: createAnswerValues(answer),
    schema: handInSchema,
    toRequest: ({ text, attachments }) => ({
      text,
      // A file that is still uploading counts as content. Such a request is validated, not sent.
      attachmentIds: attachments.map((file) => getAttachmentId(file) ?? file.clientId),
    }),
    draftKey: getAnswerDraftKey(post.id),
    getBlockingMessage: (): string | null => (uploads.isPicking ? t('files:notReady') : null),
    async onSubmit(request, submission): Promise<void> {
      const { values } = submission;
      if (values.attachments.some(needsUpload)) return startPendingHandIn(values);
      await sendAnswer(request, submission);
      uploads.deleteLocalCopies();
      showSnackbar(t('editor.submitted'));
      goBack();
    },
    onError(error): boolean {
      uploads.recoverFromError(error);
      return false;
    },
  });
  const uploads = useAttachmentUploads(form.values.attachments, (attachments) =>
    form.setValue('attachments', attachments),
  );

  function discardDraft(): void {
    uploads.deleteLocalCopies();
    form.reset();
  }
  useResetOnSavedChange(answer, (saved) => matchesAnswer(form.values, saved), discardDraft);

  const hasChanges = !matchesAnswer(form.values, answer);
  const hasRefusedFile = uploads.attachments.map(uploads.getUploadState).some(isRefused);
  const isLate = assignment.state === 'ended';

  async function confirmLateSubmission(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('editor.lateTitle'),
      message: t('editor.lateMessage'),
      confirmLabel: t('editor.lateConfirm'),
    });
    if (isConfirmed) form.submit();
  }

  return (
    <Screen
      scrollable
      variant="editor"
      title={t('myAnswer.title')}
      subtitle={assignment.title}
      parent={parent}
      hasDraft={hasChanges}
      actions={
        <Button
          size="small"
          label={t(answer ? 'editor.resubmit' : 'editor.submit')}
          loading={form.isSubmitting}
          disabled={isOffline || uploads.isPicking || hasRefusedFile || !hasChanges}
          onPress={isLate ? confirmLateSubmission : form.submit}
        />
      }
      footer={hasChanges && <Banner message={t(answer ? 'editor.changedDraft' : 'editor.draft')} />}
    >
      <AssignmentInstructions post={post} assignment={assignment} />
      {isLate && (
        <Banner variant="box" icon="clock-alert-outline" message={t('editor.lateNotice')} />
      )}
      {answer && <GradeCard grade={answer} maxScore={assignment.maxScore} />}
      {answer && <AnswerReceipt version={answer} />}
      {answer && answer.score !== null && (
        <Text variant="caption" tone="warning">
          {t('editor.regradeHint')}
        </Text>
      )}
      <FormTextField
        form={form}
        name="text"
        label={t('editor.text')}
        hint={t('editor.sharingHint')}
        multiline
        minLines={8}
        maxCharacters={MAX_LENGTH.answerText}
      />
      <MarkupPreview text={form.values.text} />
      <AttachmentEditor uploads={uploads} readOnly={form.isReadOnly} />
      {hasChanges && <DiscardDraftButton disabled={form.isReadOnly} onDiscard={discardDraft} />}
      {answer && <EarlierVersions answer={answer} maxScore={assignment.maxScore} />}
    </Screen>
  );
}
