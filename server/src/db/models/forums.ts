import type {
  ForumType,
  ForumVisibility,
  MembershipRole,
  MembershipStatus,
} from '@quadside/rules/forums/types';
import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

export interface ForumRecord extends RecordOf<ForumRecord> {
  id: CreationOptional<string>;
  type: ForumType;
  name: string;
  description: string;
  courseCode: string | null;
  visibility: ForumVisibility;
  joinCode: string;
  ownerId: string;
  creatorId: string | null;
  clientId: string | null;
  memberCount: CreationOptional<number>;
  requestCount: CreationOptional<number>;
  lastPostSequence: CreationOptional<number>;
  createdAt: Date;
  archivedAt: CreationOptional<Date | null>;
  allowsAnonymous: CreationOptional<boolean>;
}

export interface MembershipRecord extends RecordOf<MembershipRecord> {
  forumId: string;
  userId: string;
  status: MembershipStatus;
  role: CreationOptional<MembershipRole>;
  teaches: CreationOptional<boolean>;
  /** Set when another member removes this one, and cleared by the next approval. */
  needsApproval: CreationOptional<boolean>;
  /** A lecturer who joined a public class, until a teacher decides whether they teach it. */
  isNewLecturer: CreationOptional<boolean>;
  /** While the status is pending, the time of the request. */
  joinedAt: Date;
  lastReadSequence: CreationOptional<number>;
  lastReadAt: Date | null;
  muted: CreationOptional<boolean>;
}

export interface ForumModels {
  Forum: ModelStatic<ForumRecord>;
  Membership: ModelStatic<MembershipRecord>;
}

export function defineForumModels(sequelize: Sequelize): ForumModels {
  return {
    Forum: sequelize.define<ForumRecord>(
      'forum',
      {
        id: createIdColumn(),
        type: DataTypes.TEXT,
        name: DataTypes.TEXT,
        description: DataTypes.TEXT,
        courseCode: DataTypes.TEXT,
        visibility: DataTypes.TEXT,
        joinCode: DataTypes.TEXT,
        ownerId: DataTypes.UUID,
        creatorId: DataTypes.UUID,
        clientId: DataTypes.UUID,
        memberCount: DataTypes.INTEGER,
        requestCount: DataTypes.INTEGER,
        lastPostSequence: DataTypes.INTEGER,
        createdAt: DataTypes.DATE,
        archivedAt: DataTypes.DATE,
        allowsAnonymous: DataTypes.BOOLEAN,
      },
      { tableName: 'forums' },
    ),
    Membership: sequelize.define<MembershipRecord>('membership', {
      forumId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      status: DataTypes.TEXT,
      role: DataTypes.TEXT,
      teaches: DataTypes.BOOLEAN,
      needsApproval: DataTypes.BOOLEAN,
      isNewLecturer: DataTypes.BOOLEAN,
      joinedAt: DataTypes.DATE,
      lastReadSequence: DataTypes.INTEGER,
      lastReadAt: DataTypes.DATE,
      muted: DataTypes.BOOLEAN,
    }),
  };
}
