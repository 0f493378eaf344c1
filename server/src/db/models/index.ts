import type { Sequelize } from 'sequelize';
import { defineAccountModels, type AccountModels } from './accounts';

export type Models = AccountModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAccountModels(sequelize),
  };
}
