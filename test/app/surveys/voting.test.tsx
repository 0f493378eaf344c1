import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM, POST } from '../posts/support';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildSurveyPost, buildTally } from './fixtures';

const VOTE_ROUTE = `PUT /posts/${POST.id}/vote`;
const POST_IDS = { forumId: FORUM.id, postId: POST.id };
const VOTED_POST = buildSurveyPost({ ...buildTally(3, 1), myOptionIds: ['yes'] });

async function openFeed(post = buildSurveyPost()) {
  const services = createForumServices(post);
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await screen.findByText(post.survey.question);
  return services;
}

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

test('a first vote reveals the results', async () => {
  const { server } = await openFeed();
  server.setResponse(VOTE_ROUTE, { body: VOTED_POST });
  await pressControl('Yes', 'radio');
  expect(getRadio('Yes, 3 votes, 75%')).toBeChecked();
  expect(screen.getByText('4 voters')).toBeOnTheScreen();
});

test('a changed vote moves the tally before the response arrives', async () => {
  const { server } = await openFeed(VOTED_POST);
  server.deferResponse(VOTE_ROUTE);
  await pressControl(/^No/, 'radio');
  expect(getRadio('No, 2 votes, 50%')).toBeChecked();
});

test('a refused vote is rolled back and explained', async () => {
  const { server } = await openFeed(VOTED_POST);
  server.setResponse(VOTE_ROUTE, createErrorResponse(409, 'surveyClosed', 'Survey closed'));
  await pressControl(/^No/, 'radio');
  expect(getRadio('Yes, 3 votes, 75%')).toBeChecked();
  expect(screen.getByText('Survey closed')).toBeOnTheScreen();
});

test('a second vote is sent only after the response to the first', async () => {
  const { server } = await openFeed();
  const respond = server.deferResponse(VOTE_ROUTE);
  await pressControl('Yes', 'radio');
  await pressControl('No', 'radio');
  expect(server.getRequests(VOTE_ROUTE)).toHaveLength(1);
  respond({ body: VOTED_POST });
  await advanceTime(500);
  expect(server.getRequests(VOTE_ROUTE)[1].body).toEqual({ optionIds: ['no'] });
});

test('a multiple choice is sent as one vote', async () => {
  const { server } = await openFeed(buildSurveyPost({ multiple: true }));
  await pressControl('No', 'checkbox');
  await pressControl('Yes', 'checkbox');
  await pressControl('Vote');
  expect(server.getRequests(VOTE_ROUTE)).toMatchObject([{ body: { optionIds: ['yes', 'no'] } }]);
});

test('a multiple choice stays ticked when its request times out', async () => {
  const { server } = await openFeed(buildSurveyPost({ multiple: true }));
  server.setResponse(VOTE_ROUTE, 'timeout');
  await pressControl('No', 'checkbox');
  await pressControl('Vote');
  expect(screen.getByRole('checkbox', { name: 'No' })).toBeChecked();
});

test('a tap on a closed survey shows "Survey closed"', async () => {
  await openFeed(buildSurveyPost({ ...buildTally(3, 1), closed: true, closesAt: POST.createdAt }));
  await pressControl(/^No/, 'radio');
  expect(screen.getByText('Survey closed')).toBeOnTheScreen();
});

test('the results appear at the close time without a refresh', async () => {
  const closesAt = new Date(Date.now() + 30_000).toISOString();
  const { server } = await openFeed(buildSurveyPost({ closesAt }));
  const closedPost = buildSurveyPost({ ...buildTally(3, 1), closesAt, closed: true });
  server.setResponse(`GET /posts/${POST.id}`, { body: closedPost });
  await advanceTime(35_000);
  expect(await screen.findByRole('radio', { name: 'Yes, 3 votes, 75%' })).not.toBeChecked();
});

test('a live tally updates the results and keeps the viewer’s choice', async () => {
  const { socketClient } = await openFeed(VOTED_POST);
  act(() => socketClient.emit('survey:tally', { ...POST_IDS, tally: buildTally(3, 7) }));
  await advanceTime(500);
  expect(getRadio('Yes, 3 votes, 30%')).toBeChecked();
});

test('a slow response does not replace a newer live tally', async () => {
  const { server, socketClient } = await openFeed();
  const respond = server.deferResponse(VOTE_ROUTE);
  await pressControl('Yes', 'radio');
  act(() => socketClient.emit('survey:tally', { ...POST_IDS, tally: buildTally(3, 7) }));
  await advanceTime(500);
  respond({ body: VOTED_POST });
  await advanceTime(500);
  expect(getRadio('Yes, 3 votes, 30%')).toBeChecked();
});

test('a vote from another device appears', async () => {
  const { socketClient } = await openFeed();
  act(() => socketClient.emit('survey:voted', { ...POST_IDS, survey: VOTED_POST.survey }));
  await advanceTime(500);
  expect(getRadio('Yes, 3 votes, 75%')).toBeChecked();
});

test('a live edit keeps the viewer’s vote and results', async () => {
  const { socketClient } = await openFeed(VOTED_POST);
  const post = buildSurveyPost({ question: 'Friday at five?', hasVotes: true });
  act(() => socketClient.emit('post:updated', { post, latestPostPreview: null }));
  await advanceTime(500);
  expect(screen.getByText('Friday at five?')).toBeOnTheScreen();
  expect(getRadio('Yes, 3 votes, 75%')).toBeChecked();
});
