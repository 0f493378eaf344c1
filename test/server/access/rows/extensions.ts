import { getTimeInDays } from '../../../support/assignments';
import { targetResource, type AccessRow, type BuildRequest } from '../requests';
import { allowOnly, MEMBERS, TEACHER } from '../roles';
import type { Scene } from '../scene';

const AUTHOR_AND_TEACHER = allowOnly('lecturer', 'teacher');

const grant = { dueAt: getTimeInDays(6) };
const request = { dueAt: getTimeInDays(7), reason: 'My laptop was stolen.' };

function targetStudent(postName: keyof Scene, body?: object): BuildRequest {
  return (scene) => ({ params: { id: scene[postName].id, userId: scene.student.id }, body });
}

export const extensionRows: AccessRow[] = [
  ['GET /posts/:id/extensions', TEACHER, targetResource('openAssignment')],
  ['GET /posts/:id/extension-summary', TEACHER, targetResource('openAssignment')],
  [
    'GET /posts/:id/extensions/:userId',
    allowOnly('student', 'teacher'),
    targetStudent('openAssignment'),
  ],
  ['PUT /posts/:id/extensions/:userId', TEACHER, targetStudent('openAssignment', grant)],
  ['DELETE /posts/:id/extensions/:userId', TEACHER, targetStudent('openAssignment')],
  ['POST /posts/:id/extensions/:userId/decline', TEACHER, targetStudent('openAssignment')],
  [
    'PUT /posts/:id/extension-request',
    { ...MEMBERS, teacher: 403 },
    targetResource('openAssignment', request),
  ],
  [
    'GET /posts/:id/extensions set by the lecturer',
    AUTHOR_AND_TEACHER,
    targetResource('lecturerAssignment'),
  ],
  [
    'PUT /posts/:id/extensions/:userId set by the lecturer',
    AUTHOR_AND_TEACHER,
    targetStudent('lecturerAssignment', grant),
  ],
];
