import { useTranslation } from 'react-i18next';
import { useIsArchived } from '../../hooks/useIsArchived';
import { isUnavailable } from '../../services/apiError';
import { useGetForumQuery } from '../../store/api/forumsApi';

/** Returns why the server would refuse a post in the forum, or null if no reason is known. */
export function usePostingRefusal(forumId: string): string | null {
  const { t } = useTranslation(['posts', 'archive']);
  const isArchived = useIsArchived(forumId);
  const { isForumUnavailable } = useGetForumQuery(forumId, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ error }) => ({ isForumUnavailable: isUnavailable(error) }),
  });
  if (isForumUnavailable) return t('composer.membersOnly');
  return isArchived ? t('archive:banner') : null;
}
