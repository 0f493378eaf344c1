import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { canEditContent } from '@quadside/rules/posts/permissions';
import { newPostSchema } from '@quadside/rules/posts/schemas';
import type { Post, PostKind } from '@quadside/rules/posts/types';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttachmentUploads } from '../../hooks/useAttachmentUploads';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenTarget } from '../../navigation/types';
import { sizes, spacing } from '../../styles/scales';
import { Screen } from '../common/Screen';
import { AttachmentEditor } from '../files/AttachmentEditor';
import { ForumLoadFailure } from '../forums/ForumLoadFailure';
import { MarkupPreview } from '../markup/MarkupPreview';
import { MentionPicker } from '../mentions/MentionPicker';
import { useMentionInput } from '../mentions/useMentionInput';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { useConfirmation } from '../ui/Confirmation';
import { FormScrollView } from '../ui/FormScrollView';
import { useSnackbar } from '../ui/Snackbar';
import { TextField } from '../ui/TextField';
import { buildPostRequest, createComposerValues } from './composerValues';
import { postKinds } from './postKinds';
import { usePostingRefusal } from './usePostingRefusal';
import { useSavePost } from './useSavePost';

interface PostComposerProps {
  forumId: string;
  initialKind: PostKind;
  /** The kinds that the user may switch between. */
  kinds?: PostKind[];
  /** Undefined for a new post, which is kept as a draft until it is sent. */
  editedPost?: Post;
  parent: ScreenTarget;
}

export function PostComposer({
  forumId,
  initialKind,
  kinds = [],
  editedPost,
  parent,
}: PostComposerProps): ReactElement {
  const { t } = useTranslation(['posts', 'common', 'files', 'moderation']);
  const viewer = useCurrentUser();
  const goBack = useGoBack(parent);
  const isOffline = useIsOffline();
  const refusal = usePostingRefusal(forumId);
  const isWide = useBreakpoint() === 'wide';
  const confirm = useConfirmation();
  const showSnackbar = useSnackbar();
  const { publishPost, editPost } = useSavePost();
  // The initial values follow the chosen kind, so that a choice alone is not stored as a draft.
  const [chosenKind, setChosenKind] = useState(initialKind);

  const form = useForm({
    initialValues: createComposerValues(chosenKind, editedPost),
    schema: newPostSchema,
    toRequest: buildPostRequest,
    fieldNames: { attachmentIds: 'attachments' },
    draftKey: editedPost ? undefined : `compose:${forumId}`,
    getBlockingMessage: (): string | null => (uploads.isComplete ? null : t('files:notReady')),
    async onSubmit(request, submission): Promise<void> {
      if (editedPost) {
        await editPost(editedPost, request);
      } else {
        await publishPost(forumId, request, submission);
        showSnackbar(t('composer.posted'));
      }
      uploads.deleteLocalCopies();
      allowLeaving();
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
  const { inputProps, pickerProps } = useMentionInput(form.values.body, (body) =>
    form.setValue('body', body),
  );
  const allowLeaving = useDiscardGuard(editedPost !== undefined && form.isDirty);

  // An edit has no draft, so nothing refers to its picked files once it is closed.
  const releaseFiles = useEffectEvent(() => editedPost && uploads.deleteLocalCopies());
  useEffect(() => () => releaseFiles(), []);

  const { kind } = form.values;
  const { FieldsAboveBody, FieldsBelowBody } = postKinds[kind] ?? {};
  const isAuthor = !editedPost || canEditContent(viewer.id, editedPost.author.id);
  const hasDraft = !editedPost && form.isDirty;
  const isUnchangedEdit = editedPost !== undefined && !form.isDirty;
  const mentionPicker = pickerProps && !form.isReadOnly && (
    <MentionPicker {...pickerProps} forumId={forumId} style={!isWide && styles.picker} />
  );

  function chooseKind(newKind: PostKind): void {
    setChosenKind(newKind);
    form.setValue('kind', newKind);
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('composer.discardConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    uploads.deleteLocalCopies();
    form.reset();
  }

  return (
    <Screen
      variant="editor"
      title={t(editedPost ? 'post.edit' : 'composer.newTitle')}
      parent={parent}
      hasDraft={hasDraft}
      // An on-screen keyboard may cover what is below the field, but never the footer.
      footer={!isWide && mentionPicker}
      actions={
        <Button
          size="small"
          label={t(editedPost ? 'common:actions.save' : 'composer.submit')}
          loading={form.isSubmitting}
          disabled={isOffline || refusal !== null || !uploads.isComplete || isUnchangedEdit}
          onPress={form.submit}
        />
      }
    >
      {/* The form stays, so that a draft can still be copied or discarded. */}
      {refusal && <Banner icon="lock-outline" message={refusal} />}
      {!editedPost && <ForumLoadFailure forumId={forumId} />}
      {kinds.some((otherKind) => otherKind !== kind) && (
        <ChipRow
          label={t('composer.kindsLabel')}
          options={kinds.map((value) => ({ value, label: t(`filters.${value}.label`) }))}
          value={kind}
          disabled={form.isReadOnly}
          onChange={chooseKind}
        />
      )}
      <FormScrollView contentContainerStyle={styles.fields}>
        {FieldsAboveBody && (
          <FieldsAboveBody form={form} forumId={forumId} editedPost={editedPost} />
        )}
        {isAuthor && (
          <TextField
            {...inputProps}
            {...form.getFieldProps('body')}
            label={t(`kinds.${kind}.bodyLabel`)}
            placeholder={t('moderation:mentionHint')}
            multiline
            autoFocus={kind === 'info' || kind === 'question'}
            maxCharacters={MAX_LENGTH.postBody}
          />
        )}
        {isWide && mentionPicker}
        {isAuthor && <MarkupPreview text={form.values.body} />}
        {FieldsBelowBody && (
          <FieldsBelowBody form={form} forumId={forumId} editedPost={editedPost} />
        )}
        {isAuthor && <AttachmentEditor uploads={uploads} {...form.getFieldProps('attachments')} />}
        {hasDraft && (
          <Button
            variant="dangerText"
            label={t('composer.discardDraft')}
            disabled={form.isReadOnly}
            onPress={discardDraft}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: sizes.gutter },
  picker: { marginHorizontal: sizes.gutter, marginVertical: spacing.sm },
});
