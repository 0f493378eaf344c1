import type { Forum } from '@quadside/rules/forums/types';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '../../hooks/useShareLink';

export function useShareInvitation({ name, joinCode }: Forum): () => Promise<void> {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  return () => shareLink(t('links.invitationTitle', { forumName: name }), `join/${joinCode}`);
}
