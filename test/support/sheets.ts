import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createAssignment, gradeAnswer, handInAnswer } from './assignments';
import { buildUploadForm } from './files';
import { addMembers, createClass } from './forums';
import { importRoster } from './roster';
import type { TestServer } from './testServer';
import { createLecturer, createUser } from './users';

/** The people in every file of test/fixtures/rosters. */
export const FIXTURE_PEOPLE = [
  { email: 'amoller@uni.example', name: 'Åse Møller', studentId: '00123' },
  { email: 'zberard@uni.example', name: 'Zoë Bérard', studentId: '00124' },
  { email: 'soneil@uni.example', name: "Sam O'Neil", studentId: '00125' },
];

export const ROSTER_FIXTURE_DIRECTORY = path.resolve('test/fixtures/rosters');

export const ROSTER_FIXTURE_NAMES = readdirSync(ROSTER_FIXTURE_DIRECTORY).filter(
  (name) => !name.startsWith('.'),
);

export function readRosterFixture(fileName: string) {
  return readFileSync(path.join(ROSTER_FIXTURE_DIRECTORY, fileName));
}

export function buildSheetForm(content: Buffer | string, fields: Record<string, string> = {}) {
  return buildUploadForm({ fileName: 'export.csv', mimeType: 'text/csv', content }, fields);
}

/** A class of FIXTURE_PEOPLE, who each answered "Homework 1". A null score stays ungraded. */
export async function createGradedFixtureClass(
  server: TestServer,
  scores: (number | null)[],
  people = FIXTURE_PEOPLE,
) {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const students = await Promise.all(
    people.map(({ name, email }) => createUser(server, { name, email, role: 'student' })),
  );
  await addMembers(lecturer, forum, ...students);
  await importRoster(lecturer, forum, people);
  const post = await createAssignment(lecturer, forum, { title: 'Homework 1' });
  for (const [index, score] of scores.entries()) {
    const answer = await handInAnswer(students[index], post);
    if (score !== null) await gradeAnswer(lecturer, answer, { score });
  }
  return { lecturer, forum, post, students };
}
