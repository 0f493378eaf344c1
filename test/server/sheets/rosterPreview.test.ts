import { MAX_SHEET_BYTES } from '@quadside/rules/sheets/limits';
import { expect, test } from 'vitest';
import { createClass } from '../../support/forums';
import {
  buildSheetForm,
  FIXTURE_PEOPLE,
  readRosterFixture,
  ROSTER_FIXTURE_NAMES,
} from '../../support/sheets';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({ limits: { sheetsByUser: 1_000 } });
const lecturer = await createLecturer(server);
const previewPath = `/forums/${(await createClass(lecturer)).id}/roster/preview`;

function previewFile(content: Buffer | string, fields = {}) {
  return lecturer.post(previewPath, buildSheetForm(content, fields));
}

function previewText(text: string) {
  const form = new FormData();
  form.append('text', text);
  return lecturer.post(previewPath, form);
}

function buildAddressLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `s${index}@uni.example`).join('\n');
}

test.each(ROSTER_FIXTURE_NAMES)('%s gives the same three people', async (fileName) => {
  const { body } = await previewFile(readRosterFixture(fileName), { domain: ' @Uni.example' });
  expect(body.rows).toEqual(FIXTURE_PEOPLE);
  expect(body.problems.filter(({ code }) => code !== 'rosterDuplicate')).toEqual([]);
});

test('logins without a domain are problems that ask for one', async () => {
  const { body } = await previewFile(readRosterFixture('canvas-gradebook.csv'));
  expect(body).toMatchObject({ rows: [], hasBareLogins: true });
  expect(body.problems).toMatchObject(
    [4, 5, 6].map((rowNumber) => ({ rowNumber, code: 'rosterDomainMissing' })),
  );
});

test('a repeated person is reported with both row numbers', async () => {
  const { body } = await previewFile(readRosterFixture('typed-with-title.csv'));
  expect(body.problems).toEqual([
    {
      rowNumber: 8,
      code: 'rosterDuplicate',
      message: 'Already listed in row 7',
      value: 'soneil@uni.example',
    },
  ]);
});

test('each column is described by its header and a person’s value', async () => {
  const { body } = await previewFile(readRosterFixture('canvas-gradebook.csv'));
  expect(body.sheetColumns[0]).toEqual({ index: 0, header: 'Student', sample: 'Møller, Åse' });
});

test('columns overrides the recognised columns', async () => {
  const columns = JSON.stringify({ studentId: 1, name: null });
  const { body } = await previewFile(readRosterFixture('canvas-roster.csv'), { columns });
  expect(body.rows[0]).toEqual({ email: 'amoller@uni.example', name: null, studentId: '311' });
});

test.each([
  ['columns', '{"email":9}'],
  ['columns', '{"email":"B"}'],
  ['columns', 'email'],
  ['domain', 'uni example'],
])('%s = %s is refused by name', async (fieldName, value) => {
  const { status, body } = await previewFile('a@uni.example', { [fieldName]: value });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [fieldName]]);
});

test('5,000 pasted addresses are accepted', async () => {
  expect((await previewText(buildAddressLines(5_000))).body.rows).toHaveLength(5_000);
});

test('5,001 pasted addresses are refused on the text field', async () => {
  const { body } = await previewText(buildAddressLines(5_001));
  expect(body.error.fields).toEqual({ text: expect.stringContaining('at most 5,000 rows') });
});

test('a file over the size limit is refused', async () => {
  const { status, body } = await previewFile(Buffer.alloc(MAX_SHEET_BYTES + 1, 'a'));
  expect([status, body.error.message]).toEqual([413, 'Files can be at most 5 MB']);
});

test('a request with neither file nor text is refused', async () => {
  expect((await lecturer.post(previewPath)).body.error.code).toBe('sheetRequired');
});
