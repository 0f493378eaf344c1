import { buildSheetForm, readRosterFixture } from '../../../support/sheets';
import { target, type AccessRow } from '../requests';
import { TEACHER } from '../roles';

const content = readRosterFixture('moodle-gradebook.csv');

export const sheetRows: AccessRow[] = [
  ['POST /forums/:id/roster/preview', TEACHER, target('forum', buildSheetForm(content))],
];
