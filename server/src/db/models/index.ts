import type { Sequelize } from 'sequelize';
import { defineAccountModels, type AccountModels } from './accounts';
import { defineForumModels, type ForumModels } from './forums';

export type Models = AccountModels & ForumModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAccountModels(sequelize),
    ...defineForumModels(sequelize),
  };
}
