import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { buildForum, createServicesWithForums, FORUM_ID, TEACHING_OWNER } from '../forums/fixtures';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER } from '../support/users';

const FILL_IN_ROUTE = `POST /forums/${FORUM_ID}/gradebook/fill-in`;
const PREVIEW = {
  assignments: [
    { postId: 'homework', title: 'Homework', maxScore: 100 },
    { postId: 'quiz', title: 'Quiz', maxScore: 20 },
  ],
  columns: [{ index: 5, header: 'HW (5012)', sample: '', maxScore: 100 }],
  suggestedPairs: [{ postId: 'homework', columnIndex: 5 }],
  matchedCount: 3,
  unmatchedRows: [],
  unmatchedStudents: [],
  hasBareLogins: false,
};

async function chooseExport(previewResponse: object = { body: PREVIEW }) {
  const services = createServicesWithForums(buildForum({ membership: TEACHING_OWNER }));
  services.server.setResponse(`${FILL_IN_ROUTE}/preview`, previewResponse);
  services.pickers.queueFiles([{ fileName: 'grades.csv' }]);
  await renderApp({ services, user: LECTURER, path: `forums/${FORUM_ID}/gradebook/fill-in` });
  await pressControl('Choose file');
  return services;
}

async function pairQuizWithColumn() {
  await pressControl(/^Quiz/);
  await pressControl(/^HW/, 'radio');
}

test('an unreadable file shows the reason', async () => {
  const fields = { file: 'Save it again as CSV' };
  await chooseExport(createErrorResponse(400, 'sheetUnreadable', fields.file, { fields }));
  expect(await screen.findByText(fields.file)).toBeOnTheScreen();
});

test('choosing a column takes it from the assignment that had it', async () => {
  await chooseExport();
  await pairQuizWithColumn();
  expect(await screen.findByRole('button', { name: /^Homework/ })).toHaveTextContent(/Leave out/);
});

test('a column with another maximum shows a warning', async () => {
  await chooseExport();
  await pairQuizWithColumn();
  expect(await screen.findByText(/out of 20, but its column is out of 100/)).toBeOnTheScreen();
});

test('a file that matches nobody cannot be filled in', async () => {
  await chooseExport({ body: { ...PREVIEW, matchedCount: 0 } });
  expect(await screen.findByRole('button', { name: 'Fill in scores' })).toBeDisabled();
});

test('a failed request keeps the chosen columns', async () => {
  const { server } = await chooseExport();
  server.setResponse(FILL_IN_ROUTE, createErrorResponse(500, 'internalError', 'Try again'));
  await pairQuizWithColumn();
  await pressControl('Fill in scores');
  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Quiz/ })).toHaveTextContent(/HW/);
});

test('a member who does not teach gets no form', async () => {
  const services = createServicesWithForums(buildForum());
  await renderApp({ services, user: LECTURER, path: `forums/${FORUM_ID}/gradebook/fill-in` });

  expect(await screen.findByText(/only for the lecturers who teach/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose file')).toBeNull();
});
