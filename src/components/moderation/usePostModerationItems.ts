import type { Post } from '@quadside/rules/posts/types';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import {
  useSetCommentsLockedMutation,
  useSetPostPinnedMutation,
} from '../../store/api/moderationApi';
import type { MenuItem } from '../ui/ActionMenu';

export function usePostModerationItems({ id: postId, pinnedAt, locked }: Post): MenuItem[] {
  const { t } = useTranslation('moderation');
  const showError = useErrorSnackbar();
  const [setPostPinned] = useSetPostPinnedMutation();
  const [setCommentsLocked] = useSetCommentsLockedMutation();

  return [
    {
      label: t(pinnedAt ? 'unpin' : 'pin'),
      icon: pinnedAt ? 'pin-off-outline' : 'pin-outline',
      onPress: () => setPostPinned({ postId, isPinned: !pinnedAt }).unwrap().catch(showError),
    },
    {
      label: t(locked ? 'unlock' : 'lock'),
      icon: locked ? 'lock-open-variant-outline' : 'lock-outline',
      onPress: () => setCommentsLocked({ postId, isLocked: !locked }).unwrap().catch(showError),
    },
  ];
}
