import { useTranslation } from 'react-i18next';
import { useShareLink } from '../../hooks/useShareLink';

export function useSharePost(postId: string): () => Promise<void> {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  return () => shareLink(t('links.postTitle'), `posts/${postId}`);
}
