import { screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { AS_GRADER, buildAssignmentPost, POST_PATH } from '../assignments/fixtures';
import { createForumServices } from '../posts/support';
import { renderApp } from '../support/renderApp';
import { LECTURER } from '../support/users';

test('a list that holds only teachers is shown as empty', async () => {
  const post = buildAssignmentPost(AS_GRADER);
  const services = createForumServices(post);
  services.server.setResponse(
    `GET /forums/${post.forumId}/members`,
    createPageResponse([{ user: LECTURER, role: 'owner', teaches: true }]),
  );
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/new-extension` });
  expect(await screen.findByText('No members found')).toBeOnTheScreen();
});
