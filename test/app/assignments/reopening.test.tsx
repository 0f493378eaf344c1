import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM } from '../posts/support';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { AS_GRADER, buildAssignmentPost, POST_PATH } from './fixtures';

const EDIT_ROUTE = `PATCH /${POST_PATH}`;

async function requestReopening() {
  const post = buildAssignmentPost({ ...AS_GRADER, state: 'ended' });
  const services = createForumServices({ ...post, forumId: FORUM.id });
  const responses = [
    createErrorResponse(409, 'reopeningNotConfirmed', 'Confirm', {
      details: { students: [STUDENT] },
    }),
    { body: buildAssignmentPost(AS_GRADER) },
  ];
  services.server.setResponse(EDIT_ROUTE, () => responses.shift());
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/edit` });
  fireEvent.press(screen.getByRole('switch', { name: /Allow late answers/ }));
  await pressControl('Save');
  return services.server;
}

test('reopening names the students who have seen other answers, then sends the confirmation', async () => {
  const server = await requestReopening();
  expect(screen.getByText(/Jun Lindqvist/)).toBeOnTheScreen();
  await pressControl('Reopen');
  expect(server.getRequests(EDIT_ROUTE)[1].body.assignment).toMatchObject({
    allowLate: true,
    confirmReopening: true,
  });
});

test('declining to reopen sends nothing more and keeps the form', async () => {
  const server = await requestReopening();
  await pressControl('Cancel');
  expect(server.getRequests(EDIT_ROUTE)).toHaveLength(1);
  expect(screen.getByRole('switch', { name: /Allow late answers/ })).toBeChecked();
});
