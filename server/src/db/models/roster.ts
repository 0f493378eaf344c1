import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

export interface RosterEntryRecord extends RecordOf<RosterEntryRecord> {
  id: CreationOptional<string>;
  forumId: string;
  email: string;
  /** `closed` once the person has been a member, or their request has been rejected. */
  invitationState: 'open' | 'declined' | 'closed';
  createdAt: Date;
}

interface InvitationQuotaRecord extends RecordOf<InvitationQuotaRecord> {
  userId: string;
  mailCount: number;
}

export interface RosterModels {
  RosterEntry: ModelStatic<RosterEntryRecord>;
  InvitationQuota: ModelStatic<InvitationQuotaRecord>;
}

export function defineRosterModels(sequelize: Sequelize): RosterModels {
  return {
    RosterEntry: sequelize.define<RosterEntryRecord>('rosterEntry', {
      id: createIdColumn(),
      forumId: DataTypes.UUID,
      email: DataTypes.TEXT,
      invitationState: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    }),
    InvitationQuota: sequelize.define<InvitationQuotaRecord>(
      'invitationQuota',
      { userId: { type: DataTypes.UUID, primaryKey: true }, mailCount: DataTypes.INTEGER },
      { tableName: 'invitation_quotas' },
    ),
  };
}
