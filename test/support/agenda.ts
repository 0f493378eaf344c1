import ICAL from 'ical.js';
import { requireSuccess } from './apiClient';
import { listAllPages } from './pagination';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

export function listAgenda(user: TestUser) {
  return listAllPages(user, '/agenda?limit=1');
}

/** Returns the feed's URL. */
export async function enableCalendarFeed(user: TestUser): Promise<string> {
  const { url } = await requireSuccess(user.put('/me/calendar-feed'));
  return url;
}

export async function readCalendarFeed(server: TestServer, url: string) {
  const content = await requireSuccess(server.signedOut.get(url));
  const calendar = ICAL.Component.fromString(content.toString());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, location, description, startDate, endDate } = new ICAL.Event(component);
    return {
      uid,
      summary,
      location,
      description,
      start: startDate.toJSDate(),
      end: endDate.toJSDate(),
    };
  });
}
