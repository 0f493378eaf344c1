import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../ui/StatusPill';

interface AssignmentStatePillProps {
  post: Post;
}

export function AssignmentStatePill({ post }: AssignmentStatePillProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  if (!post.assignment || post.deleted) return null;
  const { state } = post.assignment;
  return <StatusPill label={t(`state.${state}`)} tone={state === 'open' ? 'success' : 'muted'} />;
}
