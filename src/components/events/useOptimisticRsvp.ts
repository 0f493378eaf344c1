import type { ForumEvent } from '@quadside/rules/events/types';
import type { Post } from '@quadside/rules/posts/types';
import { useRef, useState } from 'react';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSetRsvpMutation } from '../../store/api/eventsApi';

interface OptimisticRsvp {
  /** The post's event, as it will be once the pending RSVP is stored. */
  event: ForumEvent | undefined;
  sendRsvp: (going: boolean) => void;
}

function applyRsvp(event: ForumEvent, going: boolean): ForumEvent {
  const otherAttendeeCount = event.goingCount - (event.going ? 1 : 0);
  return { ...event, going, goingCount: otherAttendeeCount + (going ? 1 : 0) };
}

/** The pending RSVP never enters the cache, so discarding it is the whole rollback. */
export function useOptimisticRsvp({ id: postId, event }: Post): OptimisticRsvp {
  const showError = useErrorSnackbar();
  const [setRsvp] = useSetRsvpMutation();
  const [pendingGoing, setPendingGoing] = useState<boolean | null>(null);
  const lastRequest = useRef<Promise<unknown>>(Promise.resolve());

  async function sendRsvp(going: boolean): Promise<void> {
    setPendingGoing(going);
    // Requests are chained, because concurrent ones could reach the server out of order.
    const request = lastRequest.current
      .then(() => setRsvp({ postId, going }).unwrap())
      .catch((error: unknown) => showError(error, () => sendRsvp(going)));
    lastRequest.current = request;
    await request;
    if (lastRequest.current === request) setPendingGoing(null);
  }

  return {
    event: event && pendingGoing !== null ? applyRsvp(event, pendingGoing) : event,
    sendRsvp,
  };
}
