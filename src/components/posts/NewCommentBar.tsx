import { removeMentionNames } from '@quadside/rules/mentions/format';
import { newCommentSchema } from '@quadside/rules/posts/schemas';
import type { Comment, Post } from '@quadside/rules/posts/types';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useCreateCommentMutation } from '../../store/api/commentsApi';
import { CommentEntryBar } from './CommentEntryBar';

interface NewCommentBarProps {
  post: Post;
  onSent: (comment: Comment) => void;
}

export function NewCommentBar({ post, onSent }: NewCommentBarProps): ReactElement | null {
  const { t } = useTranslation('posts');
  const { createUuid } = useServices();
  const [createComment] = useCreateCommentMutation();
  const isClosed = useIsArchived(post.forumId) || post.deleted || post.locked;
  const currentText = useRef('');

  async function sendComment(body: string, clientId: string): Promise<Comment> {
    const comment = await createComment({ postId: post.id, body, clientId }).unwrap();
    if (removeMentionNames(comment.body) === removeMentionNames(body)) return comment;
    // clientId belongs to an earlier comment, which was stored although its response was lost.
    return createComment({ postId: post.id, body, clientId: createUuid() }).unwrap();
  }

  const form = useForm({
    initialValues: { body: '' },
    schema: newCommentSchema,
    draftKey: `comment:${post.id}`,
    async onSubmit({ body }, { values, clientId }): Promise<void> {
      onSent(await sendComment(body, clientId));
      // Text that was typed during the request stays in the bar.
      form.setValue('body', currentText.current.replace(values.body, '').trimStart());
    },
  });
  useEffect(() => {
    currentText.current = form.values.body;
  });

  // Once comments are closed, an unsent comment stays visible until its author clears it.
  if (isClosed && !form.isDirty) return null;
  return (
    <CommentEntryBar
      form={form}
      forumId={post.forumId}
      label={t('comment.add')}
      disabled={isClosed}
    />
  );
}
