import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { buildForum, createServicesWithForums, FORUM_ID, TEACHING_OWNER } from '../forums/fixtures';
import { renderApp } from '../support/renderApp';
import { LECTURER } from '../support/users';

const IMPORT_ROUTE = `POST /forums/${FORUM_ID}/roster`;
const PREVIEW_ROUTE = `${IMPORT_ROUTE}/preview`;
const PREVIEW = {
  rows: [{ email: 'amoller@uni.example', name: 'Åse Møller', studentId: '4711' }],
  problems: [
    { rowNumber: 3, code: 'rosterEmailInvalid', message: 'Not an email address', value: 'zoe@' },
  ],
  columns: { email: 0, name: null, firstName: null, lastName: null, studentId: 1 },
  sheetColumns: [
    { index: 0, header: 'Email', sample: 'amoller@uni.example' },
    { index: 1, header: 'ID', sample: '4711' },
    { index: 2, header: 'Campus number', sample: '00123' },
  ],
  hasBareLogins: false,
};

async function renderImport(previewResponse: object = { body: PREVIEW }) {
  const services = createServicesWithForums(buildForum({ membership: TEACHING_OWNER }));
  services.server.setResponse(PREVIEW_ROUTE, previewResponse);
  services.server.setResponse(IMPORT_ROUTE, {
    body: { addedCount: 1, invitedCount: 1, updatedCount: 0, removedCount: 0 },
  });
  await renderApp({ services, user: LECTURER, path: `forums/${FORUM_ID}/roster/import` });
  return services;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function previewPastedText() {
  fireEvent.changeText(
    await screen.findByLabelText('Or paste email addresses'),
    'amoller@uni.example',
  );
  await pressButton('Preview');
}

test('the preview names an encoding that was guessed', async () => {
  const services = await renderImport({ body: { ...PREVIEW, guessedEncoding: 'Windows-1250' } });
  services.pickers.queueFiles([{ fileName: 'roster.csv' }]);

  await pressButton('Choose file');

  expect(await screen.findByText(/was read as Windows-1250/)).toBeOnTheScreen();
});

test('a skipped row shows its number and its problem', async () => {
  await renderImport();
  await previewPastedText();

  fireEvent.press(await screen.findByRole('tab', { name: 'Skipped (1)' }));

  expect(screen.getByText('Row 3 · zoe@')).toBeOnTheScreen();
  expect(screen.getByText('Not an email address')).toBeOnTheScreen();
});

test('the import uses the corrected columns', async () => {
  const services = await renderImport();
  await previewPastedText();
  await pressButton(/Student ID/);
  fireEvent.press(await screen.findByRole('radio', { name: /Campus number/ }));

  await pressButton('Import 1 person');

  await screen.findByText('Roster imported');
  const formData = services.server.getRequests(IMPORT_ROUTE)[0].body;
  expect(JSON.parse(formData.get('columns'))).toEqual({ ...PREVIEW.columns, studentId: 2 });
});

test('a file that cannot be read says why', async () => {
  const message = 'This file is empty';
  const services = await renderImport(
    createErrorResponse(400, 'sheetEmpty', message, { fields: { file: message } }),
  );
  services.pickers.queueFiles([{ fileName: 'roster.csv' }]);

  await pressButton('Choose file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a refusal of a field that the form lacks is still shown', async () => {
  const message = 'This isn’t a valid value';
  const services = await renderImport(
    createErrorResponse(400, 'invalidValue', message, { fields: { id: message } }),
  );
  services.pickers.queueFiles([{ fileName: 'roster.csv' }]);

  await pressButton('Choose file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an oversize file is refused before it is uploaded', async () => {
  const services = await renderImport();
  services.pickers.queueFiles([{ fileName: 'roster.csv', sizeBytes: 6 * 1024 * 1024 }]);

  await pressButton('Choose file');

  expect(await screen.findByText('roster.csv is larger than 5 MB')).toBeOnTheScreen();
  expect(services.server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('pasted text is kept for editing after its preview', async () => {
  await renderImport();
  await previewPastedText();

  await pressButton('Start over');

  expect(screen.getByDisplayValue('amoller@uni.example')).toBeOnTheScreen();
});

test('a failed import keeps the preview for another attempt', async () => {
  const services = await renderImport();
  services.server.setResponse(
    IMPORT_ROUTE,
    createErrorResponse(429, 'tooManyRequests', 'Try again in a minute'),
  );
  await previewPastedText();

  await pressButton('Import 1 person');

  expect(await screen.findByText('Try again in a minute')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeEnabled();
});

test('a member who does not teach gets no form', async () => {
  const services = createServicesWithForums(buildForum());
  await renderApp({ services, user: LECTURER, path: `forums/${FORUM_ID}/roster/import` });

  expect(await screen.findByText(/only for the lecturers who teach/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose file')).toBeNull();
});
