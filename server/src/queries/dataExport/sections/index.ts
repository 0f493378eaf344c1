import type { ExportSection } from '../exportSection';
import { accountSections } from './accounts';
import { assignmentSections } from './assignments';
import { forumSections } from './forums';
import { messageSections } from './messages';
import { postSections } from './posts';

export const exportSections: ExportSection[] = [
  ...accountSections,
  ...forumSections,
  ...postSections,
  ...assignmentSections,
  ...messageSections,
];
