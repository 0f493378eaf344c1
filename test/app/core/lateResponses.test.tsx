import { screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildComment } from '../posts/fixtures';
import { createForumServices, FEED_URL, FORUM, POST } from '../posts/support';
import { pressControl, tapNotification, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const POST_PATH = `posts/${POST.id}`;
const FORUM_PATH = `forums/${FORUM.id}`;
const MEMBERSHIP_RESPONSE = { body: { forumId: FORUM.id, status: 'active' } };

describe('a response that arrives after a post was opened leaves that post on screen', () => {
  async function respondAfterOpeningPost(services, respond, response) {
    await tapNotification(services, POST_PATH);
    respond(response);
    await advanceTime(1000);
  }

  test('when joining by code', async () => {
    const services = createForumServices();
    const respond = services.server.deferResponse('POST /memberships');
    await renderApp({ services, user: STUDENT, path: 'join/K7QX4M' });
    await pressControl('Join');
    await respondAfterOpeningPost(services, respond, MEMBERSHIP_RESPONSE);
    expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  });

  test('when joining from a search', async () => {
    const services = createForumServices();
    const result = { ...FORUM, membershipStatus: null };
    services.server.setResponse('GET /forums', createPageResponse([]));
    services.server.setResponse('GET /forums/search', createPageResponse([result]));
    const respond = services.server.deferResponse('POST /memberships');
    await renderApp({ services, user: STUDENT });
    await typeText('Search public forums', 'algo');
    await pressControl('Join Algorithms');
    await respondAfterOpeningPost(services, respond, MEMBERSHIP_RESPONSE);
    expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  });

  test('when accepting an invitation', async () => {
    const services = createForumServices();
    const invitation = { forumId: FORUM.id, forumName: FORUM.name, teacherName: 'Mara Okafor' };
    services.server.setResponse('GET /forums', createPageResponse([]));
    services.server.setResponse('GET /invitations', createPageResponse([invitation]));
    const respond = services.server.deferResponse(`POST /${FORUM_PATH}/invitation/accept`);
    await renderApp({ services, user: STUDENT });
    await pressControl(/^(Accept|Join).*Algorithms/);
    await respondAfterOpeningPost(services, respond, MEMBERSHIP_RESPONSE);
    expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  });

  test('when leaving a forum', async () => {
    const services = createForumServices();
    services.server.setResponse(`GET /${FORUM_PATH}/leave-preview`, {
      body: { successor: null, isLastMember: false, isLastTeacher: false, deletedAnswerCount: 0 },
    });
    const respond = services.server.deferResponse(`DELETE /${FORUM_PATH}/members/${STUDENT.id}`);
    await renderApp({ services, user: STUDENT, path: `${FORUM_PATH}/leave` });
    await pressControl('Leave class');
    await respondAfterOpeningPost(services, respond, { status: 204 });
    expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  });
});

test.each([
  ['the first screen', null],
  ['above its forum', FORUM_PATH],
])('a covered composer that is %s closes once its post is stored', async (_name, firstPath) => {
  const services = createForumServices();
  const composerPath = `${FORUM_PATH}/compose`;
  const respond = services.server.deferResponse(`POST ${FEED_URL}`);
  await renderApp({ services, user: STUDENT, path: firstPath ?? composerPath });
  await tapNotification(services, composerPath);
  await typeText('Text', POST.body);
  await pressControl('Post');
  await tapNotification(services, POST_PATH);

  respond({ body: POST });
  await advanceTime(1000);

  expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByRole('tab', { name: 'Posts' })).toBeSelected();
});

test('the response to a cancelled comment edit does not close a later edit', async () => {
  const comment = buildComment(POST);
  const services = createForumServices(POST, [comment]);
  const respond = services.server.deferResponse(`PATCH /comments/${comment.id}`);
  async function editComment(text: string) {
    await pressControl('Comment options');
    await pressControl('Edit comment', 'menuitem');
    await typeText('Edit comment', text);
  }
  await renderApp({ services, user: STUDENT, path: POST_PATH });
  await editComment('First edit');
  await pressControl('Save');
  await pressControl('Cancel editing');
  await pressControl('Discard');
  await editComment('Second edit');

  respond({ body: { ...comment, body: 'First edit' } });
  await advanceTime();

  expect(screen.getByLabelText('Edit comment')).toHaveDisplayValue('Second edit');
});

test('the response to a password reset that the user has left opens no code screen', async () => {
  const { server } = await renderApp();
  const respond = server.deferResponse('POST /auth/password/forgot');
  await pressControl(/^Forgot/);
  await typeText('Email', 'mia.roth@uni.example');
  await pressControl(/^Send/);
  await pressControl('Back');

  respond({ body: { ticket: 'ticket-1' } });
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('once the composer is closed', () => {
  async function postAndClose(services) {
    await renderApp({ services, user: STUDENT, path: `${FORUM_PATH}/compose` });
    await typeText('Text', 'Room 2');
    await pressControl('Post');
    await pressControl('Close');
  }

  test('a leftover Retry sends nothing and says so', async () => {
    const services = createForumServices();
    services.server.setResponse(`POST ${FEED_URL}`, 'timeout');
    await postAndClose(services);
    await pressControl('Retry');
    expect(screen.getByText(/^That form is closed/)).toBeOnTheScreen();
    expect(services.server.getRequests(`POST ${FEED_URL}`)).toHaveLength(1);
  });

  test('a failure offers no Retry', async () => {
    const services = createForumServices();
    const respond = services.server.deferResponse(`POST ${FEED_URL}`);
    await postAndClose(services);
    respond(createErrorResponse(503, 'unavailable', 'Try again later'));
    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
