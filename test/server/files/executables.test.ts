import { expect, test } from 'vitest';
import { buildUploadForm, listStoredFiles } from '../../support/files';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const student = await createStudent(server);

/** Builds 16 KB of zeros with each hexadecimal string written at its offset. */
function buildBinary(hexByOffset: Record<number, string>) {
  const content = Buffer.alloc(16_384);
  for (const [offset, hex] of Object.entries(hexByOffset))
    content.write(hex, Number(offset), 'hex');
  return content;
}

/** Builds a compound file whose directory is its second sector. */
function buildCompoundFile(sectorShift: 9 | 12, rootClassId: string) {
  return buildBinary({
    0: 'd0cf11e0a1b11ae1',
    30: `0${sectorShift.toString(16)}`,
    48: '01',
    [2 * 2 ** sectorShift + 80]: rootClassId,
  });
}

/** Builds the start of a ZIP archive whose first entry is the empty file `entryName`. */
function buildZip(entryName: string) {
  return buildBinary({
    0: '504b0304',
    26: entryName.length.toString(16).padStart(2, '0'),
    30: Buffer.from(entryName).toString('hex'),
    [30 + entryName.length]: '504b0102',
  });
}

const WINDOWS_PROGRAM = buildBinary({ 0: '4d5a9000', 60: '80', 128: '504500006486' });
const MSI_CLASS_ID = '84100c0000000000c000000000000046';
const WORD_CLASS_ID = '0609020000000000c000000000000046';

function postFile(
  fileName: string,
  content: Buffer | string,
  mimeType = 'application/octet-stream',
) {
  return student.post('/attachments', buildUploadForm({ content, mimeType }, { fileName }));
}

test.each([
  ['a Windows program', WINDOWS_PROGRAM],
  ['an ELF program', buildBinary({ 0: '7f454c46020101' })],
  ['a Mach-O program', buildBinary({ 0: 'cffaedfe0c000001' })],
  ['a universal Mach-O program', buildBinary({ 0: 'cafebabe00000002' })],
  ['an installer with 512-byte sectors', buildCompoundFile(9, MSI_CLASS_ID)],
  ['an installer with 4,096-byte sectors', buildCompoundFile(12, MSI_CLASS_ID)],
  ['a JAR', buildZip('META-INF/MANIFEST.MF')],
  ['an APK', buildZip('classes.dex')],
])('refuses %s that is renamed notes.pdf', async (_description, content) => {
  const { status, body } = await postFile('notes.pdf', content, 'application/pdf');
  expect([status, body.error?.code]).toEqual([415, 'fileIsExecutable']);
});

test.each(['run.bat', 'RUN.CMD', 'notes.pdf.vbs', 'setup.exe. ', 'run.b\u202Eat'])(
  'refuses %j by its extension',
  async (fileName) => {
    expect((await postFile(fileName, 'echo hello', 'text/plain')).status).toBe(415);
  },
);

test('refuses a file by its declared type', async () => {
  expect((await postFile('notes.txt', 'hello', 'application/x-msdownload')).status).toBe(415);
});

test('stores nothing of a refused program', async () => {
  const initialFiles = await listStoredFiles(server);
  await postFile('notes.pdf', WINDOWS_PROGRAM);
  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

test.each([
  ['sort.py', 'text/x-python', 'def sort(items):\n    return sorted(items)\n'],
  ['run.sh', 'application/x-sh', '#!/bin/sh\npython3 sort.py\n'],
  ['app.js', 'text/javascript', '#!/usr/bin/env node\nconsole.log(1);\n'],
  ['twins.csv', 'text/csv', 'MZ,DZ\n0.85,0.42\n'],
  ['water.com', 'text/plain', '%chk=water.chk\n# HF/6-31G(d)\n'],
  ['exe', 'text/plain', 'A name with no extension'],
  ['essay.doc', 'application/msword', buildCompoundFile(9, WORD_CLASS_ID)],
  [
    'corrupt.doc',
    'application/msword',
    buildBinary({ 0: 'd0cf11e0a1b11ae1', 30: '0c', 48: 'ffffffff' }),
  ],
  ['java-project.zip', 'application/zip', buildZip('META-INF/MANIFEST.MF')],
  ['android-project.zip', 'application/zip', buildZip('app/build/classes.dex')],
  ['samples.zlib', 'application/zlib', buildBinary({ 0: '7801' })],
])('accepts the coursework %s as %s', async (fileName, mimeType, content) => {
  const { status, body } = await postFile(fileName, content, mimeType);
  expect([status, body.mimeType]).toEqual([201, mimeType]);
});
