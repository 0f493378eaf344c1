import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsArchived } from '../../hooks/useIsArchived';
import { StatusPill } from '../ui/StatusPill';

interface AssignmentStatePillProps {
  post: Post;
}

export function AssignmentStatePill({ post }: AssignmentStatePillProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  const isArchived = useIsArchived(post.forumId);
  if (!post.assignment || post.deleted) return null;
  const state = isArchived && post.assignment.state === 'open' ? 'archived' : post.assignment.state;
  return <StatusPill label={t(`state.${state}`)} tone={state === 'open' ? 'success' : 'muted'} />;
}
