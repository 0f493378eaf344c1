import { screen } from '@testing-library/react-native';
import { createForumServices, FEED_URL, FORUM, POST } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildSurveyPost } from './fixtures';

async function startSurvey() {
  const services = createForumServices();
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}/compose` });
  await pressControl('Survey', 'radio');
  await typeText('Question', 'Which day?');
  await typeText('Option 1', 'Monday');
  await typeText('Option 2', 'Tuesday');
  return services;
}

test('the composer sends the options that remain, with the settings', async () => {
  const { server } = await startSurvey();
  const closesAt = '2099-03-01T12:00:00.000Z';
  await pressControl('Add option');
  await typeText('Option 3', ' Friday ');
  await pressControl('Remove option 1');
  await pressControl('Allow several choices', 'switch');
  await pressControl('Close at a set time', 'switch');
  await typeText('Closes', closesAt);
  await pressControl('Post');
  expect(server.getRequests(`POST ${FEED_URL}`)[0].body).toMatchObject({
    survey: { question: 'Which day?', options: ['Tuesday', 'Friday'], multiple: true, closesAt },
  });
});

test('no part of a survey can be edited while it is being sent', async () => {
  const { server } = await startSurvey();
  server.deferResponse(`POST ${FEED_URL}`);
  await pressControl('Close at a set time', 'switch');
  await typeText('Closes', '2099-03-01T12:00:00.000Z');
  await pressControl('Post');
  for (const label of ['Question', 'Option 1']) {
    await typeText(label, 'Changed');
  }
  expect(screen.queryAllByDisplayValue('Changed')).toHaveLength(0);
  expect(screen.getByLabelText('Closes')).toBeDisabled();
  expect(screen.queryAllByRole('switch', { disabled: false })).toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Add option' })).toBeDisabled();
});

test('a repeated option is refused', async () => {
  await startSurvey();
  await typeText('Option 2', 'monday ');
  await pressControl('Post');
  expect(screen.getByText('Options must be different')).toBeOnTheScreen();
});

test('a close time that is switched on must be chosen', async () => {
  await startSurvey();
  await pressControl('Close at a set time', 'switch');
  await pressControl('Post');
  expect(screen.getByText('This is required')).toBeOnTheScreen();
});

test('the last two options cannot be removed', async () => {
  await startSurvey();
  expect(screen.queryByRole('button', { name: /Remove option/ })).toBeNull();
});

test('the options are read-only once someone has voted', async () => {
  const services = createForumServices(buildSurveyPost({ hasVotes: true }));
  await renderApp({ services, user: LECTURER, path: `posts/${POST.id}/edit` });
  expect(await screen.findByLabelText('Option 1')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
});
