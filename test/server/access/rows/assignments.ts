import { getTimeInDays } from '../../../support/assignments';
import { targetResource, type AccessRow } from '../requests';
import { allowOnly, MEMBERS, refuseMembers, TEACHER } from '../roles';

const LECTURERS = allowOnly('lecturer', 'teacher', 'owner');
const AUTHOR_AND_TEACHER = allowOnly('lecturer', 'teacher');
const STUDENT_AND_TEACHER = allowOnly('student', 'teacher');

const newAssignment = {
  kind: 'assignment',
  body: 'Prove both lemmas.',
  assignment: { title: 'Problem set 5', dueAt: getTimeInDays(7), maxScore: 20 },
};
const changes = { assignment: { allowLate: true } };
const answer = { text: 'By induction on the path length.' };
const grade = { score: 70, feedback: 'Clearly argued.', revision: 1 };

export const assignmentRows: AccessRow[] = [
  ['POST /forums/:id/posts for an assignment', LECTURERS, targetResource('forum', newAssignment)],
  ['PATCH /posts/:id of an assignment', TEACHER, targetResource('openAssignment', changes)],
  ['POST /posts/:id/end', TEACHER, targetResource('openAssignment')],
  ['GET /posts/:id/answer', refuseMembers(404, 'student'), targetResource('openAssignment')],
  ['PUT /posts/:id/answer', { ...MEMBERS, teacher: 403 }, targetResource('openAssignment', answer)],
  ['GET /posts/:id/answers', TEACHER, targetResource('openAssignment')],
  ['GET /posts/:id/answers/statistics', TEACHER, targetResource('openAssignment')],
  ['GET /posts/:id/missing-students', TEACHER, targetResource('openAssignment')],
  ['POST /posts/:id/reminders', TEACHER, targetResource('openAssignment')],
  ['PUT /posts/:id/score-hold', TEACHER, targetResource('openAssignment')],
  ['DELETE /posts/:id/score-hold', TEACHER, targetResource('openAssignment')],
  ['GET /answers/:id/grades', TEACHER, targetResource('studentAnswer')],
  ['GET /answers/:id', STUDENT_AND_TEACHER, targetResource('studentAnswer')],
  ['GET /answers/:id/versions', STUDENT_AND_TEACHER, targetResource('studentAnswer')],
  ['PUT /answers/:id/grade', TEACHER, targetResource('studentAnswer', grade)],

  [
    'PUT /posts/:id/answer after the end',
    { ...refuseMembers(409), teacher: 403 },
    targetResource('endedAssignment', answer),
  ],
  ['GET /posts/:id/answers after the end', MEMBERS, targetResource('endedAssignment')],
  ['GET /posts/:id/answers/statistics after the end', TEACHER, targetResource('endedAssignment')],
  ['GET /posts/:id/missing-students after the end', TEACHER, targetResource('endedAssignment')],
  ['GET /answers/:id after the end', MEMBERS, targetResource('gradedAnswer')],
  ['GET /answers/:id/versions after the end', TEACHER, targetResource('gradedAnswer')],
  [
    'PUT /answers/:id/grade with a stale revision',
    { ...TEACHER, teacher: 409 },
    targetResource('gradedAnswer', grade),
  ],

  [
    'PUT /posts/:id/answer in the late period',
    { ...MEMBERS, student: 409, teacher: 403 },
    targetResource('lateAssignment', answer),
  ],
  [
    'GET /posts/:id/answers in the late period',
    STUDENT_AND_TEACHER,
    targetResource('lateAssignment'),
  ],
  [
    'GET /answers/:id in the late period',
    STUDENT_AND_TEACHER,
    targetResource('lateAssignmentAnswer'),
  ],

  [
    'PATCH /posts/:id set by the lecturer',
    AUTHOR_AND_TEACHER,
    targetResource('lecturerAssignment', changes),
  ],
  [
    'POST /posts/:id/end set by the lecturer',
    AUTHOR_AND_TEACHER,
    targetResource('lecturerAssignment'),
  ],
  [
    'GET /posts/:id/answers set by the lecturer',
    AUTHOR_AND_TEACHER,
    targetResource('lecturerAssignment'),
  ],
  [
    'PUT /answers/:id/grade set by the lecturer',
    AUTHOR_AND_TEACHER,
    targetResource('lecturerAssignmentAnswer', grade),
  ],

  ['POST /posts/:id/end set by a former member', TEACHER, targetResource('formerMemberAssignment')],
  [
    'GET /posts/:id/answers set by a former member',
    TEACHER,
    targetResource('formerMemberAssignment'),
  ],
  [
    'PUT /posts/:id/answer set by a former member',
    { ...MEMBERS, teacher: 403 },
    targetResource('formerMemberAssignment', answer),
  ],
  ['GET /answers/:id of a former member', TEACHER, targetResource('formerMemberAnswer')],
  [
    'PUT /answers/:id/grade of a former member',
    TEACHER,
    targetResource('formerMemberAnswer', grade),
  ],
];
