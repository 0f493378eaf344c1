import { removeMentionNames } from '@quadside/rules/mentions/format';
import { newCommentSchema, type NewComment } from '@quadside/rules/posts/schemas';
import type { Comment, Post } from '@quadside/rules/posts/types';
import { isAnonymousAsker } from '@quadside/rules/questions/permissions';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useCreateCommentMutation } from '../../store/api/commentsApi';
import { AnonymousSwitch } from '../questions/AnonymousSwitch';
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
  const viewer = useCurrentUser();
  const isQuestion = post.kind === 'question';
  const hasAskedAnonymously = isAnonymousAsker(viewer.id, {
    authorId: post.author.id,
    anonymous: post.author.anonymous,
  });
  // The initial value follows the last choice, so that a choice alone is not stored as a draft.
  const [chosenAnonymity, setChosenAnonymity] = useState(hasAskedAnonymously);

  async function sendComment(request: NewComment, clientId: string): Promise<Comment> {
    const comment = await createComment({ postId: post.id, ...request, clientId }).unwrap();
    if (removeMentionNames(comment.body) === removeMentionNames(request.body)) return comment;
    // clientId belongs to an earlier comment, which was stored although its response was lost.
    return createComment({ postId: post.id, ...request, clientId: createUuid() }).unwrap();
  }

  const form = useForm({
    initialValues: { body: '', anonymous: chosenAnonymity },
    schema: newCommentSchema,
    toRequest: (values) => (isQuestion ? values : { body: values.body }),
    draftKey: `comment:${post.id}`,
    async onSubmit(request, { values, clientId }): Promise<void> {
      onSent(await sendComment(request, clientId));
      setChosenAnonymity(values.anonymous);
      // Text that was typed during the request stays in the bar.
      form.setValue('body', currentText.current.replace(values.body, '').trimStart());
    },
  });
  useEffect(() => {
    currentText.current = form.values.body;
  });

  function chooseAnonymity(anonymous: boolean): void {
    setChosenAnonymity(anonymous);
    form.setValue('anonymous', anonymous);
  }

  // Once comments are closed, an unsent comment stays visible until its author clears it.
  if (isClosed && !form.isDirty) return null;
  return (
    <CommentEntryBar
      form={form}
      forumId={post.forumId}
      label={t('comment.add')}
      placeholder={t('comment.placeholder')}
      disabled={isClosed}
    >
      {isQuestion && (
        <AnonymousSwitch
          forumId={post.forumId}
          isExempt={hasAskedAnonymously}
          value={form.values.anonymous}
          disabled={form.isReadOnly}
          onValueChange={chooseAnonymity}
        />
      )}
    </CommentEntryBar>
  );
}
