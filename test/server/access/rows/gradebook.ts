import { targetResource, type AccessRow } from '../requests';
import { allowOnly, MEMBERS, TEACHER } from '../roles';

export const gradebookRows: AccessRow[] = [
  ['GET /forums/:id/gradebook', TEACHER, targetResource('forum')],
  ['GET /forums/:id/grades', MEMBERS, targetResource('forum')],
  ['GET /forums/:id/gradebook.csv', TEACHER, targetResource('forum')],
  ['POST /forums/:id/gradebook.csv/link', TEACHER, targetResource('forum')],
  ['GET /forums/:id/gradebook.xlsx', TEACHER, targetResource('forum')],
  ['POST /forums/:id/gradebook.xlsx/link', TEACHER, targetResource('forum')],
  ...['GET /posts/:id/answers.zip', 'POST /posts/:id/answers.zip/link'].flatMap(
    (endpoint): AccessRow[] => [
      [endpoint, TEACHER, targetResource('openAssignment')],
      [`${endpoint} after the end`, TEACHER, targetResource('endedAssignment')],
      [
        `${endpoint} of the lecturer`,
        allowOnly('lecturer', 'teacher'),
        targetResource('lecturerAssignment'),
      ],
    ],
  ),
];
