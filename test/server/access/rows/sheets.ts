import { buildSheetForm, readRosterFixture } from '../../../support/sheets';
import { targetResource, type AccessRow } from '../requests';
import { TEACHER } from '../roles';

const content = readRosterFixture('moodle-gradebook.csv');

export const sheetRows: AccessRow[] = [
  ['POST /forums/:id/roster/preview', TEACHER, targetResource('forum', buildSheetForm(content))],
  [
    'POST /forums/:id/gradebook/fill-in/preview',
    TEACHER,
    targetResource('forum', buildSheetForm(content)),
  ],
  [
    'POST /forums/:id/gradebook/fill-in',
    TEACHER,
    ({ forum, endedAssignment }) => ({
      params: { id: forum.id },
      body: buildSheetForm(content, {
        pairs: JSON.stringify([{ postId: endedAssignment.id, columnIndex: 6 }]),
      }),
    }),
  ],
];
