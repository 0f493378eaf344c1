import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { emitEvent } from '../support/emitEvent';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import {
  buildForum,
  buildMember,
  createServicesWithForums,
  FORUM_ID,
  TEACHING_OWNER,
} from './fixtures';

const FORUM_PATH = `forums/${FORUM_ID}`;

async function openSettings(membership: object, requests: object[]) {
  const services = createServicesWithForums(
    buildForum({ membership, requestCount: requests.length }),
  );
  services.server.setResponse(`GET /${FORUM_PATH}/members`, createPageResponse(requests));
  return renderApp({ services, user: LECTURER, path: `${FORUM_PATH}?tab=settings` });
}

test('an ordinary member has no Settings tab, even through a link', async () => {
  await openSettings(buildForum().membership, []);
  expect(await screen.findByRole('tab', { name: 'Posts' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: /Settings/ })).toBeNull();
});

test('a teacher can approve a lecturer as member or as co-lecturer', async () => {
  await openSettings(TEACHING_OWNER, [buildMember({ status: 'pending', userRole: 'lecturer' })]);
  expect(await screen.findByRole('button', { name: 'Approve as co-lecturer' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve as member' })).toBeOnTheScreen();
});

test('an owner who does not teach is not offered Approve as co-lecturer', async () => {
  const request = buildMember({ status: 'pending', userRole: 'lecturer' });
  await openSettings({ ...TEACHING_OWNER, teaches: false }, [request]);
  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve as co-lecturer' })).toBeNull();
});

test('a request that arrives while Settings is open appears', async () => {
  const { server, socketClient } = await openSettings(TEACHING_OWNER, []);
  await screen.findByText(/^No requests/);

  const forum = buildForum({ membership: TEACHING_OWNER, requestCount: 1 });
  server.setResponse(`GET /${FORUM_PATH}`, { body: forum });
  server.setResponse(
    `GET /${FORUM_PATH}/members`,
    createPageResponse([buildMember({ status: 'pending' })]),
  );
  await emitEvent({ socketClient }, 'forum:requests', { forumId: FORUM_ID, forumName: forum.name });

  expect(await screen.findByText('Noor Patel')).toBeOnTheScreen();
});

function openForumAsNonMember() {
  const services = createServicesWithForums(buildForum());
  services.server.setResponse(
    `GET /${FORUM_PATH}`,
    createErrorResponse(403, 'membershipRequired', '', { details: buildForum() }),
  );
  return renderApp({ services, user: STUDENT, path: FORUM_PATH });
}

test('the prompt to join a public forum names it', async () => {
  await openForumAsNonMember();

  expect(await screen.findByText('You aren’t a member of Algorithms')).toBeOnTheScreen();
});

test('a link to a public forum lets a non-member join it', async () => {
  const services = await openForumAsNonMember();
  services.server.setResponse('POST /memberships', {
    body: { forumId: FORUM_ID, status: 'active' },
  });
  const joinButton = await screen.findByRole('button', { name: 'Join' });

  services.server.setResponse(`GET /${FORUM_PATH}`, { body: buildForum() });
  fireEvent.press(joinButton);

  expect(await screen.findByRole('tab', { name: 'Posts' })).toBeOnTheScreen();
});

test('the last member is told how many answers leaving deletes', async () => {
  const services = createServicesWithForums(buildForum({ membership: TEACHING_OWNER }));
  services.server.setResponse(`GET /${FORUM_PATH}/leave-preview`, {
    body: { successor: null, isLastMember: true, isLastTeacher: true, deletedAnswerCount: 12 },
  });
  await renderApp({ services, user: LECTURER, path: `${FORUM_PATH}/leave` });
  expect(await screen.findByText(/12 answers and their scores/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave and delete' })).toBeOnTheScreen();
});

test('the successor cannot be changed while the owner is leaving', async () => {
  const services = createServicesWithForums(buildForum({ membership: TEACHING_OWNER }));
  services.server.setResponse(`GET /${FORUM_PATH}/leave-preview`, {
    body: { successor: STUDENT, isLastMember: false, isLastTeacher: false, deletedAnswerCount: 0 },
  });
  services.server.deferResponse(`DELETE /${FORUM_PATH}/members/${LECTURER.id}`);
  await renderApp({ services, user: LECTURER, path: `${FORUM_PATH}/leave` });
  await screen.findByText(STUDENT.name);
  await pressControl('Leave class');
  expect(screen.getByRole('button', { name: new RegExp(STUDENT.name) })).toBeDisabled();
});

test('the title of the Leave screen names the forum’s type only once it has loaded', async () => {
  const services = createServicesWithForums();
  const respond = services.server.deferResponse(`GET /${FORUM_PATH}`);
  await renderApp({ services, user: STUDENT, path: `${FORUM_PATH}/leave` });
  expect(screen.getByRole('heading', { name: 'Leave' })).toBeOnTheScreen();
  respond({ body: buildForum() });
  expect(await screen.findByRole('heading', { name: 'Leave class' })).toBeOnTheScreen();
});
