import type { Sequelize } from 'sequelize';
import { defineAccountModels, type AccountModels } from './accounts';
import { defineFileModels, type FileModels } from './files';
import { defineForumModels, type ForumModels } from './forums';
import { definePostModels, type PostModels } from './posts';

export type Models = AccountModels & ForumModels & FileModels & PostModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAccountModels(sequelize),
    ...defineForumModels(sequelize),
    ...defineFileModels(sequelize),
    ...definePostModels(sequelize),
  };
}
