import { getEventState } from '@quadside/rules/events/permissions';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useServerNow } from '../../hooks/useServerNow';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';

interface EventStripProps {
  post: Post;
  onOpen: () => void;
}

export function EventStrip({ post: { event }, onOpen }: EventStripProps): ReactElement | null {
  const { t } = useTranslation('events');
  const { formatTimeRange } = useDateFormatters();
  const now = useServerNow();
  if (!event) return null;

  const time = formatTimeRange(event.startsAt, event.endsAt);
  return (
    <EmbeddedStrip
      icon={event.going ? 'calendar-check' : 'calendar-outline'}
      title={event.title}
      subtitle={
        getEventState(event, now) === 'ended'
          ? t('strip.ended', { time })
          : t('strip.summary', { time, count: event.goingCount })
      }
      onPress={onOpen}
    />
  );
}
