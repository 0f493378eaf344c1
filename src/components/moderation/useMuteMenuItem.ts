import type { Forum } from '@quadside/rules/forums/types';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSetForumMutedMutation } from '../../store/api/moderationApi';
import type { MenuItem } from '../ui/ActionMenu';
import { useSnackbar } from '../ui/Snackbar';

export function useMuteMenuItem(forum: Forum): MenuItem {
  const { t } = useTranslation('moderation');
  const showError = useErrorSnackbar();
  const showSnackbar = useSnackbar();
  const [setForumMuted] = useSetForumMutedMutation();
  const { muted } = forum.membership;

  async function toggleMute(): Promise<void> {
    await setForumMuted({ forumId: forum.id, isMuted: !muted }).unwrap();
    showSnackbar(t(muted ? 'unmutedNotice' : 'mutedNotice'));
  }

  return {
    label: t(muted ? 'unmute' : 'mute'),
    icon: muted ? 'bell-outline' : 'bell-off-outline',
    onPress: () => toggleMute().catch(showError),
  };
}
