import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildNotification, createNotifyingServices } from '../notifications/support';
import { emitEvent } from '../support/emitEvent';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const id = randomUUID();
const activity = buildNotification({
  id,
  kind: 'grade',
  category: 'grades',
  title: 'Your answer has been graded',
  forumName: 'Algorithms',
  seen: false,
});

async function launchApp(items: object[], path?: string) {
  const services = createNotifyingServices();
  services.server.setResponse('GET /activity', createPageResponse(items));
  services.server.setResponse('GET /activity/unseen', { body: { items } });
  services.server.setResponse('PUT /activity/seen', { body: { items: [] } });
  services.server.setResponse('PUT /me/time-zone', { status: 204 });
  await renderApp({ services, user: STUDENT, path });
  await advanceTime();
  return services;
}

test('the bell counts a repeated item once', async () => {
  const services = await launchApp([]);
  await emitEvent(services, 'notification:new', activity);
  await emitEvent(services, 'notification:new', activity);
  expect(await screen.findByLabelText('Activity, 1 new item')).toBeOnTheScreen();
});

test('opening the list marks everything up to its newest item as seen', async () => {
  const { server } = await launchApp([activity]);
  fireEvent.press(await screen.findByLabelText('Activity, 1 new item'));
  await waitFor(() =>
    expect(server.getRequests('PUT /activity/seen')[0].body).toEqual({ until: activity.createdAt }),
  );
});

test('opening an item’s screen by another route marks it as seen', async () => {
  const { server } = await launchApp([activity], activity.path);
  await waitFor(() =>
    expect(server.getRequests('PUT /activity/seen')[0].body).toEqual({ ids: [id] }),
  );
});

const startsAt = new Date(2099, 0, 13, 17).toISOString();
const endsAt = new Date(2099, 0, 13, 19).toISOString();

test.each([
  ['Due Tue 13 Jan 2099, 19:00', { kind: 'dueTimeMoved', dueAt: endsAt }],
  ['Tue 13 Jan 2099, 17:00–19:00', { kind: 'eventMoved', eventTimes: { startsAt, endsAt } }],
])('an item shows "%s" in the format and zone of the device', async (expectedText, fields) => {
  await launchApp([{ ...activity, ...fields }], 'activity');
  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('the app reports its time zone once', async () => {
  const { server } = await launchApp([]);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  expect(server.getRequests('PUT /me/time-zone')).toMatchObject([{ body: { timeZone } }]);
});
