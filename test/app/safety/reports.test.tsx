import { screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildEventPost } from '../events/fixtures';
import { createForumServices, FORUM, POST } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildSurveyPost } from '../surveys/fixtures';

const REPORT_ROUTE = `PUT /posts/${POST.id}/report`;
const LIST_PATH = `forums/${FORUM.id}/reports`;

async function openPostMenu(author = LECTURER) {
  const services = createForumServices({ ...POST, author: { ...POST.author, id: author.id } });
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });
  await pressControl('Post options');
  return services;
}

async function openReportSheet() {
  const services = await openPostMenu();
  await pressControl('Report post', 'menuitem');
  return services;
}

function openReportList(post = POST) {
  const services = createForumServices();
  const item = { id: post.id, post, comment: null, reporterCount: 1, reasons: [], notes: [] };
  services.server.setResponse(`GET /${LIST_PATH}`, createPageResponse([item]));
  return renderApp({ services, user: LECTURER, path: LIST_PATH });
}

test('one’s own post cannot be reported', async () => {
  await openPostMenu(STUDENT);
  expect(screen.getByRole('menuitem', { name: /Edit/ })).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', { name: 'Report post' })).toBeNull();
});

test('a report needs a reason', async () => {
  const { server } = await openReportSheet();
  await pressControl('Send report');
  expect(screen.getByText('Choose a reason')).toBeOnTheScreen();
  expect(server.getRequests(REPORT_ROUTE)).toEqual([]);
});

test('a refused report shows the cause and keeps its note', async () => {
  const { server } = await openReportSheet();
  server.setResponse(REPORT_ROUTE, createErrorResponse(409, 'postRemoved', 'Post removed'));
  await pressControl('Spam', 'radio');
  await typeText('Details (optional)', 'Third time today');
  await pressControl('Send report');
  expect(screen.getAllByText('Post removed')[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Third time today');
});

test('reopening the sheet restores the note', async () => {
  await openReportSheet();
  await typeText('Details (optional)', 'Third time today');
  await pressControl('Close');
  await pressControl('Post options');
  await pressControl('Report post', 'menuitem');
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Third time today');
});

test('a moderator reads the whole of a reported post', async () => {
  const body = `${'An innocent opening. '.repeat(20)}Buy my solutions.`;
  await openReportList({ ...POST, body });
  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('a dismissed report leaves the list', async () => {
  const { server } = await openReportList();
  server.setResponse(`DELETE /${LIST_PATH}/${POST.id}`, () => {
    server.setResponse(`GET /${LIST_PATH}`, createPageResponse([]));
    return { status: 204 };
  });
  await pressControl('Dismiss');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test.each([
  ['a survey’s options', buildSurveyPost(), 'Yes · No'],
  ['an event’s location', buildEventPost(), 'Library 3.02'],
])('the list of reports shows %s', async (_name, post, expectedText) => {
  await openReportList(post);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
