import { screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM, POST } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const RESULT = {
  id: POST.id,
  type: 'post',
  postId: POST.id,
  postKind: 'info',
  forum: { id: FORUM.id, name: FORUM.name },
  author: POST.author,
  title: null,
  excerpt: { text: 'A <b>heap</b> of work', matches: [{ startIndex: 5, endIndex: 9 }] },
  details: [],
  fileNames: [],
  createdAt: POST.createdAt,
  editedAt: null,
};

async function searchForum(text: string, results: object[]) {
  const services = createForumServices();
  services.server.setResponse('GET /search', createPageResponse(results));
  await renderApp({ services, user: STUDENT, path: `search?forumId=${FORUM.id}` });
  await typeText('Search posts and files', text);
  await advanceTime(500);
  return services.server;
}

test('a result shows its text literally, with the match in an element of its own', async () => {
  await searchForum('heap', [RESULT]);
  expect(await screen.findByText(RESULT.excerpt.text)).toContainElement(screen.getByText('heap'));
});

test('a result opens its post', async () => {
  await searchForum('heap', [RESULT]);
  await pressControl(/of work/);
  expect(await screen.findByText(POST.body)).toBeOnTheScreen();
});

test('a search with no result offers to cover all forums', async () => {
  await searchForum('heap', []);
  await pressControl('Search all my forums');
  expect(screen.getByRole('radio', { name: 'All my forums' })).toBeChecked();
});

test('blank text sends no request', async () => {
  const server = await searchForum('  ', [RESULT]);
  expect(server.getRequests('GET /search')).toEqual([]);
});
