import type { SampleFile } from '../../support/files';
import type { TestServer } from '../../support/testServer';
import { createStudent } from '../../support/users';

const BATCH_SIZE = 20;

/** Like `Promise.all` over `items.map`, with at most BATCH_SIZE requests in flight. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(...(await Promise.all(items.slice(start, start + BATCH_SIZE).map(mapItem))));
  }
  return results;
}

/** Creates students whose names sort in the order of their campus IDs, which have leading zeros. */
export function createCohort(server: TestServer, size: number) {
  const studentIds = Array.from({ length: size }, (_, index) => String(index + 1).padStart(5, '0'));
  return mapInBatches(studentIds, async (studentId) => ({
    ...(await createStudent(server, `Student ${studentId}`)),
    studentId,
  }));
}

type Cohort = Awaited<ReturnType<typeof createCohort>>;

function buildCsvFile(fileName: string, lines: string[]): SampleFile {
  return { fileName, mimeType: 'text/csv', content: Buffer.from(lines.join('\r\n')) };
}

export function buildCanvasRoster(students: Cohort) {
  return buildCsvFile('roster.csv', [
    'Student Name,Student ID,Student SIS ID,Email,Section Name',
    ...students.map(
      ({ name, studentId, email }, index) => `${name},${index},${studentId},${email},Lab A`,
    ),
  ]);
}

export function buildCanvasGradebook(
  students: Cohort,
  assignmentTitle: string,
  scoresByUserId = new Map<string, number>(),
) {
  return buildCsvFile('grades.csv', [
    `Student,ID,SIS User ID,Section,${assignmentTitle} (5012),Final Score`,
    '    Points Possible,,,,100.00,(read only)',
    ...students.map(
      ({ id, name, studentId }, index) =>
        `${name},${index},${studentId},Lab A,${scoresByUserId.get(id) ?? ''},`,
    ),
  ]);
}
