import { target, type AccessRow } from '../requests';
import { allowOnly, MEMBERS, TEACHER } from '../roles';

export const gradebookRows: AccessRow[] = [
  ['GET /forums/:id/gradebook', TEACHER, target('forum')],
  ['GET /forums/:id/grades', MEMBERS, target('forum')],
  ['GET /forums/:id/gradebook.csv', TEACHER, target('forum')],
  ['POST /forums/:id/gradebook.csv/link', TEACHER, target('forum')],
  ['GET /forums/:id/gradebook.xlsx', TEACHER, target('forum')],
  ['POST /forums/:id/gradebook.xlsx/link', TEACHER, target('forum')],
  ...['GET /posts/:id/answers.zip', 'POST /posts/:id/answers.zip/link'].flatMap(
    (endpoint): AccessRow[] => [
      [endpoint, TEACHER, target('openAssignment')],
      [`${endpoint} after the end`, TEACHER, target('endedAssignment')],
      [
        `${endpoint} of the lecturer`,
        allowOnly('lecturer', 'teacher'),
        target('lecturerAssignment'),
      ],
    ],
  ),
];
