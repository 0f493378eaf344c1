import type { CalendarFeed } from '@quadside/rules/agenda/types';
import { addDuration, DAY_MS } from '@quadside/rules/common/durations';
import { buildCalendarFeedUrl, loadCalendarFeedOwner } from '../../access/calendarFeeds';
import type { Context, UserContext } from '../../context';
import { presentCalendar } from '../../presenters/calendar';
import { selectAgendaRows } from './agenda';

// A calendar app deletes whatever leaves the feed, so recent items stay in it.
const HISTORY_MS = 30 * DAY_MS;
const MAX_ITEM_COUNT = 2_000;

export async function getCalendarFeed(context: UserContext): Promise<CalendarFeed> {
  const { db, viewer } = context;
  const feed = await db.models.CalendarFeed.findOne({ where: { userId: viewer.id } });
  return { url: feed && buildCalendarFeedUrl(context, feed.id) };
}

/** Returns the feed's content in iCalendar format. */
export async function renderCalendarFeed(
  context: Context,
  feedId: string,
  signature: string,
): Promise<string> {
  const owner = await loadCalendarFeedOwner(context, feedId, signature);
  const rows = await selectAgendaRows(context, owner.id, addDuration(context.now, -HISTORY_MS), {
    afterKey: null,
    rowLimit: MAX_ITEM_COUNT,
  });
  const undeclinedRows = rows.filter(({ state }) => state !== 'notGoing');
  return presentCalendar({ ...context, language: owner.language }, undeclinedRows);
}
