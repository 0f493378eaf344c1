import { canRespondToEvent, getEventState } from '@quadside/rules/events/permissions';
import type { ForumEvent } from '@quadside/rules/events/types';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useServerNow } from '../../hooks/useServerNow';
import { useSetRsvpMutation } from '../../store/api/eventsApi';
import { TextSpans } from '../common/LinkedText';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { FactTile, FactTileRow } from '../ui/FactTile';
import { RsvpCard } from './RsvpCard';

interface EventSectionProps {
  post: Post;
}

/** A live count can briefly predate the viewer's own response, hence the lower bound. */
function countOtherAttendees({ going, goingCount }: ForumEvent): number {
  return going ? Math.max(goingCount - 1, 0) : goingCount;
}

function applyRsvp(event: ForumEvent | undefined, going: boolean): ForumEvent | undefined {
  return event && { ...event, going, goingCount: countOtherAttendees(event) + (going ? 1 : 0) };
}

export function EventSection({ post }: EventSectionProps): ReactElement | null {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatRelativeTime, formatTimeRange } = useDateFormatters();
  const now = useServerNow();
  const isArchived = useIsArchived(post.forumId);
  const [setRsvp] = useSetRsvpMutation();
  const { value: event, submitInput: sendRsvp } = useOptimisticUpdate({
    savedValue: post.event,
    applyInput: applyRsvp,
    sendInput: (going) => setRsvp({ postId: post.id, going }),
  });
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
          <FactTile label={t('fields.location')} value={<TextSpans text={location} />} />
        </FactTileRow>
      )}
      {!isArchived && canRespondToEvent(event, now) && (
        <RsvpCard going={going} onChange={sendRsvp} />
      )}
      <EmbeddedStrip
        icon="account-multiple-outline"
        title={t(state === 'ended' ? 'attendees.endedTitle' : 'attendees.title')}
        subtitle={
          going
            ? t('attendees.countBesidesViewer', { count: countOtherAttendees(event) })
            : t('attendees.count', { count: goingCount })
        }
        onPress={() => navigation.navigate('Attendees', { postId: post.id })}
      />
    </>
  );
}
