import { getTimeInDays } from '../../../support/assignments';
import { target, type AccessRow } from '../requests';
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
  ['POST /forums/:id/posts for an assignment', LECTURERS, target('forum', newAssignment)],
  ['PATCH /posts/:id of an assignment', TEACHER, target('openAssignment', changes)],
  ['POST /posts/:id/end', TEACHER, target('openAssignment')],
  ['GET /posts/:id/answer', refuseMembers(404, 'student'), target('openAssignment')],
  ['PUT /posts/:id/answer', { ...MEMBERS, teacher: 403 }, target('openAssignment', answer)],
  ['GET /posts/:id/answers', TEACHER, target('openAssignment')],
  ['GET /posts/:id/answers/statistics', TEACHER, target('openAssignment')],
  ['GET /posts/:id/missing-students', TEACHER, target('openAssignment')],
  ['POST /posts/:id/reminders', TEACHER, target('openAssignment')],
  ['PUT /posts/:id/score-hold', TEACHER, target('openAssignment')],
  ['DELETE /posts/:id/score-hold', TEACHER, target('openAssignment')],
  ['GET /answers/:id/grades', TEACHER, target('studentAnswer')],
  ['GET /answers/:id', STUDENT_AND_TEACHER, target('studentAnswer')],
  ['GET /answers/:id/versions', STUDENT_AND_TEACHER, target('studentAnswer')],
  ['PUT /answers/:id/grade', TEACHER, target('studentAnswer', grade)],

  [
    'PUT /posts/:id/answer after the end',
    { ...refuseMembers(409), teacher: 403 },
    target('endedAssignment', answer),
  ],
  ['GET /posts/:id/answers after the end', MEMBERS, target('endedAssignment')],
  ['GET /posts/:id/answers/statistics after the end', TEACHER, target('endedAssignment')],
  ['GET /posts/:id/missing-students after the end', TEACHER, target('endedAssignment')],
  ['GET /answers/:id after the end', MEMBERS, target('gradedAnswer')],
  ['GET /answers/:id/versions after the end', TEACHER, target('gradedAnswer')],
  [
    'PUT /answers/:id/grade with a stale revision',
    { ...TEACHER, teacher: 409 },
    target('gradedAnswer', grade),
  ],

  [
    'PUT /posts/:id/answer in the late period',
    { ...MEMBERS, student: 409, teacher: 403 },
    target('lateAssignment', answer),
  ],
  ['GET /posts/:id/answers in the late period', STUDENT_AND_TEACHER, target('lateAssignment')],
  ['GET /answers/:id in the late period', STUDENT_AND_TEACHER, target('lateAssignmentAnswer')],

  [
    'PATCH /posts/:id set by the lecturer',
    AUTHOR_AND_TEACHER,
    target('lecturerAssignment', changes),
  ],
  ['POST /posts/:id/end set by the lecturer', AUTHOR_AND_TEACHER, target('lecturerAssignment')],
  ['GET /posts/:id/answers set by the lecturer', AUTHOR_AND_TEACHER, target('lecturerAssignment')],
  [
    'PUT /answers/:id/grade set by the lecturer',
    AUTHOR_AND_TEACHER,
    target('lecturerAssignmentAnswer', grade),
  ],

  ['POST /posts/:id/end set by a former member', TEACHER, target('formerMemberAssignment')],
  ['GET /posts/:id/answers set by a former member', TEACHER, target('formerMemberAssignment')],
  [
    'PUT /posts/:id/answer set by a former member',
    { ...MEMBERS, teacher: 403 },
    target('formerMemberAssignment', answer),
  ],
  ['GET /answers/:id of a former member', TEACHER, target('formerMemberAnswer')],
  ['PUT /answers/:id/grade of a former member', TEACHER, target('formerMemberAnswer', grade)],
];
