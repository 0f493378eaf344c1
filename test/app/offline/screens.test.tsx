import { screen } from '@testing-library/react-native';
import { buildForum, createServicesWithForums, TEACHING_OWNER } from '../forums/fixtures';
import { CHAT_PATH, createFakeChat } from '../messages/fakeChat';
import { createForumServices, POST, setPostResponses } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';

test('a chat is readable after a launch with no connection', async () => {
  const { services, storeMessage, setOnline } = createFakeChat();
  const { text } = storeMessage('Office hours are at two');
  await renderApp({ services, user: STUDENT, path: CHAT_PATH });
  await advanceTime(1_000);
  screen.unmount();
  setOnline(false);

  await renderApp({ services, path: CHAT_PATH });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a request that times out offers a retry', async () => {
  const services = createForumServices();
  services.server.setResponse(`GET /posts/${POST.id}/comments`, 'timeout');
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  setPostResponses(services.server, POST);

  await pressControl('Retry');

  expect(screen.getByText(POST.body)).toBeOnTheScreen();
});

test('a switch to Private after a lost reply is applied to the created forum', async () => {
  const name = 'Study group';
  const forum = buildForum({ type: 'discussion', name, courseCode: null, visibility: 'public' });
  const services = createServicesWithForums();
  services.server.setResponse('POST /forums', 'timeout');
  await renderApp({ services, user: STUDENT, path: 'create/discussion' });
  await typeText('Name', name);
  await pressControl('Create');
  services.server.setResponse('POST /forums', { body: forum });

  await pressControl(/Private/, 'radio');
  await pressControl('Create');

  expect(services.server.getRequests(`PATCH /forums/${forum.id}`)).toMatchObject([
    { body: { visibility: 'private' } },
  ]);
});

test('an edit form starts from the server’s values, not from the stored copy', async () => {
  const forum = buildForum({ membership: TEACHING_OWNER, visibility: 'public' });
  const services = createServicesWithForums(forum);
  const path = `forums/${forum.id}/edit`;
  await renderApp({ services, user: LECTURER, path });
  await advanceTime(1_000);
  screen.unmount();
  const respond = services.server.deferResponse(`GET /forums/${forum.id}`);

  await renderApp({ services, path });
  respond({ body: { ...forum, visibility: 'private' } });
  await advanceTime();

  expect(await screen.findByRole('radio', { name: /Private/ })).toBeChecked();
});
