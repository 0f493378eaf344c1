import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { buildAssignmentPost } from '../assignments/fixtures';
import { createForumServices, FORUM } from '../posts/support';
import { pressControl, pullToRefresh } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';

const OWN_GRADES_ROUTE = `GET /forums/${FORUM.id}/grades`;
const LINK_ROUTE = `POST /forums/${FORUM.id}/gradebook.csv/link`;

function setPhoneFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, fontScale } });
}

beforeEach(() => setPhoneFontScale(1));

function openGradebook(pageOverrides = {}) {
  const services = createForumServices();
  const assignments = Array.from({ length: 12 }, (_value, index) => ({
    postId: `post-${index + 1}`,
    title: `Set ${index + 1}`,
    maxScore: 100,
    holdScores: false,
    isRemoved: index === 0,
  }));
  const cells = [
    { postId: 'post-9', answerId: 'answer-9', score: 70, late: false },
    { postId: 'post-11', answerId: 'answer-11', score: 0, late: false },
    { postId: 'post-12', answerId: 'answer-12', score: null, late: true },
  ];
  const row = {
    student: STUDENT,
    isMember: true,
    email: STUDENT.email,
    studentId: null,
    cells,
    totalScore: 70,
  };
  services.server.setResponse(`GET /forums/${FORUM.id}/gradebook`, {
    body: { assignments, items: [row], nextCursor: null, ...pageOverrides },
  });
  return renderApp({ services, user: LECTURER, path: `forums/${FORUM.id}/gradebook` });
}

function buildOwnGrade(title: string, score: number | null) {
  const myAnswer = {
    submittedAt: '2027-01-05T10:00:00.000Z',
    late: false,
    attachmentCount: 0,
    score,
  };
  return {
    postId: title,
    isRemoved: false,
    assignment: buildAssignmentPost({ title, myAnswer }).assignment,
  };
}

async function exportCsv() {
  await pressControl('Export grades');
  await pressControl('Download as CSV', 'menuitem');
}

test('tells a zero, an ungraded answer and no answer apart', async () => {
  await openGradebook();
  expect(await screen.findByLabelText(`${STUDENT.name}, Set 11: 0`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`${STUDENT.name}, Set 12: To grade, late`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`${STUDENT.name}, Set 10: Nothing handed in`)).toBeOnTheScreen();
});

test('pages to the assignments that do not fit', async () => {
  await openGradebook();
  await pressControl('Earlier assignments');
  expect(screen.getByLabelText(`${STUDENT.name}, Set 9: 70`)).toBeOnTheScreen();
  expect(screen.queryByText('Set 12')).toBeNull();
});

test('large text gives up the column of names, but not the names', async () => {
  setPhoneFontScale(2);
  await openGradebook();
  expect(await screen.findByText(STUDENT.name)).toBeOnTheScreen();
  expect(screen.queryByText('Student')).toBeNull();
});

test('the maximum total leaves out a removed assignment', async () => {
  await openGradebook();
  expect(await screen.findByText('/ 1,100')).toBeOnTheScreen();
});

test('a class without students shows no table', async () => {
  await openGradebook({ items: [] });
  await screen.findByText('No students yet');
  expect(screen.queryByText('Total')).toBeNull();
});

test('a class without assignments leads to a new one', async () => {
  await openGradebook({ assignments: [] });
  await pressControl('New assignment');
  expect(await screen.findByLabelText('Maximum score')).toBeOnTheScreen();
});

test('saves an export through its signed link', async () => {
  const { server, downloads, defaultServerUrl } = await openGradebook();
  server.setResponse(LINK_ROUTE, {
    body: { url: '/signed', fileName: 'grades.csv', mimeType: 'text/csv' },
  });
  await exportCsv();
  expect(downloads.savedDownloads).toEqual([
    { url: `${defaultServerUrl}/signed`, fileName: 'grades.csv', mimeType: 'text/csv' },
  ]);
});

test('says why an export was refused', async () => {
  const { server } = await openGradebook();
  server.setResponse(LINK_ROUTE, createErrorResponse(403, 'forbidden', 'Not allowed'));
  await exportCsv();
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

async function openOwnGrades(grades) {
  const services = createForumServices();
  services.server.setResponse(OWN_GRADES_ROUTE, { body: { grades } });
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}/grades` });
  return services.server;
}

test('"My grades" totals only the graded assignments, a zero included', async () => {
  await openOwnGrades([
    buildOwnGrade('Essay', null),
    buildOwnGrade('Quiz', 0),
    buildOwnGrade('Lab', 85),
  ]);
  expect(await screen.findByText('85 / 200')).toBeOnTheScreen();
});

test('"My grades" refreshes on a pull, even when it is empty', async () => {
  const server = await openOwnGrades([]);
  await screen.findByText('No assignments yet');
  server.setResponse(OWN_GRADES_ROUTE, { body: { grades: [buildOwnGrade('Lab', 85)] } });
  await pullToRefresh();
  expect(screen.getByText('Lab')).toBeOnTheScreen();
});

test('"My grades" says why a refresh failed', async () => {
  const server = await openOwnGrades([buildOwnGrade('Lab', 85)]);
  await screen.findByText('Lab');
  server.setResponse(OWN_GRADES_ROUTE, createErrorResponse(500, 'internal', 'Server error'));
  await pullToRefresh();
  expect(await screen.findByText('Server error')).toBeOnTheScreen();
});
