import { commentChangesSchema } from '@quadside/rules/posts/schemas';
import type { Comment } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useUpdateCommentMutation } from '../../store/api/commentsApi';
import { CommentEntryBar } from './CommentEntryBar';

interface EditCommentBarProps {
  comment: Comment;
  forumId: string;
  onClose: () => void;
}

export function EditCommentBar({ comment, forumId, onClose }: EditCommentBarProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const [updateComment] = useUpdateCommentMutation();
  const confirmDiscard = useDiscardConfirmation();
  const isMounted = useIsMounted();

  const form = useForm({
    initialValues: { body: comment.body },
    schema: commentChangesSchema,
    async onSubmit({ body }) {
      if (body !== comment.body) await updateComment({ id: comment.id, body }).unwrap();
      // A late response must not close an editor that was opened since.
      if (isMounted()) onClose();
    },
  });
  useDiscardGuard(form.isDirty);
  useHardwareBack(cancelEditing, true);

  async function cancelEditing(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <CommentEntryBar
      autoFocus
      forumId={forumId}
      form={form}
      readOnly={form.isReadOnly}
      label={t('comment.edit')}
      sendLabel={t('common:actions.save')}
      leadingAction={{ icon: 'close', label: t('comment.cancelEditing'), onPress: cancelEditing }}
    />
  );
}
