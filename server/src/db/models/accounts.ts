import type { UserRole } from '@quadside/rules/accounts/types';
import type { Language } from '@quadside/rules/common/languages';
import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

export interface UserRecord extends RecordOf<UserRecord> {
  id: CreationOptional<string>;
  name: string;
  email: string;
  passwordHash: string;
  role: UserRole;
  avatarId: string | null;
  language: Language;
  createdAt: Date;
  deletionRequestedAt: Date | null;
}

interface SessionRecord extends RecordOf<SessionRecord> {
  id: CreationOptional<string>;
  tokenHash: string;
  userId: string;
  lastUsedAt: Date;
}

export interface AccountModels {
  User: ModelStatic<UserRecord>;
  Session: ModelStatic<SessionRecord>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  return {
    User: sequelize.define<UserRecord>('user', {
      id: createIdColumn(),
      name: DataTypes.TEXT,
      email: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      role: DataTypes.TEXT,
      avatarId: DataTypes.UUID,
      language: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      deletionRequestedAt: DataTypes.DATE,
    }),
    Session: sequelize.define<SessionRecord>('session', {
      id: createIdColumn(),
      tokenHash: DataTypes.TEXT,
      userId: DataTypes.UUID,
      lastUsedAt: DataTypes.DATE,
    }),
  };
}
