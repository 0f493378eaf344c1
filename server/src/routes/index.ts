import type { Route } from '../http/defineRoute';
import { accountRoutes } from './accounts';
import { agendaRoutes } from './agenda';
import { archiveRoutes } from './archive';
import { assignmentRoutes } from './assignments';
import { campusGradebookRoutes } from './campusGradebook';
import { dataExportRoutes } from './dataExport';
import { eventRoutes } from './events';
import { extensionRoutes } from './extensions';
import { fileRoutes } from './files';
import { formulaRoutes } from './formulas';
import { forumRoutes } from './forums';
import { gradebookRoutes } from './gradebook';
import { gradingRoutes } from './grading';
import { healthRoutes } from './health';
import { membershipRoutes } from './memberships';
import { messageRoutes } from './messages';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { postRoutes } from './posts';
import { safetyRoutes } from './safety';
import { sealRoutes } from './seals';
import { searchRoutes } from './search';
import { questionRoutes } from './questions';
import { rosterRoutes } from './roster';
import { surveyRoutes } from './surveys';

export const allRoutes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...fileRoutes,
  ...forumRoutes,
  ...archiveRoutes,
  ...membershipRoutes,
  ...rosterRoutes,
  ...postRoutes,
  ...questionRoutes,
  ...formulaRoutes,
  ...searchRoutes,
  ...moderationRoutes,
  ...eventRoutes,
  ...surveyRoutes,
  ...assignmentRoutes,
  ...gradingRoutes,
  ...sealRoutes,
  ...extensionRoutes,
  ...gradebookRoutes,
  ...campusGradebookRoutes,
  ...dataExportRoutes,
  ...agendaRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...safetyRoutes,
];
