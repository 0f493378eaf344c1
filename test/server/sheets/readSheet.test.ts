import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readSheetFile } from '../../../server/src/sheets/readSheet';
import { buildRosterPreview } from '../../../server/src/sheets/previewRoster';
import { createSamplePhoto, SAMPLE_PDF } from '../../support/files';
import { FIXTURE_PEOPLE } from '../../support/sheets';

const HEADER = ['Name', 'Email', 'Student ID'];
const ROWS = FIXTURE_PEOPLE.map(({ name, email, studentId }) => [name, email, studentId]);
const ASCII_ROWS = Array.from({ length: 3_000 }, (_, index) => ['Jun', `s${index}@uni.example`]);
const EXCESS_ROWS = [...ASCII_ROWS, ...ASCII_ROWS];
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

  test.each(['BME 201', 'MZB 125', 'ID3 seminar'])(
    'the title %j is not mistaken for a binary signature',
    async (title) => {
      const text = joinRows([[title], HEADER, ...ROWS]);
      const content = iconv.encode(text, encoding, { addBOM: false });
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

function encodeNames(names: string[], encoding: string) {
  const people = names.map((name, index) => [name, `p${index}@uni.example`, `0012${index}`]);
  return iconv.encode(joinRows([HEADER, ...people]), encoding);
}

// Eight names each, because fewer can be too little evidence to tell Latin code pages apart.
test.each([
  [
    'Spanish',
    'windows-1252',
    `José Núñez, María Peña, Iñigo Muñoz, Begoña Ibáñez,
     Carlos García, Lucía Fernández, Alejandro Romero, Carmen Delgado`,
  ],
  [
    'German',
    'windows-1252',
    `Jürgen Weiß, Käthe Schröder, Björn Müller, Anna Schäfer,
     Lukas Schneider, Lena Fischer, Felix Krüger, Marie Wagner`,
  ],
  [
    'French',
    'windows-1252',
    `François Lefèvre, Hélène Côté, Anaïs Bérard, Léa Dubois,
     Théo Moreau, Camille Laurent, Jérôme Petit, Inès Roux`,
  ],
  [
    'Polish',
    'windows-1250',
    `Łukasz Wiśniewski, Małgorzata Dąbrowska, Paweł Zieliński, Anna Nowak,
     Piotr Wójcik, Zofia Kamińska, Jakub Mazur, Maja Król`,
  ],
  [
    'Czech',
    'windows-1250',
    `Jiří Dvořák, Kateřina Černá, Tomáš Růžička, Jan Novák,
     Eliška Veselá, Petr Kučera, Tereza Němcová, Ondřej Svoboda`,
  ],
  [
    'Ukrainian',
    'windows-1251',
    `Олена Коваль, Андрій Шевченко, Ірина Бондаренко, Тарас Мельник,
     Софія Ткаченко, Максим Бойко, Юлія Кравець, Євген Олійник`,
  ],
  [
    'Turkish',
    'windows-1254',
    `Ayşe Yılmaz, İbrahim Doğan, Çağla Şahin, Mehmet Kaya,
     Zeynep Demir, Emre Yıldırım, Elif Öztürk, Burak Aydın`,
  ],
])('%s names in %s are kept', async (_language, encoding, nameList) => {
  const names = nameList.split(/,\s+/);
  const { rows } = await readRoster(encodeNames(names, encoding));
  expect(rows.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['windows-1250', 'Windows-1250'],
  ['utf-8', undefined],
  ['utf-16le', undefined],
])('a file in %s reports the guessed encoding %s', async (encoding, expected) => {
  const content = encodeNames(['Łukasz Wiśniewski', 'Małgorzata Dąbrowska'], encoding);
  expect((await readRoster(content)).guessedEncoding).toBe(expected);
});

test('an address that resembles UTF-7 is kept', async () => {
  const { rows } = await readRoster('Email\nann+AGEAYgBj-1@uni.example');
  expect(rows).toMatchObject([{ email: 'ann+ageaygbj-1@uni.example' }]);
});

test('a second list with a fuller header does not discard the first', async () => {
  const text = joinRows([['Name', 'Email'], ['Jun', 'jun@uni.example'], HEADER, ...ROWS]);
  expect((await readRoster(text)).rows).toHaveLength(4);
});

test('a recipient with two commas in the name is one person', async () => {
  const { rows } = await readRoster('"Smith, John, Jr." <j@uni.example>', 'uni.example');
  expect(rows).toMatchObject([{ name: 'Smith, John, Jr.', email: 'j@uni.example' }]);
});

test('a second worksheet may have more rows than a roster', async () => {
  const content = await writeXlsxFile([
    { data: [HEADER, ...ROWS] },
    { data: EXCESS_ROWS },
  ]).toBuffer();
  expect((await readRoster(content)).rows).toEqual(FIXTURE_PEOPLE);
});

test('a workbook with a title gives the same people', async () => {
  const content = await writeXlsxFile([['Algorithms'], [], HEADER, ...ROWS]).toBuffer();
  expect((await readRoster(content)).rows).toEqual(FIXTURE_PEOPLE);
});

test.each([
  'Vorname;Name;Matrikelnummer;E-Mail',
  'Prénom;Nom;Numéro d’identification;Adresse de courriel',
  'Nombre;Apellido(s);Número de ID;Dirección de correo',
  'Nombres;Apellidos;Matrícula;Correo',
  'Adı;Soyadı;Öğrenci No;E-posta',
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
  ['a workbook of 6,000 rows', 'sheetTooManyRows', () => writeXlsxFile(EXCESS_ROWS).toBuffer()],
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
