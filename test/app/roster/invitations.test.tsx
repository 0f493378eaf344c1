import { fireEvent, screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { createServicesWithForums, FORUM_ID } from '../forums/fixtures';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const INVITATION = {
  forumId: FORUM_ID,
  forumName: 'Algorithms',
  courseCode: 'CS 201',
  teacherName: 'Mara Okafor',
};

test('a declined invitation leaves Home', async () => {
  const services = createServicesWithForums();
  services.server.setResponse('GET /invitations', createPageResponse([INVITATION]));
  services.server.setResponse(`DELETE /forums/${FORUM_ID}/invitation`, () => {
    services.server.setResponse('GET /invitations', createPageResponse([]));
    return { status: 204 };
  });
  await renderApp({ services, user: STUDENT });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Decline the invitation to Algorithms' }),
  );
  await screen.findByText('Decline this invitation?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Decline' }).at(-1));

  expect(await screen.findByText('No classes or forums yet')).toBeOnTheScreen();
});
