import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { useHasAnswerDraft } from './answerDraft';

interface OrphanedDraftLinkProps {
  postId: string;
}

/** Keeps a draft reachable when its assignment was removed before anything was handed in. */
export function OrphanedDraftLink({ postId }: OrphanedDraftLinkProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();
  const hasDraft = useHasAnswerDraft(postId);
  if (!hasDraft) return null;
  return (
    <EmbeddedStrip
      icon="pencil-outline"
      title={t('draft.title')}
      subtitle={t('status.notHandedIn')}
      onPress={() => navigation.navigate('MyAnswer', { postId })}
    />
  );
}
