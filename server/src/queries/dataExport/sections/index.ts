import type { ExportSection } from '../exportSection';
import { accountSections } from './accounts';
import { activitySections } from './activity';
import { assignmentSections } from './assignments';
import { forumSections } from './forums';
import { messageSections } from './messages';
import { postSections } from './posts';
import { questionSections } from './questions';
import { safetySections } from './safety';

export const exportSections: ExportSection[] = [
  ...accountSections,
  ...forumSections,
  ...postSections,
  ...questionSections,
  ...assignmentSections,
  ...messageSections,
  ...activitySections,
  ...safetySections,
];
