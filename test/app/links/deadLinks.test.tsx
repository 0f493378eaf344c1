import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { createServicesWithForums, FORUM_ID } from '../forums/fixtures';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

function openLink(path: string, response: object) {
  const services = createServicesWithForums();
  services.server.setResponse(`GET /${path}`, response);
  return renderApp({ services, user: STUDENT, path });
}

test('a link to a deleted forum leads to Home', async () => {
  await openLink(`forums/${FORUM_ID}`, createErrorResponse(404, 'notFound', 'Not found'));

  await pressControl('Back to Home');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a link with a truncated id is described as incomplete', async () => {
  const response = createErrorResponse(400, 'invalidValue', 'Invalid', {
    fields: { id: 'Invalid' },
  });
  await openLink(`forums/${FORUM_ID.slice(0, 20)}`, response);

  expect(await screen.findByText(/Part of this link is missing/)).toBeOnTheScreen();
});
