import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readSheetFile } from '../../../server/src/sheets/readSheet';
import { buildRosterPreview } from '../../../server/src/sheets/roster';
import { createSamplePhoto, SAMPLE_PDF } from '../../support/files';
import { FIXTURE_PEOPLE } from '../../support/sheets';

const HEADER = ['Name', 'Email', 'Student ID'];
const ROWS = FIXTURE_PEOPLE.map(({ name, email, studentId }) => [name, email, studentId]);
const ASCII_ROWS = Array.from({ length: 3_000 }, (_, index) => ['Jun', `s${index}@uni.example`]);
const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readRoster(content: Buffer | string, domain?: string) {
  return buildRosterPreview(await readSheetFile(Buffer.from(content)), { language: 'en', domain });
}

function joinRows(rows: string[][], delimiter = ',', lineEnding = '\n') {
  return rows.map((row) => row.join(delimiter)).join(lineEnding);
}

async function buildEditedWorkbook(editXml: (xml: string) => string) {
  const parts = unzipSync(await writeXlsxFile([HEADER, ...ROWS]).toBuffer());
  const worksheet = strToU8(editXml(strFromU8(parts[WORKSHEET_PATH])));
  return Buffer.from(zipSync({ ...parts, [WORKSHEET_PATH]: worksheet }, { level: 1 }));
}

describe.each(['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'])('in %s', (encoding) => {
  test.each([
    [',', '\n'],
    [';', '\r\n'],
    ['\t', '\r'],
  ])(
    'a titled list with delimiter %j and line ending %j gives the same people',
    async (delimiter, lineEnding) => {
      const text = joinRows(
        [['Algorithms, spring'], [], HEADER, [], ...ROWS],
        delimiter,
        lineEnding,
      );
      const content = iconv.encode(text, encoding, { addBOM: true });
      expect(await readRoster(content)).toMatchObject({ rows: FIXTURE_PEOPLE, problems: [] });
    },
  );
});

test.each([
  ['no header', joinRows(ROWS, '\t')],
  ['a repeated header', joinRows([HEADER, ROWS[0], HEADER, ROWS[1], ROWS[2]])],
  [
    'mixed line endings',
    `${joinRows([HEADER, ROWS[0]], ',', '\r\n')}\r\n${joinRows(ROWS.slice(1))}`,
  ],
  ['an address in the title', joinRows([['Contact', 'okafor@uni.example'], HEADER, ...ROWS])],
  ['an unknown email header', joinRows([['Name', 'Kontakt', 'Matr.-Nr.'], ...ROWS])],
  ['decomposed accents', joinRows([HEADER, ...ROWS]).normalize('NFD')],
  ['invisible characters', joinRows([HEADER, ...ROWS], '\u200B,\u00A0')],
  ['student IDs as formulas', joinRows([HEADER, ...ROWS]).replace(/\d{5}/g, '="$&"')],
])('a list with %s gives the same people', async (_description, text) => {
  expect(await readRoster(text)).toMatchObject({ rows: FIXTURE_PEOPLE, problems: [] });
});

test.each(['utf-8', 'windows-1252'])(
  'accents at the end of a long %s file are kept',
  async (encoding) => {
    const { rows } = await readRoster(
      iconv.encode(joinRows([HEADER, ...ASCII_ROWS, ...ROWS]), encoding),
    );
    expect(rows.slice(-3)).toEqual(FIXTURE_PEOPLE);
  },
);

test('a Windows-1252 apostrophe far below the first accent is kept', async () => {
  const text = joinRows([HEADER, ...ROWS, ...ASCII_ROWS, ['Pat O’Hara', 'pat@uni.example']]);
  const { rows } = await readRoster(iconv.encode(text, 'windows-1252'));
  expect(rows.at(-1).name).toBe('Pat O’Hara');
});

test.each([
  ['windows-1252', ['José Núñez', 'María Peña']],
  ['windows-1251', ['Олена Коваль', 'Андрій Шевченко', 'Ірина Бондаренко']],
])('names in %s are kept', async (encoding, names) => {
  const people = names.map((name, index) => [name, `p${index}@uni.example`, `0012${index}`]);
  const { rows } = await readRoster(iconv.encode(joinRows([HEADER, ...people]), encoding));
  expect(rows.map(({ name }) => name)).toEqual(names);
});

test('a workbook with a title gives the same people', async () => {
  const content = await writeXlsxFile([['Algorithms'], [], HEADER, ...ROWS]).toBuffer();
  expect((await readRoster(content)).rows).toEqual(FIXTURE_PEOPLE);
});

test.each([
  'Vorname;Name;Matrikelnummer;E-Mail',
  'Prénom;Nom;Numéro d’identification;Adresse de courriel',
  'Nombre;Apellido(s);Número de ID;Dirección de correo',
  'NOME;COGNOME;MATRICOLA;INDIRIZZO EMAIL',
  'Imię;Nazwisko;Numer albumu;E-mail',
  'first_name;last_name;student_id;email',
])('the header %s is recognised', async (header) => {
  const { rows } = await readRoster(`${header}\nÅse;Møller;00123;amoller@uni.example`);
  expect(rows).toEqual([FIXTURE_PEOPLE[0]]);
});

test.each([
  'a@uni.example\nb@uni.example',
  'a@uni.example, B@uni.example,',
  'a@uni.example;b@uni.example',
  'a@uni.example b@uni.example',
  'mailto:a@uni.example\n<b@uni.example>',
  'a, b',
  'a\nb',
])('the address list %j gives two people', async (text) => {
  expect(await readRoster(text, 'uni.example')).toMatchObject({
    rows: [{ email: 'a@uni.example' }, { email: 'b@uni.example' }],
    problems: [],
  });
});

test.each([
  'Åse Møller <a@uni.example>, Zoë Bérard <z@uni.example>',
  '"Møller, Åse" <a@uni.example>, "Bérard, Zoë" <z@uni.example>',
  'Møller, Åse <a@uni.example>; Bérard, Zoë <z@uni.example>',
  'Åse Møller a@uni.example\nZoë Bérard (z@uni.example)',
])('the address list %j keeps the names', async (text) => {
  expect((await readRoster(text)).rows).toMatchObject([
    { name: 'Åse Møller', email: 'a@uni.example' },
    { name: 'Zoë Bérard', email: 'z@uni.example' },
  ]);
});

test.each([
  ['Jun,,7', 'rosterEmailMissing'],
  ['Jun,jun@uni,7', 'rosterEmailInvalid'],
  ['Jun,jun@uni.example,00123', 'rosterStudentIdConflict'],
  ['Jun,jun@uni.example,2.02401E+11', 'rosterStudentIdRounded'],
  [`Jun,jun@uni.example,${'7'.repeat(65)}`, 'rosterStudentIdInvalid'],
])('the row %s is reported as %s', async (line, code) => {
  expect(await readRoster(joinRows([HEADER, ...ROWS, [line]]))).toMatchObject({
    rows: FIXTURE_PEOPLE,
    problems: [{ rowNumber: 5, code }],
  });
});

test.each([
  ['an empty file', 'sheetEmpty', () => ''],
  ['a header alone', 'sheetEmpty', () => joinRows([HEADER])],
  ['an unclosed quote', 'sheetUnmatchedQuote', () => joinRows([HEADER, ['"Jun'], ...ROWS])],
  ['a PDF', 'sheetUnreadable', () => SAMPLE_PDF.content],
  ['a photo', 'sheetUnreadable', async () => (await createSamplePhoto()).content],
  ['a ZIP of other files', 'sheetUnreadable', () => zipSync({ 'notes.xml': strToU8('<a/>') })],
  ['a binary Excel file', 'sheetLegacyFormat', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a row of 1,001 cells', 'sheetTooLarge', () => `Email${',x'.repeat(1_000)}`],
  [
    'a workbook that inflates to 33 MB',
    'sheetTooLarge',
    () => buildEditedWorkbook((xml) => xml + ' '.repeat(33 * 1024 * 1024)),
  ],
  [
    'a workbook with a value in the last possible cell',
    'sheetTooLarge',
    () =>
      buildEditedWorkbook((xml) =>
        xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&'),
      ),
  ],
])('%s is refused as %s', async (_description, code, buildContent) => {
  await expect(readRoster(await buildContent())).rejects.toMatchObject({ status: 400, code });
});
