import { accountsMigration } from './001-accounts';
import { mailMigration } from './002-mail';
import { forumsMigration } from './003-forums';
import { filesMigration } from './004-files';
import { postsMigration } from './005-posts';
import { assignmentsMigration } from './006-assignments';
import { eventsMigration } from './007-events';
import { surveysMigration } from './008-surveys';
import { messagesMigration } from './009-messages';
import { rateLimitsMigration } from './010-rate-limits';
import { clusterMigration } from './011-cluster';
import { rosterMigration } from './012-roster';
import { extensionsMigration } from './013-extensions';
import { sealsMigration } from './014-seals';
import { moderationMigration } from './015-moderation';
import { searchMigration } from './016-search';
import { safetyMigration } from './017-safety';
import { questionsMigration } from './018-questions';
import { activityMigration } from './019-activity';
import { agendaMigration } from './020-agenda';

/** Applied in this order. */
export const migrations: { name: string; sql: string }[] = [
  accountsMigration,
  mailMigration,
  forumsMigration,
  filesMigration,
  postsMigration,
  assignmentsMigration,
  eventsMigration,
  surveysMigration,
  messagesMigration,
  rateLimitsMigration,
  clusterMigration,
  rosterMigration,
  extensionsMigration,
  sealsMigration,
  moderationMigration,
  searchMigration,
  safetyMigration,
  questionsMigration,
  activityMigration,
  agendaMigration,
];
