import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { AS_GRADER, buildAnswer, createServicesWithAssignment, POST_PATH } from './fixtures';

const SEARCH_LABEL = 'Search students';

function setWindowWidth(width: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
}

beforeEach(() => setWindowWidth(390));

function buildAnswerBy(name: string) {
  return buildAnswer({ revision: 1, student: { ...STUDENT, name } });
}

/** The server responds from the returned arrays, so a test changes its data by changing them. */
async function openDesk() {
  const services = createServicesWithAssignment(AS_GRADER);
  const { server } = services;
  const answers = ['Amira Patel', 'Diego Castro', 'Noor Patel'].map(buildAnswerBy);
  const missingStudents = [
    {
      id: randomUUID(),
      name: 'Tom Whitaker',
      avatarUrl: null,
      extendedUntil: null,
      remindedAt: null,
    },
  ];
  server.setResponse(`GET /${POST_PATH}/answers`, ({ params: { q = '' } }) =>
    createPageResponse(answers.filter(({ student }) => student.name.includes(q))),
  );
  server.setResponse(`GET /${POST_PATH}/missing-students`, ({ params: { q = '' } }) =>
    createPageResponse(missingStudents.filter(({ name }) => name.includes(q))),
  );
  server.setResponse(`GET /${POST_PATH}/answers/statistics`, () => ({
    body: {
      studentCount: 4,
      answerCount: answers.length,
      gradedCount: 0,
      lateCount: 0,
      medianScore: null,
      histogram: [],
    },
  }));
  for (const body of answers) server.setResponse(`GET /answers/${body.id}`, { body });
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/answers` });
  await screen.findByText('Tom Whitaker');
  return { services, answers, missingStudents };
}

async function searchStudents(text: string) {
  await typeText(SEARCH_LABEL, text);
  await advanceTime(500);
  await advanceTime();
}

async function announceGrade({ services, answers: [answer] }, score: number) {
  Object.assign(answer, { score, revision: 2 });
  await emitEvent(services, 'answer:updated', {
    postId: answer.postId,
    answerId: answer.id,
    revision: 2,
  });
  await advanceTime();
}

async function announceHandIn({ services, answers, missingStudents }) {
  answers.push(buildAnswerBy(missingStudents.pop().name));
  await emitEvent(services, 'assignment:answers', { postId: answers[0].postId });
  await screen.findByText('Answers (4)');
  await advanceTime();
}

test('a search lists only the matching students', async () => {
  await openDesk();
  await searchStudents('Patel');
  expect(screen.getAllByRole('button', { name: /Patel/ })).toHaveLength(2);
  expect(screen.queryByText(/Castro|Whitaker/)).toBeNull();
});

test('a search finds a student who has not handed in', async () => {
  await openDesk();
  await searchStudents('Tom');
  expect(await screen.findByText('Tom Whitaker')).toBeOnTheScreen();
});

test('answers that a search hides are not announced as new', async () => {
  await openDesk();
  await searchStudents('Patel');
  expect(screen.queryByText(/new answer/)).toBeNull();
});

test('a search without matches leads back to the whole list', async () => {
  await openDesk();
  await searchStudents('Zoe');
  fireEvent.press(await screen.findByText('Clear search'));
  expect(await screen.findByText('Diego Castro')).toBeOnTheScreen();
});

test('a search without matches in one filter can be widened to all students', async () => {
  await openDesk();
  await pressControl('Missing', 'radio');
  await searchStudents('Diego');
  await pressControl('Search all students');
  expect(screen.getByText('Diego Castro')).toBeOnTheScreen();
});

test('a search hides the reminder, which would go to every missing student', async () => {
  await openDesk();
  await pressControl('Missing', 'radio');
  await searchStudents('Tom');
  expect(screen.queryByText('Remind those missing')).toBeNull();
});

test.each([390, 1280])('"Save and next" stays within the search at width %i', async (width) => {
  setWindowWidth(width);
  await openDesk();
  await searchStudents('Patel');
  await pressControl(/Amira Patel/);
  await pressControl('Save and next');
  expect(screen.getByRole('heading', { name: 'Noor Patel' })).toBeOnTheScreen();
});

test('an unsaved score is kept when a search closes its answer', async () => {
  setWindowWidth(1280);
  await openDesk();
  await pressControl(/Amira Patel/);
  await typeText('Score', '55');
  await searchStudents('Amira');
  await pressControl(/Amira Patel/);
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('55');
});

test('a match shows the grade that a colleague saves', async () => {
  const desk = await openDesk();
  await searchStudents('Amira');
  await announceGrade(desk, 70);
  expect(screen.getByRole('button', { name: /Amira Patel/ })).toHaveTextContent(/70 \/ 100/);
});

test('a missing student’s row becomes their answer when they hand in', async () => {
  const desk = await openDesk();
  await searchStudents('Tom');
  await announceHandIn(desk);
  expect(screen.getByRole('button', { name: /Tom Whitaker/ })).toHaveTextContent(/To grade/);
});

test('a hand-in does not reload "To grade" while that would drop a graded match', async () => {
  const desk = await openDesk();
  await pressControl('To grade', 'radio');
  await searchStudents('Amira');
  await announceGrade(desk, 70);
  desk.services.server.setResponse(`GET /${POST_PATH}/answers`, createPageResponse([]));
  await announceHandIn(desk);
  expect(screen.getByText('Amira Patel')).toBeOnTheScreen();
});

test('a student has no search field', async () => {
  const services = createServicesWithAssignment({ answersRefusal: null });
  services.server.setResponse(`GET /${POST_PATH}/answers`, createPageResponse([buildAnswer()]));
  await renderApp({ services, user: STUDENT, path: `${POST_PATH}/answers` });
  await screen.findByRole('button', { name: /Jun Lindqvist/ });
  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});
