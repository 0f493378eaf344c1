import { newCommentSchema } from '@quadside/rules/posts/schemas';
import type { Comment, Post } from '@quadside/rules/posts/types';
import { isAnonymousAsker } from '@quadside/rules/questions/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useIsMounted } from '../../hooks/useIsMounted';
import { AnonymousSwitch } from '../questions/AnonymousSwitch';
import { CommentEntryBar } from './CommentEntryBar';
import { useSendComment } from './useSendComment';

interface NewCommentBarProps {
  post: Post;
  onSent: (comment: Comment) => void;
}

/** Returns `text` whole unless it continues `sentText` after a word boundary. */
function removeSentPrefix(text: string, sentText: string): string {
  const prefix = sentText.trimEnd();
  const remainder = text.slice(prefix.length);
  const splitsWord = /[\p{L}\p{N}]$/u.test(prefix) && /^[\p{L}\p{N}]/u.test(remainder);
  return text.startsWith(prefix) && !splitsWord ? remainder.trimStart() : text;
}

export function NewCommentBar({ post, onSent }: NewCommentBarProps): ReactElement | null {
  const { t } = useTranslation('posts');
  const sendComment = useSendComment(post.id);
  const isMounted = useIsMounted();
  const draftKey = `comment:${post.id}`;
  const { readDraft, storeDraft } = useDraft<{ body: string }>(draftKey);
  const isClosed = useIsArchived(post.forumId) || post.deleted || post.locked;
  const viewer = useCurrentUser();
  const isQuestion = post.kind === 'question';
  const hasAskedAnonymously = isAnonymousAsker(viewer.id, {
    authorId: post.author.id,
    anonymous: post.author.anonymous,
  });
  // The initial value follows the last choice, so that a choice alone is not stored as a draft.
  const [chosenAnonymity, setChosenAnonymity] = useState(hasAskedAnonymously);

  const form = useForm({
    initialValues: { body: '', anonymous: chosenAnonymity },
    schema: newCommentSchema,
    toRequest: (values) => (isQuestion ? values : { body: values.body }),
    draftKey,
    async onSubmit(request, submission): Promise<void> {
      onSent(await sendComment(request, submission));
      setChosenAnonymity(submission.values.anonymous);
      removeSentText(submission.values.body);
    },
  });

  /** Text that was typed during the request stays in the bar, or in the draft once the bar is gone. */
  function removeSentText(sentText: string): void {
    const draft = readDraft();
    if (!draft) return;
    const body = removeSentPrefix(draft.values.body, sentText);
    if (isMounted()) form.setValue('body', body);
    else storeDraft(body ? { ...draft, values: { ...draft.values, body } } : null);
  }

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
