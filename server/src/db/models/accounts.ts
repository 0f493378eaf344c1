import type { UserRole, VerificationPurpose } from '@quadside/rules/accounts/types';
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
  suspendedAt: Date | null;
  deletionRequestedAt: Date | null;
  /** When the final run of the erasure job completed. */
  erasedAt: Date | null;
}

interface SessionRecord extends RecordOf<SessionRecord> {
  id: CreationOptional<string>;
  tokenHash: string;
  userId: string;
  lastUsedAt: Date;
}

/** A sign-up or password reset that waits for its mailed code. */
export interface VerificationRecord extends RecordOf<VerificationRecord> {
  id: CreationOptional<string>;
  ticketHash: string;
  purpose: VerificationPurpose;
  email: string;
  /** The account that a sign-up creates once it is confirmed. */
  pendingAccount: Pick<UserRecord, 'name' | 'role' | 'passwordHash'> | null;
  /** Null when no code is valid, in which case every guess is reported as incorrect. */
  codeHash: string | null;
  attemptCount: CreationOptional<number>;
  expiresAt: CreationOptional<Date>;
}

export interface AccountModels {
  User: ModelStatic<UserRecord>;
  Session: ModelStatic<SessionRecord>;
  Verification: ModelStatic<VerificationRecord>;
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
      suspendedAt: DataTypes.DATE,
      deletionRequestedAt: DataTypes.DATE,
      erasedAt: DataTypes.DATE,
    }),
    Session: sequelize.define<SessionRecord>('session', {
      id: createIdColumn(),
      tokenHash: DataTypes.TEXT,
      userId: DataTypes.UUID,
      lastUsedAt: DataTypes.DATE,
    }),
    Verification: sequelize.define<VerificationRecord>('verification', {
      id: createIdColumn(),
      ticketHash: DataTypes.TEXT,
      purpose: DataTypes.TEXT,
      email: DataTypes.TEXT,
      pendingAccount: DataTypes.JSONB,
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
  };
}
