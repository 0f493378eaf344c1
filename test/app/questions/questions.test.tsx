import { screen } from '@testing-library/react-native';
import { AnonymousSwitch } from '../../../src/components/questions/AnonymousSwitch';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { buildAuthor, buildComment, buildPost } from '../posts/fixtures';
import { createForumServices, FEED_URL, FORUM } from '../posts/support';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { renderApp, renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const CLASS = { ...FORUM, allowsAnonymous: true };
const QUESTION = buildPost({
  forumId: FORUM.id,
  kind: 'question',
  author: { ...buildAuthor(STUDENT), anonymous: true },
  question: { isAnswered: false, sameQuestionCount: 0, hasSameQuestion: false },
});
const REPLY = buildComment(QUESTION, {
  author: { id: null, name: 'Anonymous', avatarUrl: null, teaches: false, anonymous: true },
  reply: { endorsed: false, accepted: false, helpfulCount: 2, isHelpful: true },
});
const REPLY_ROUTE = `POST /posts/${QUESTION.id}/comments`;

async function openScreen(path = `posts/${QUESTION.id}`) {
  const services = createForumServices(QUESTION, [REPLY], CLASS);
  await renderApp({ services, user: STUDENT, path });
  return services;
}

test('the asker’s reply is anonymous by default', async () => {
  const { server } = await openScreen();
  await typeText('Add a comment', 'Thank you');
  await pressControl('Send');
  expect(server.getRequests(REPLY_ROUTE)[0].body).toMatchObject({ anonymous: true });
});

test('anonymity cannot be changed while a reply is being sent', async () => {
  const { server } = await openScreen();
  server.deferResponse(REPLY_ROUTE);
  await typeText('Add a comment', 'Thank you');
  await pressControl('Send');
  expect(screen.getByRole('switch', { name: /Anonymous to classmates/ })).toBeDisabled();
});

test('the asker can reply under their name', async () => {
  const { server } = await openScreen();
  await pressControl(/Anonymous to classmates/, 'switch');
  await typeText('Add a comment', 'Thank you');
  await pressControl('Send');
  expect(server.getRequests(REPLY_ROUTE)[0].body).toMatchObject({ anonymous: false });
});

test('an anonymous resend of a reply that was stored with a name says so', async () => {
  const { server } = await openScreen();
  server.setResponse(REPLY_ROUTE, { body: { ...REPLY, author: buildAuthor(STUDENT) } });
  await typeText('Add a comment', REPLY.body);
  await pressControl('Send');
  expect(screen.getByText(/already posted with your name/)).toBeOnTheScreen();
});

test('a post whose forum failed to load says so', async () => {
  const services = createForumServices(QUESTION);
  services.server.setResponse(`GET /forums/${FORUM.id}`, { status: 500 });
  await renderApp({ services, user: STUDENT, path: `posts/${QUESTION.id}` });
  expect(await screen.findByText(/Couldn’t load the forum/)).toBeOnTheScreen();
});

test('a refused mark is rolled back', async () => {
  const { server } = await openScreen();
  server.setResponse(
    `PUT /comments/${REPLY.id}/helpful`,
    createErrorResponse(409, 'postRemoved', 'Post removed'),
  );
  await pressControl('Helpful · 2', 'checkbox');
  expect(screen.getByText('Post removed')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Helpful · 2' })).toBeChecked();
});

test('an endorsement that arrives keeps the viewer’s own mark', async () => {
  const services = await openScreen();
  await screen.findByText(REPLY.body);
  const reply = { ...REPLY.reply, endorsed: true, isHelpful: false };
  await emitEvent(services, 'comment:updated', { comment: { ...REPLY, reply } });
  expect(screen.getByText('Endorsed by a lecturer')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Helpful · 2' })).toBeChecked();
});

test('a draft stays anonymous when the class turns anonymity off', async () => {
  const services = await openScreen(`forums/${FORUM.id}`);
  await pressControl('Question', 'radio');
  await pressControl('New post');
  await typeText('Your question', 'Is the exam open book?');
  await pressControl(/Anonymous to classmates/, 'switch');
  await emitEvent(services, 'forum:updated', { ...CLASS, allowsAnonymous: false });
  await pressControl('Post');
  expect(screen.getByText(/has been turned off in this class/)).toBeOnTheScreen();
  expect(services.server.getRequests(`POST ${FEED_URL}`)[0].body).toMatchObject({
    anonymous: true,
  });
});

test('anonymity is not reported as turned off before the class has loaded', async () => {
  const services = createForumServices();
  services.server.deferResponse(`GET /forums/${FORUM.id}`);
  const element = <AnonymousSwitch forumId={FORUM.id} value onValueChange={jest.fn()} />;
  await renderComponent(element, { services, user: STUDENT });
  expect(screen.getByRole('switch', { checked: true })).not.toHaveTextContent(/turned off/);
});
