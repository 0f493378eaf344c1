import { fireEvent, screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildAuthor, buildComment } from '../posts/fixtures';
import { createForumServices, FEED_URL, FORUM, POST } from '../posts/support';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';

const LOCKED_POST = { ...POST, locked: true };

function openPost(post = POST) {
  const services = createForumServices(post, [buildComment(post)]);
  return renderApp({ services, user: STUDENT, path: `posts/${post.id}` });
}

test('a plain member is offered neither pin nor lock', async () => {
  await openPost();
  await pressControl('Post options');
  expect(screen.getByRole('menuitem', { name: /Share/ })).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', { name: /Pin|Lock/ })).toBeNull();
});

test('a locked comment can be deleted but not edited', async () => {
  await openPost(LOCKED_POST);
  await pressControl('Comment options');
  expect(screen.getByRole('menuitem', { name: /Delete/ })).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', { name: /Edit/ })).toBeNull();
});

test('a lock keeps the comment that is being typed', async () => {
  const services = await openPost();
  await typeText('Add a comment', 'Half a thought');
  await emitEvent(services, 'post:updated', { post: LOCKED_POST, latestPostPreview: null });
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the composer sends a picked member by id', async () => {
  const services = createForumServices();
  const member = { userId: LECTURER.id, user: buildAuthor(LECTURER), teaches: true };
  services.server.setResponse(`GET /forums/${FORUM.id}/members`, createPageResponse([member]));
  services.server.setResponse(`POST ${FEED_URL}`, { body: POST });
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await pressControl('New post');
  await typeText('Text', '@m');
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 2 } },
  });
  await pressControl(`Mention ${LECTURER.name}`);
  await pressControl('Post');
  expect(services.server.getRequests(`POST ${FEED_URL}`)[0].body).toMatchObject({
    body: `@[${LECTURER.name}](user:${LECTURER.id})`,
  });
});
