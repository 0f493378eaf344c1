import { screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { AS_GRADER, buildAnswer, createServicesWithAssignment, POST_PATH } from './fixtures';

const answer = buildAnswer({ revision: 1 });
const nextAnswer = buildAnswer({ revision: 1, student: { ...STUDENT, name: 'Noor Patel' } });
const GRADE_ROUTE = `PUT /answers/${answer.id}/grade`;
const gradedByOther = {
  ...answer,
  revision: 2,
  score: 70,
  gradedBy: { ...LECTURER, name: 'Tom Whitaker' },
};

/** Opens the first of two answers, which are on separate pages. */
async function openAnswer(currentAnswer = answer) {
  const services = createServicesWithAssignment(AS_GRADER);
  const { server } = services;
  server.setResponse(`GET /${POST_PATH}/answers`, ({ params }) =>
    params.cursor ? createPageResponse([nextAnswer]) : createPageResponse([answer], 'next'),
  );
  server.setResponse(`GET /${POST_PATH}/answers/statistics`, {
    body: { studentCount: 2, answerCount: 2, gradedCount: 0 },
  });
  server.setResponse(`GET /answers/${answer.id}`, { body: currentAnswer });
  server.setResponse(`GET /answers/${nextAnswer.id}`, { body: nextAnswer });
  server.setResponse(GRADE_ROUTE, ({ body }) => ({
    body: { ...answer, ...body, revision: body.revision + 1 },
  }));
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/answers` });
  await pressControl(/Jun Lindqvist/);
  return server;
}

function createConflictResponse(currentAnswer) {
  return createErrorResponse(409, 'staleRevision', 'Stale', { details: { answer: currentAnswer } });
}

test.each([
  ['7,5', 'Score must be a whole number, in digits only'],
  ['7.5', 'Score must be a whole number, in digits only'],
  ['1e2', 'Score must be a whole number, in digits only'],
  ['-1', 'Score must be 0–100'],
])('the score %s is not sent, and says why', async (score, message) => {
  const server = await openAnswer();
  await typeText('Score', score);
  await pressControl('Save');
  expect(screen.getByText(message)).toBeVisible();
  expect(server.getRequests(GRADE_ROUTE)).toHaveLength(0);
});

test.each([
  [' 0 ', 0, /0 \/ 100/],
  ['', null, /To grade/],
])('the score "%s" is saved as %s', async (scoreText, score, expectedRowText) => {
  const server = await openAnswer();
  await typeText('Score', scoreText);
  await pressControl('Save');
  await pressControl('Back');
  expect(server.getRequests(GRADE_ROUTE)[0].body).toEqual({ score, feedback: '', revision: 1 });
  expect(screen.getByRole('button', { name: /Jun Lindqvist/ })).toHaveTextContent(expectedRowText);
});

test('"Save and next" opens the first answer of the next page, with an empty form', async () => {
  await openAnswer();
  await typeText('Score', '92');
  await pressControl('Save and next');
  expect(screen.getByRole('heading', { name: 'Noor Patel' })).toBeVisible();
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('');
});

test('unsaved feedback is kept while another answer is open', async () => {
  await openAnswer();
  await typeText('Feedback', 'Check 2b');
  await pressControl('Next answer');
  await pressControl('Previous answer');
  expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Check 2b');
  expect(screen.getByText('Not saved yet')).toBeVisible();
});

test('stepping to another answer keeps the pressed button mounted', async () => {
  await openAnswer();
  const nextButton = screen.getByRole('button', { name: 'Next answer' });
  await pressControl('Next answer');
  expect(screen.getByRole('heading', { name: 'Noor Patel' })).toBeVisible();
  expect(nextButton).toBeOnTheScreen();
});

test('an untouched form follows a grade given since the list was loaded', async () => {
  await openAnswer(gradedByOther);
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('70');
  expect(screen.queryByRole('button', { name: 'Save mine' })).toBeNull();
});

test('"Keep theirs" takes over the other teacher’s grade', async () => {
  const server = await openAnswer();
  server.setResponse(GRADE_ROUTE, createConflictResponse(gradedByOther));
  await typeText('Score', '55');
  await pressControl('Save');
  expect(screen.getByText('70 / 100')).toBeVisible();

  await pressControl('Keep theirs');
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('70');
  expect(server.getRequests(GRADE_ROUTE)).toHaveLength(1);
});

test('a version that arrives during grading is shown before it can be graded', async () => {
  const server = await openAnswer();
  const newVersion = { ...answer, revision: 2, versionNumber: 2, text: 'Rewritten' };
  server.setResponse(GRADE_ROUTE, createConflictResponse(newVersion));
  await typeText('Score', '55');
  await pressControl('Save and next');
  expect(screen.getByText(/handed in a new version/)).toBeVisible();
  expect(screen.getByText('Rewritten')).toBeVisible();
});
