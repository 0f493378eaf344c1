import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildUploadForm } from './files';

/** The people in every file of test/fixtures/rosters. */
export const FIXTURE_PEOPLE = [
  { email: 'amoller@uni.example', name: 'Åse Møller', studentId: '00123' },
  { email: 'zberard@uni.example', name: 'Zoë Bérard', studentId: '00124' },
  { email: 'soneil@uni.example', name: "Sam O'Neil", studentId: '00125' },
];

export const ROSTER_FIXTURE_DIRECTORY = path.resolve('test/fixtures/rosters');

export function readRosterFixture(fileName: string) {
  return readFileSync(path.join(ROSTER_FIXTURE_DIRECTORY, fileName));
}

export function buildSheetForm(content: Buffer | string, fields: Record<string, string> = {}) {
  return buildUploadForm({ fileName: 'export.csv', mimeType: 'text/csv', content }, fields);
}
