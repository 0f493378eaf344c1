import type { CalendarFeed } from '@quadside/rules/agenda/types';
import type { Context, UserContext } from '../../context';
import { getCalendarFeed } from '../../queries/agenda/calendarFeed';

/** Keeps an existing feed, so that a retry never invalidates a URL. */
export async function enableCalendarFeed(context: UserContext): Promise<CalendarFeed> {
  const { db, viewer } = context;
  await db.models.CalendarFeed.bulkCreate([{ userId: viewer.id }], { ignoreDuplicates: true });
  return getCalendarFeed(context);
}

export async function revokeCalendarFeed({ db }: Context, userId: string): Promise<void> {
  await db.models.CalendarFeed.destroy({ where: { userId } });
}
