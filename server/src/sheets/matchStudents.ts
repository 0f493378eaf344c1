import type { MatchReport, UnmatchedRow } from '@quadside/rules/sheets/fillIn';
import type { CampusGradebook } from './campusGradebook';
import type { DelimitedRow } from './delimitedText';
import { completeAddress, type SheetPerson } from './people';

export interface ClassStudent {
  id: string;
  name: string;
  email: string | null;
  studentId: string | null;
  /** One for each assignment of the gradebook, in its order. */
  scores: (number | null)[];
}

export interface StudentMatch {
  row: DelimitedRow;
  student: ClassStudent;
}

type MatchPerson = (person: SheetPerson) => ClassStudent | UnmatchedRow['reason'];

/** Spreadsheets drop leading zeros, so 00123 and 123 are one student ID. */
function getStudentIdKey(studentId: string): string {
  return studentId.toLowerCase().replace(/^0+(?=.)/, '');
}

function groupByStudentId<Item extends { studentId: string | null }>(
  items: Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (!item.studentId) continue;
    const key = getStudentIdKey(item.studentId);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

function createMatcher(
  { people, columnCount }: CampusGradebook,
  students: ClassStudent[],
  domain: string | undefined,
): MatchPerson {
  const studentsByEmail = new Map(students.map((student) => [student.email, student]));
  const studentsById = groupByStudentId(students);
  const peopleById = groupByStudentId(people);
  const listedEmails = new Set<string | null>(
    people.map(({ address }) => completeAddress(address, domain)),
  );

  return ({ row, address, studentId }) => {
    if (row.cells.slice(columnCount).some(Boolean)) return 'misaligned';
    const key = getStudentIdKey(studentId);
    const idMatches = studentsById.get(key) ?? [];
    const [idMatch] = idMatches;
    const emailMatch = studentsByEmail.get(completeAddress(address, domain));
    if (emailMatch) return !idMatch || idMatches.includes(emailMatch) ? emailMatch : 'conflict';
    if (!idMatch) return 'unknown';
    const isUnique = idMatches.length === 1 && peopleById.get(key)?.length === 1;
    return isUnique && !listedEmails.has(idMatch.email) ? idMatch : 'conflict';
  };
}

/** Matches by address or student ID, and never by name. */
export function matchStudents(
  gradebook: CampusGradebook,
  students: ClassStudent[],
  domain: string | undefined,
): { matches: StudentMatch[]; report: MatchReport } {
  const matchPerson = createMatcher(gradebook, students, domain);
  const matches: StudentMatch[] = [];
  const unmatchedRows: UnmatchedRow[] = [];
  for (const person of gradebook.people) {
    const { row, name, address, studentId } = person;
    const result = matchPerson(person);
    if (typeof result === 'string') {
      const identifier = address || studentId;
      unmatchedRows.push({ rowNumber: row.rowNumber, name, identifier, reason: result });
    } else {
      matches.push({ row, student: result });
    }
  }
  const matchedStudents = new Set(matches.map(({ student }) => student));
  const unmatchedStudents = students
    .filter((student) => !matchedStudents.has(student))
    .map(({ id, name, email }) => ({ id, name, email }));
  return {
    matches,
    report: { matchedCount: matchedStudents.size, unmatchedRows, unmatchedStudents },
  };
}
