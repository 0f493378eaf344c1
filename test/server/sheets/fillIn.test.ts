import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { requireSuccess } from '../../support/apiClient';
import { buildSheetForm, createGradedFixtureClass, readRosterFixture } from '../../support/sheets';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({ limits: { sheetsByUser: 1_000 } });
const { lecturer, forum, post, students } = await createGradedFixtureClass(server, [91, null, 0]);
const fillInPath = `/forums/${forum.id}/gradebook/fill-in`;

function previewFile(content: Buffer | string, fields = {}) {
  return lecturer.post(`${fillInPath}/preview`, buildSheetForm(content, fields));
}

function sendPairs(content: Buffer | string, pairs: object[]) {
  return lecturer.post(fillInPath, buildSheetForm(content, { pairs: JSON.stringify(pairs) }));
}

async function fillColumn(content: Buffer | string, columnIndex: number) {
  const result = await requireSuccess(sendPairs(content, [{ postId: post.id, columnIndex }]));
  return {
    ...result,
    content: await requireSuccess(lecturer.get(`/attachments/${result.file.id}`)),
  };
}

test.each([
  ['canvas-gradebook.csv', 5, 100],
  ['moodle-gradebook.csv', 6, null],
  ['blackboard-gradebook.xls', 6, 100],
])('%s offers and suggests only its assignment column', async (fileName, index, maxScore) => {
  expect((await previewFile(readRosterFixture(fileName))).body).toMatchObject({
    columns: [{ index, maxScore }],
    suggestedPairs: [{ postId: post.id, columnIndex: index }],
    matchedCount: 3,
    unmatchedRows: [],
  });
});

test.each([
  ['canvas-gradebook.csv', 'utf8', 5, 'soneil,Lab A,', 'soneil,Lab A,0'],
  ['moodle-gradebook.csv', 'utf8', 6, 'soneil@uni.example,-', 'soneil@uni.example,0'],
  ['blackboard-gradebook.xls', 'utf16le', 6, '"Yes"\t""', '"Yes"\t"0"'],
] as const)(
  '%s comes back with only the graded cells changed',
  async (fileName, encoding, columnIndex, emptyCell, zeroCell) => {
    const original = readRosterFixture(fileName);
    const expected = original
      .toString(encoding)
      .replace('87.00', '91')
      .replace(emptyCell, zeroCell);
    expect((await fillColumn(original, columnIndex)).content).toEqual(
      Buffer.from(expected, encoding),
    );
  },
);

test.each([
  [
    'Windows-1252 and semicolons',
    'latin1',
    'Name;E-Mail;Übung\r\nÅse Møller;amoller@uni.example;#\r\n',
  ],
  ['a byte order mark', 'utf8', '\uFEFF"Email",Score\namoller@uni.example,#'],
  [
    'line breaks and quotes in a cell',
    'utf8',
    'Notes,Score,Email\r\n"a ""b"",\r\nc" ,#,amoller@uni.example\n',
  ],
  ['a title and empty rows', 'utf8', 'Marks\r\rEmail\tScore\r\t\r AMoller@uni.example \t#\r\r'],
] as const)('a file with %s keeps every other byte', async (_description, encoding, template) => {
  const { file, content } = await fillColumn(
    Buffer.from(template, encoding),
    encoding === 'latin1' ? 2 : 1,
  );
  expect(content).toEqual(Buffer.from(template.replace('#', '91'), encoding));
  expect(file.fileName).toBe('export.csv');
});

test('a row that ends before the column is extended', async () => {
  const { content } = await fillColumn('Email,A,B\namoller@uni.example\n', 2);
  expect(content.toString()).toBe('Email,A,B\namoller@uni.example,,91\n');
});

test.each([
  ['91.00', { changedCellCount: 0 }],
  ['EX', { changedCellCount: 0, excusedCellCount: 1 }],
  ['-', { changedCellCount: 1, replacedCellCount: 0 }],
  ['"87,5"', { changedCellCount: 1, replacedCellCount: 1 }],
])('a score of 91 over %s gives %j', async (cell, expected) => {
  expect(await fillColumn(`Email,Score\namoller@uni.example,${cell}`, 1)).toMatchObject(expected);
});

test('a namesake with another address is listed on both sides', async () => {
  const { body } = await previewFile('Name,Email,Score\nÅse Møller,ase@other.example,');
  expect(body.unmatchedRows).toEqual([
    { rowNumber: 2, name: 'Åse Møller', identifier: 'ase@other.example', reason: 'unknown' },
  ]);
  expect(body.unmatchedStudents).toContainEqual({
    id: students[0].id,
    name: 'Åse Møller',
    email: 'amoller@uni.example',
  });
});

test.each([
  ['a student ID without its leading zeros', 'Student ID,Score\n123,', '', 1],
  ['a login with the domain', 'Username,Score\namoller,', 'uni.example', 1],
  ['a login without a domain', 'Username,Score\namoller,', '', 0],
  ['a campus system’s own ID', 'ID,Username,Score\n123,other,', '', 0],
])('%s is matched only if it is certain', async (_description, text, domain, expected) => {
  expect((await previewFile(text, { domain })).body.matchedCount).toBe(expected);
});

test.each([
  ['amoller@uni.example,00125,', ['conflict']],
  ['amoller@uni.example,,\nother@uni.example,00123,', ['conflict']],
  ['a@uni.example,00123,\nb@uni.example,123,', ['conflict', 'conflict']],
  ['amoller@uni.example,00123,87,5', ['misaligned']],
])('the rows %j are left unmatched as %j', async (lines, expected) => {
  const { body } = await previewFile(`Email,Student ID,Score\n${lines}`);
  expect(body.unmatchedRows.map(({ reason }) => reason)).toEqual(expected);
});

test.each([
  ['campusGradebookUnrecognized', () => 'Name,Score\nÅse Møller,'],
  ['campusGradebookIsWorkbook', () => writeXlsxFile([['Email']]).toBuffer()],
])('an unusable file is refused as %s', async (code, buildContent) => {
  expect((await previewFile(await buildContent())).body.error.code).toBe(code);
});

test.each([
  ['pairsRequired', []],
  ['pairedColumnUnavailable', [{ postId: post.id, columnIndex: 0 }]],
  ['pairedColumnRepeated', Array(2).fill({ postId: post.id, columnIndex: 1 })],
  ['pairedAssignmentUnavailable', [{ postId: randomUUID(), columnIndex: 1 }]],
])('invalid pairs are refused as %s', async (code, pairs) => {
  const { body } = await sendPairs('Email,Score\namoller@uni.example,', pairs);
  expect(body.error).toMatchObject({ code, fields: { pairs: expect.any(String) } });
});

test('a student cannot download the filled file', async () => {
  const { file } = await fillColumn('Email,Score\namoller@uni.example,', 1);
  expect((await students[0].get(`/attachments/${file.id}`)).status).toBe(404);
});
