import { screen } from '@testing-library/react-native';
import { buildAnswer, buildAssignmentPost, AS_GRADER } from '../assignments/fixtures';
import { buildEventPost } from '../events/fixtures';
import { buildForum, createServicesWithForums, FORUM_ID, TEACHING_OWNER } from '../forums/fixtures';
import { buildComment } from '../posts/fixtures';
import { createForumServices, POST } from '../posts/support';
import { emitEvent } from '../support/emitEvent';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildSurveyPost } from '../surveys/fixtures';

const BANNER_TEXT = 'Archived · Read-only';
const FORUM_PATH = `forums/${FORUM_ID}`;
const ARCHIVED_CLASS = buildForum({ archivedAt: '2027-01-07T12:00:00.000Z' });

async function openArchivedPost(content: object, user = STUDENT) {
  const post = { ...content, forumId: FORUM_ID };
  const services = createForumServices(post, [buildComment(post)], ARCHIVED_CLASS);
  await renderApp({ services, user, path: `posts/${post.id}` });
  await screen.findByText(BANNER_TEXT);
  await screen.findByText('Thank you!');
  return { ...services, post };
}

test('Home lists an archived class under Archived', async () => {
  await renderApp({ services: createServicesWithForums(ARCHIVED_CLASS), user: STUDENT });
  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Classes' })).toBeNull();
});

test('an open feed loses New post when the class is archived', async () => {
  const services = createForumServices();
  await renderApp({ services, user: STUDENT, path: FORUM_PATH });
  await screen.findByRole('button', { name: 'New post' });

  services.server.setResponse(`GET /${FORUM_PATH}`, { body: ARCHIVED_CLASS });
  await emitEvent(services, 'forum:archive', { forumId: FORUM_ID, isArchived: true });

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New post' })).toBeNull();
});

test('an author can neither comment nor change a post or comment', async () => {
  await openArchivedPost(POST);
  await pressControl('Post options');

  expect(screen.getAllByRole('menuitem')).toHaveLength(1);
  expect(screen.queryByLabelText('Add a comment', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText('Comment options', { includeHiddenElements: true })).toBeNull();
});

test('a student is not offered to answer an open assignment', async () => {
  await openArchivedPost(buildAssignmentPost());
  expect(screen.queryByRole('button', { name: 'Write answer' })).toBeNull();
});

test('an assignment that is not yet due is labelled Archived instead of Open', async () => {
  await openArchivedPost(buildAssignmentPost());
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.queryByText('Open')).toBeNull();
});

test('My grades does not list an unanswered assignment as To do', async () => {
  const services = createServicesWithForums(ARCHIVED_CLASS);
  const { id: postId, assignment } = buildAssignmentPost();
  services.server.setResponse(`GET /${FORUM_PATH}/grades`, {
    body: { grades: [{ postId, isRemoved: false, assignment }] },
  });
  await renderApp({ services, user: STUDENT, path: `${FORUM_PATH}/grades` });

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
  expect(screen.queryByText('To do')).toBeNull();
});

test('a teacher can open the answers but not edit or end the assignment', async () => {
  await openArchivedPost(buildAssignmentPost(AS_GRADER), LECTURER);
  expect(screen.getByRole('button', { name: /^Answers/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|End now)/ })).toBeNull();
});

test('a teacher is not invited to give more time', async () => {
  await openArchivedPost(buildAssignmentPost(AS_GRADER), LECTURER);
  expect(screen.queryByText('Give a student more time')).toBeNull();
});

test('a student is not invited to hand in late', async () => {
  await openArchivedPost(buildAssignmentPost({ state: 'ended', allowLate: true }));
  expect(screen.queryByText(/late answer/i)).toBeNull();
  expect(screen.getByText(/if this class is restored/)).toBeOnTheScreen();
});

test.each([
  ['the answer list', 'answers'],
  ['an answer', `answers/${buildAnswer().id}`],
])('%s is labelled read-only', async (_screenName, subpath) => {
  const post = { ...buildAssignmentPost(AS_GRADER), forumId: FORUM_ID };
  const services = createForumServices(post, [], ARCHIVED_CLASS);
  await renderApp({ services, user: LECTURER, path: `posts/${post.id}/${subpath}` });
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('an event offers no RSVP', async () => {
  await openArchivedPost(buildEventPost());
  expect(screen.queryByRole('radio', { name: 'Going' })).toBeNull();
});

test('a survey is shown as closed', async () => {
  await openArchivedPost(buildSurveyPost());
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('a tap on a survey option explains the archive and sends no vote', async () => {
  const { server, post } = await openArchivedPost(buildSurveyPost());
  await pressControl(/^Yes/, 'radio');

  expect(screen.getByText(/^This class is archived/)).toBeOnTheScreen();
  expect(server.getRequests(`PUT /posts/${post.id}/vote`)).toEqual([]);
});

test('an owner who does not teach is not offered Restore class', async () => {
  const membership = { ...TEACHING_OWNER, teaches: false };
  const services = createServicesWithForums({ ...ARCHIVED_CLASS, membership });
  await renderApp({ services, user: STUDENT, path: `${FORUM_PATH}?tab=settings` });

  expect(await screen.findByText('This class is archived')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore class' })).toBeNull();
});

test('a teacher can still open the roster', async () => {
  const services = createServicesWithForums({ ...ARCHIVED_CLASS, membership: TEACHING_OWNER });
  await renderApp({ services, user: LECTURER, path: `${FORUM_PATH}?tab=settings` });

  expect(await screen.findByRole('button', { name: 'Roster' })).toBeOnTheScreen();
});

test('a member who leaves is told that they cannot join again', async () => {
  const services = createServicesWithForums(ARCHIVED_CLASS);
  services.server.setResponse(`GET /${FORUM_PATH}/leave-preview`, {
    body: { successor: null, isLastMember: false, isLastTeacher: false, deletedAnswerCount: 0 },
  });
  await renderApp({ services, user: STUDENT, path: `${FORUM_PATH}/leave` });

  expect(await screen.findByText(/Nobody can join an archived class/)).toBeOnTheScreen();
});
