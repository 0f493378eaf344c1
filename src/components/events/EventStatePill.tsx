import { getEventState } from '@quadside/rules/events/permissions';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { StatusPill } from '../ui/StatusPill';

const STATE_TONES = { upcoming: 'accent', ongoing: 'success', ended: 'muted' } as const;

interface EventStatePillProps {
  post: Post;
}

export function EventStatePill({ post }: EventStatePillProps): ReactElement | null {
  const { t } = useTranslation('events');
  const now = useServerNow();
  if (!post.event) return null;
  const state = getEventState(post.event, now);
  return <StatusPill label={t(`state.${state}`)} tone={STATE_TONES[state]} />;
}
