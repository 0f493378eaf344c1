import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import {
  AS_GRADER,
  buildAnswer,
  buildAssignmentPost,
  createServicesWithAssignment,
  POST_PATH,
} from './fixtures';

const answer = buildAnswer({ revision: 1 });
const gradedAnswer = buildAnswer({
  revision: 2,
  score: 92,
  student: { ...STUDENT, name: 'Noor Patel' },
});
const lastAnswer = buildAnswer({ revision: 1, student: { ...STUDENT, name: 'Olena Koval' } });
const missingStudent = {
  id: randomUUID(),
  name: 'Tom Whitaker',
  avatarUrl: null,
  extendedUntil: null,
  remindedAt: null,
};
const GRADE_ROUTE = `PUT /answers/${answer.id}/grade`;

async function openDesk(assignment = {}) {
  const services = createServicesWithAssignment({ ...AS_GRADER, ...assignment });
  const { server } = services;
  const answersByFilter = {
    all: [answer, gradedAnswer, lastAnswer],
    toGrade: [answer, lastAnswer],
    late: [],
  };
  server.setResponse(`GET /${POST_PATH}/answers`, ({ params }) =>
    createPageResponse(answersByFilter[params.filter]),
  );
  for (const body of answersByFilter.all) server.setResponse(`GET /answers/${body.id}`, { body });
  server.setResponse(`GET /${POST_PATH}/missing-students`, createPageResponse([missingStudent]));
  server.setResponse(`GET /${POST_PATH}/answers/statistics`, {
    body: {
      studentCount: 4,
      answerCount: 3,
      gradedCount: 1,
      lateCount: 0,
      medianScore: 92,
      histogram: [{ from: 90, to: 100, count: 1 }],
    },
  });
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/answers` });
  await screen.findByText(missingStudent.name);
  return services;
}

async function chooseFilter(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

async function typeScore(score) {
  await pressControl(/Jun Lindqvist/);
  await typeText('Score', score);
}

test('each bar of the histogram has a label for screen readers', async () => {
  await openDesk();
  expect(screen.getByLabelText('Scores 90 to 100: 1 answer')).toBeOnTheScreen();
});

test('an empty filter leads back to all answers', async () => {
  await openDesk();
  await chooseFilter('Late');
  await pressControl('Show all');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('"Save and next" stays within the chosen filter', async () => {
  const { server } = await openDesk();
  server.setResponse(GRADE_ROUTE, { body: { ...answer, revision: 2, score: 55 } });
  await chooseFilter('To grade');
  await typeScore('55');
  await pressControl('Save and next');
  expect(screen.getByRole('heading', { name: 'Olena Koval' })).toBeOnTheScreen();
});

test('a late response to "Save and next" does not leave an answer that was opened since', async () => {
  const { server } = await openDesk();
  const respond = server.deferResponse(GRADE_ROUTE);
  await typeScore('55');
  await pressControl('Save and next');
  await pressControl('Next answer');
  await pressControl('Next answer');

  respond({ body: { ...answer, revision: 2, score: 55 } });
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Olena Koval' })).toBeOnTheScreen();
});

test('retrying a failed save does not adopt a revision that arrived meanwhile', async () => {
  const services = await openDesk();
  const { server } = services;
  server.setResponse(GRADE_ROUTE, 'timeout');
  await typeScore('55');
  await pressControl('Save');
  server.setResponse(`GET /answers/${answer.id}`, { body: { ...answer, revision: 2, score: 70 } });
  await emitEvent(services, 'answer:updated', {
    postId: answer.postId,
    answerId: answer.id,
    revision: 2,
  });
  await screen.findByRole('button', { name: 'Save mine' });
  await pressControl('Retry');
  expect(server.getRequests(GRADE_ROUTE).map(({ body }) => body.revision)).toEqual([1, 1]);
});

test.each([
  [{ sentCount: 1, recentlyRemindedCount: 0 }, 'Reminder sent to 1 student'],
  [{ sentCount: 0, recentlyRemindedCount: 1 }, /reminded in the last 24 hours/],
  [{ sentCount: 0, recentlyRemindedCount: 0 }, /can no longer hand in/],
])('the reminder result %j is reported', async (result, expectedText) => {
  const { server } = await openDesk();
  server.setResponse(`POST /${POST_PATH}/reminders`, { body: result });
  await chooseFilter('Missing');
  await pressControl('Remind those missing');
  await pressControl('Send reminders');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('scores are released only after a confirmation', async () => {
  const { server } = await openDesk({ holdScores: true });
  const releaseRoute = `DELETE /${POST_PATH}/score-hold`;
  server.setResponse(releaseRoute, { body: buildAssignmentPost(AS_GRADER) });
  await pressControl('Release scores');
  expect(server.getRequests(releaseRoute)).toHaveLength(0);
  await pressControl('Release');
  expect(screen.getByRole('button', { name: 'Hold scores' })).toBeOnTheScreen();
});

test('the row of a classmate’s answer previews a formula as plain text', async () => {
  const services = createServicesWithAssignment({ answersRefusal: null });
  const { id, postId, student } = gradedAnswer;
  const classmateAnswer = { id, postId, student, text: '$\\Theta(n)$', attachments: [] };
  services.server.setResponse(`GET /${POST_PATH}/answers`, createPageResponse([classmateAnswer]));
  await renderApp({ services, user: STUDENT, path: `${POST_PATH}/answers` });
  expect(await screen.findByText('Θ(n)')).toBeOnTheScreen();
});
