import { canRespondToEvent, getEventState } from '@quadside/rules/events/permissions';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useServerNow } from '../../hooks/useServerNow';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { FactTile, FactTileRow } from '../ui/FactTile';
import { RsvpCard } from './RsvpCard';
import { useOptimisticRsvp } from './useOptimisticRsvp';

interface EventSectionProps {
  post: Post;
}

export function EventSection({ post }: EventSectionProps): ReactElement | null {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatRelativeTime, formatTimeRange } = useDateFormatters();
  const now = useServerNow();
  const { event, sendRsvp } = useOptimisticRsvp(post);
  if (!event) return null;

  const { startsAt, endsAt, location, going, goingCount } = event;
  const state = getEventState(event, now);
  const relativeTime = formatRelativeTime(state === 'upcoming' ? startsAt : endsAt);
  return (
    <>
      <FactTileRow>
        <FactTile
          label={t(`timing.${state}`, { relativeTime })}
          value={formatTimeRange(startsAt, endsAt)}
        />
      </FactTileRow>
      {location !== '' && (
        <FactTileRow>
          <FactTile label={t('fields.location')} value={location} />
        </FactTileRow>
      )}
      {canRespondToEvent(event, now) && <RsvpCard going={going} onChange={sendRsvp} />}
      <EmbeddedStrip
        icon="account-multiple-outline"
        title={t(state === 'ended' ? 'attendees.endedTitle' : 'attendees.title')}
        subtitle={
          going
            ? t('attendees.countBesidesViewer', { count: goingCount - 1 })
            : t('attendees.count', { count: goingCount })
        }
        onPress={() => navigation.navigate('Attendees', { postId: post.id })}
      />
    </>
  );
}
