import type { Sequelize } from 'sequelize';
import { defineAccountModels, type AccountModels } from './accounts';
import { defineAgendaModels, type AgendaModels } from './agenda';
import { defineAssignmentModels, type AssignmentModels } from './assignments';
import { defineEventModels, type EventModels } from './events';
import { defineExtensionModels, type ExtensionModels } from './extensions';
import { defineFileModels, type FileModels } from './files';
import { defineForumModels, type ForumModels } from './forums';
import { definePostModels, type PostModels } from './posts';
import { defineMailModels, type MailModels } from './mail';
import { defineSealModels, type SealModels } from './seals';
import { defineRosterModels, type RosterModels } from './roster';
import { defineSurveyModels, type SurveyModels } from './surveys';

export type Models = AccountModels &
  MailModels &
  ForumModels &
  FileModels &
  PostModels &
  AgendaModels &
  EventModels &
  SealModels &
  RosterModels &
  SurveyModels &
  ExtensionModels &
  AssignmentModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAccountModels(sequelize),
    ...defineMailModels(sequelize),
    ...defineForumModels(sequelize),
    ...defineFileModels(sequelize),
    ...definePostModels(sequelize),
    ...defineAgendaModels(sequelize),
    ...defineEventModels(sequelize),
    ...defineSealModels(sequelize),
    ...defineRosterModels(sequelize),
    ...defineSurveyModels(sequelize),
    ...defineAssignmentModels(sequelize),
    ...defineExtensionModels(sequelize),
  };
}
