import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildMember } from '../forums/fixtures';
import { pressControl, tapNotification, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildComment } from './fixtures';
import { createForumServices, FORUM, POST } from './support';

const LIST_ROUTE = `GET /posts/${POST.id}/comments`;
const CREATE_ROUTE = `POST /posts/${POST.id}/comments`;
const COMMENT = buildComment(POST);

function openPost(services = createForumServices()) {
  return renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });
}

async function sendComment(text: string) {
  await typeText('Add a comment', text);
  await pressControl('Send');
}

test('a post and its comments load with one request', async () => {
  const { server } = await openPost(createForumServices(POST, [COMMENT]));
  await screen.findByText(COMMENT.body);
  expect(server.getRequests(LIST_ROUTE)).toMatchObject([{ params: { include: 'post' } }]);
  expect(server.getRequests(`GET /posts/${POST.id}`)).toEqual([]);
});

test('a post that is opened from the feed is revalidated by the request for its comments', async () => {
  const services = createForumServices();
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await pressControl('0 comments');
  expect(services.server.getRequests(LIST_ROUTE)).toHaveLength(1);
  expect(services.server.getRequests(`GET /posts/${POST.id}`)).toEqual([]);
});

test('a sent comment moves from the bar to the list', async () => {
  const { server } = await openPost();
  server.setResponse(CREATE_ROUTE, { body: COMMENT });
  await sendComment(COMMENT.body);
  expect(screen.getByText(COMMENT.body)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a comment sent while the list is loading is added to it', async () => {
  const services = createForumServices();
  const sendList = services.server.deferResponse(LIST_ROUTE);
  services.server.setResponse(CREATE_ROUTE, { body: COMMENT });
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await pressControl('0 comments');
  await sendComment(COMMENT.body);
  sendList({ body: { post: POST, items: [], nextCursor: null } });
  await advanceTime();
  expect(await screen.findByText(COMMENT.body)).toBeOnTheScreen();
});

test('a typed comment survives a restart', async () => {
  const services = await openPost();
  await typeText('Add a comment', 'Half a thought');
  screen.unmount();
  await openPost(services);
  expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
});

test('a sentence that follows a comment being sent without a space stays alone', async () => {
  const { server } = await openPost();
  const respond = server.deferResponse(CREATE_ROUTE);
  await sendComment('Is it due Friday?');
  await typeText('Add a comment', 'Is it due Friday?And where?');
  respond({ body: { ...COMMENT, body: 'Is it due Friday?' } });
  expect(await screen.findByDisplayValue('And where?')).toBeOnTheScreen();
});

test('text typed while a comment is being sent stays in the bar', async () => {
  const { server } = await openPost();
  let sendResponse;
  server.setResponse(CREATE_ROUTE, () => new Promise((resolve) => (sendResponse = resolve)));
  await sendComment(COMMENT.body);
  await typeText('Add a comment', `${COMMENT.body} And also`);
  sendResponse({ body: COMMENT });
  expect(await screen.findByDisplayValue('And also')).toBeOnTheScreen();
});

test.each(['look at page 3', 'okay then'])(
  'sending "ok" removes nothing from a later %j',
  async (text) => {
    const { server } = await openPost();
    const respond = server.deferResponse(CREATE_ROUTE);
    await sendComment('ok');
    await typeText('Add a comment', text);
    respond({ body: { ...COMMENT, body: 'ok' } });
    await advanceTime();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(text);
  },
);

test.each([
  ['replaces', 'And also'],
  ['continues', `${COMMENT.body} And also`],
])(
  'text that %s a comment being sent is the draft once the post is closed',
  async (_name, text) => {
    const services = await openPost();
    const respond = services.server.deferResponse(CREATE_ROUTE);
    await sendComment(COMMENT.body);
    await typeText('Add a comment', text);
    await pressControl('Back');
    respond({ body: COMMENT });
    await advanceTime();
    screen.unmount();
    await openPost(services);
    expect(await screen.findByDisplayValue('And also')).toBeOnTheScreen();
  },
);

test('a different comment sent after a lost response is stored too', async () => {
  const { server } = await openPost();
  server.setResponse(CREATE_ROUTE, 'timeout');
  await sendComment(COMMENT.body);
  const { clientId } = server.getRequests(CREATE_ROUTE)[0].body;
  server.setResponse(CREATE_ROUTE, ({ body: input }) => ({
    body: input.clientId === clientId ? COMMENT : buildComment(POST, { body: input.body }),
  }));
  await sendComment('Another question');
  expect(screen.getByText('Another question')).toBeOnTheScreen();
});

test('a different comment keeps its new client id when its response is lost too', async () => {
  const { server } = await openPost();
  server.setResponse(CREATE_ROUTE, 'timeout');
  await sendComment(COMMENT.body);
  const firstId = server.getRequests(CREATE_ROUTE)[0].body.clientId;
  server.setResponse(CREATE_ROUTE, ({ body }) =>
    body.clientId === firstId ? { body: COMMENT } : 'timeout',
  );
  await sendComment('Another question');
  await pressControl('Retry');
  const clientIds = server.getRequests(CREATE_ROUTE).map(({ body }) => body.clientId);
  expect(clientIds).toEqual([firstId, firstId, clientIds[2], clientIds[2]]);
});

test('a post that is open twice has one draft', async () => {
  const services = await openPost();
  await typeText('Add a comment', 'Half');
  await tapNotification(services, `forums/${FORUM.id}`);
  await pressControl('0 comments');
  await typeText('Add a comment', 'Half a thought');
  await pressControl('Back');
  await pressControl('Back');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
});

test('a comment on a post removed meanwhile shows the removal and keeps the text', async () => {
  const { server } = await openPost(createForumServices(POST, [COMMENT]));
  await screen.findByText(COMMENT.body);
  server.setResponse(CREATE_ROUTE, createErrorResponse(409, 'postRemoved', 'Post removed'));
  server.setResponse(`GET /posts/${POST.id}`, { body: { ...POST, body: '', deleted: true } });
  await sendComment('Too late');
  expect(screen.queryByText(COMMENT.body)).toBeNull();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Too late');
});

test('editing a comment keeps the draft of a new one', async () => {
  const { server } = await openPost(createForumServices(POST, [COMMENT]));
  server.setResponse(`PATCH /comments/${COMMENT.id}`, ({ body }) => ({
    body: { ...COMMENT, ...body },
  }));
  await typeText('Add a comment', 'Half a thought');
  await pressControl('Comment options');
  await pressControl('Edit comment', 'menuitem');
  await typeText('Edit comment', 'Corrected');
  await pressControl('Save');
  expect(screen.getByText('Corrected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
});

test('an edited comment is read-only while it is being saved', async () => {
  const { server } = await openPost(createForumServices(POST, [COMMENT]));
  server.deferResponse(`PATCH /comments/${COMMENT.id}`);
  await pressControl('Comment options');
  await pressControl('Edit comment', 'menuitem');
  await typeText('Edit comment', 'Corrected');
  await pressControl('Save');
  await typeText('Edit comment', 'Corrected again');
  expect(screen.getByLabelText('Edit comment')).toHaveDisplayValue('Corrected');
});

test('no mention is offered while an edited comment is being saved', async () => {
  const { server } = await openPost(createForumServices(POST, [COMMENT]));
  server.setResponse(`GET /forums/${POST.forumId}/members`, createPageResponse([buildMember()]));
  server.deferResponse(`PATCH /comments/${COMMENT.id}`);
  await pressControl('Comment options');
  await pressControl('Edit comment', 'menuitem');
  await typeText('Edit comment', '@No');
  const nativeEvent = { selection: { start: 3, end: 3 } };
  fireEvent(screen.getByLabelText('Edit comment'), 'selectionChange', { nativeEvent });
  await screen.findByText('Noor Patel');
  await pressControl('Save');
  expect(screen.queryByText('Noor Patel')).toBeNull();
});

test('a second comment cannot be opened for editing over the first', async () => {
  await openPost(createForumServices(POST, [COMMENT, buildComment(POST)]));
  fireEvent.press((await screen.findAllByRole('button', { name: 'Comment options' }))[0]);
  await pressControl('Edit comment', 'menuitem');
  await screen.findByRole('button', { name: 'Cancel editing' });
  expect(screen.queryByRole('button', { name: 'Comment options' })).toBeNull();
});

test('cancelling a changed comment asks before discarding it', async () => {
  await openPost(createForumServices(POST, [COMMENT]));
  await pressControl('Comment options');
  await pressControl('Edit comment', 'menuitem');
  await typeText('Edit comment', 'Corrected');
  await pressControl('Cancel editing');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the empty bar says that @ mentions someone', async () => {
  await openPost();
  expect(await screen.findByPlaceholderText(/@ to mention/)).toBeOnTheScreen();
});
