import { screen } from '@testing-library/react-native';
import { buildComment } from '../posts/fixtures';
import { createForumServices, POST, pressControl, typeText } from '../posts/support';
import { emitEvent } from '../realtime/emitEvent';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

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
