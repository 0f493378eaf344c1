import type { NewPost } from '@quadside/rules/posts/schemas';
import type { Post } from '@quadside/rules/posts/types';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/useForm';
import { toApiError, type ApiError } from '../../services/apiError';
import { useCreatePostMutation, useUpdatePostMutation } from '../../store/api/postsApi';
import { useConfirmation } from '../ui/Confirmation';
import { getPostChanges } from './composerValues';
import { postKinds } from './postKinds';

interface PostWriters {
  publishPost: (forumId: string, request: NewPost, submission: Submission) => Promise<void>;
  editPost: (post: Post, request: NewPost) => Promise<void>;
}

/** Both functions reject with an ApiError. */
export function useSavePost(): PostWriters {
  const { t, i18n } = useTranslation('posts');
  const confirm = useConfirmation();
  const [createPost] = useCreatePostMutation();
  const [updatePost] = useUpdatePostMutation();

  async function editPost(post: Post, request: NewPost): Promise<void> {
    const { id: postId, kind } = post;
    const changes = getPostChanges(post, request);
    const result = await updatePost({ postId, ...changes });
    if (!result.error) return;

    const error = toApiError(result.error);
    const newChanges = await postKinds[kind]?.resolveRefusedEdit?.({
      error,
      changes,
      confirm,
      i18n,
    });
    if (newChanges === undefined) throw error;
    if (newChanges === null) throw { kind: 'cancelled' } satisfies ApiError;
    await updatePost({ postId, ...newChanges }).unwrap();
  }

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('composer.alreadyPostedTitle'),
      message: t('composer.alreadyPostedMessage'),
      confirmLabel: t('composer.replacePost'),
      cancelLabel: t('composer.keepBothPosts'),
    });
  }

  async function publishPost(
    forumId: string,
    request: NewPost,
    { clientId, renewClientId }: Submission,
  ): Promise<void> {
    const post = await createPost({ forumId, ...request, clientId }).unwrap();
    if (Object.keys(getPostChanges(post, request)).length === 0) return;

    // An earlier attempt was stored but its response was lost, and the draft has changed since.
    const hasSameAnonymity = Boolean(post.author.anonymous) === Boolean(request.anonymous);
    const isReplaceable = !post.deleted && post.kind === request.kind && hasSameAnonymity;
    if (isReplaceable && (await confirmReplacement())) await editPost(post, request);
    else await createPost({ forumId, ...request, clientId: renewClientId() }).unwrap();
  }

  return { publishPost, editPost };
}
