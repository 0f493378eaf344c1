import type { AccessRow } from '../requests';
import { accountRows } from './accounts';
import { activityRows } from './activity';
import { agendaRows } from './agenda';
import { assignmentRows } from './assignments';
import { dataExportRows } from './dataExport';
import { eventRows } from './events';
import { extensionRows } from './extensions';
import { fileRows } from './files';
import { formulaRows } from './formulas';
import { forumRows } from './forums';
import { gradebookRows } from './gradebook';
import { messageRows } from './messages';
import { moderationRows } from './moderation';
import { operationRows } from './operations';
import { postRows } from './posts';
import { safetyRows } from './safety';
import { sealRows } from './seals';
import { searchRows } from './search';
import { sheetRows } from './sheets';
import { questionRows } from './questions';
import { rosterRows } from './roster';
import { surveyRows } from './surveys';

export const accessRows: AccessRow[] = [
  ...operationRows,
  ...accountRows,
  ...forumRows,
  ...rosterRows,
  ...postRows,
  ...questionRows,
  ...formulaRows,
  ...searchRows,
  ...moderationRows,
  ...eventRows,
  ...sheetRows,
  ...surveyRows,
  ...assignmentRows,
  ...sealRows,
  ...extensionRows,
  ...gradebookRows,
  ...dataExportRows,
  ...agendaRows,
  ...fileRows,
  ...messageRows,
  ...safetyRows,
  ...activityRows,
];
