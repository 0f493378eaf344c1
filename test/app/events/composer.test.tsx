import { screen } from '@testing-library/react-native';
import { createForumServices, FEED_URL, FORUM, POST } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER } from '../support/users';
import { buildEventPost, toTimestamp } from './fixtures';

async function composeEvent() {
  const path = `forums/${FORUM.id}/compose`;
  const services = await renderApp({ services: createForumServices(), user: LECTURER, path });
  await pressControl('Event', 'radio');
  await typeText('Title', 'Hack night');
  return services;
}

async function submitEvent({ server }) {
  await pressControl('Post');
  return server.getRequests(`POST ${FEED_URL}`)[0].body.event;
}

test('an event lasts an hour by default', async () => {
  const services = await composeEvent();
  await typeText('Starts', toTimestamp('17:00'));
  expect((await submitEvent(services)).endsAt).toBe(toTimestamp('18:00'));
});

test('an end that is chosen first is kept while the start is picked in steps', async () => {
  const services = await composeEvent();
  await typeText('Ends', toTimestamp('21:00'));
  await typeText('Starts', toTimestamp('10:00'));
  await typeText('Starts', toTimestamp('17:00'));
  expect((await submitEvent(services)).endsAt).toBe(toTimestamp('21:00'));
});

test('an end before the start is refused beside its field', async () => {
  await composeEvent();
  await typeText('Starts', toTimestamp('17:00'));
  await typeText('Ends', toTimestamp('16:00'));
  await pressControl('Post');
  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
});

test('moving the start of an event keeps its duration', async () => {
  const services = createForumServices(buildEventPost());
  await renderApp({ services, user: LECTURER, path: `posts/${POST.id}/edit` });
  await typeText('Starts', toTimestamp('20:00'));
  await pressControl('Save');
  expect(services.server.getRequests(`PATCH /posts/${POST.id}`)[0].body).toEqual({
    event: { startsAt: toTimestamp('20:00'), endsAt: toTimestamp('22:00') },
  });
});
