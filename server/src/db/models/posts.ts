import type { PostKind } from '@quadside/rules/posts/types';
import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

export interface PostRecord extends RecordOf<PostRecord> {
  id: CreationOptional<string>;
  forumId: string;
  authorId: string;
  anonymous: CreationOptional<boolean>;
  clientId: string | null;
  sequence: number;
  kind: PostKind;
  body: string;
  /** One line that stands for the post in the list of forums. */
  preview: CreationOptional<string>;
  hasAttachments: CreationOptional<boolean>;
  commentCount: CreationOptional<number>;
  isAnswered: CreationOptional<boolean>;
  sameQuestionCount: CreationOptional<number>;
  createdAt: Date;
  editedAt: Date | null;
  deleted: CreationOptional<boolean>;
  pinnedAt: CreationOptional<Date | null>;
  locked: CreationOptional<boolean>;
}

interface CommentRecord extends RecordOf<CommentRecord> {
  id: CreationOptional<string>;
  postId: string;
  authorId: string;
  anonymous: CreationOptional<boolean>;
  clientId: string | null;
  sequence: number;
  body: string;
  createdAt: Date;
  editedAt: Date | null;
  endorsed: CreationOptional<boolean>;
  accepted: CreationOptional<boolean>;
  helpfulCount: CreationOptional<number>;
}

export interface PostModels {
  Post: ModelStatic<PostRecord>;
  Comment: ModelStatic<CommentRecord>;
}

export function definePostModels(sequelize: Sequelize): PostModels {
  const authoredColumns = {
    authorId: DataTypes.UUID,
    anonymous: DataTypes.BOOLEAN,
    clientId: DataTypes.UUID,
    sequence: DataTypes.INTEGER,
    body: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    editedAt: DataTypes.DATE,
  };
  return {
    Post: sequelize.define<PostRecord>('post', {
      ...authoredColumns,
      id: createIdColumn(),
      forumId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      preview: DataTypes.TEXT,
      hasAttachments: DataTypes.BOOLEAN,
      commentCount: DataTypes.INTEGER,
      isAnswered: DataTypes.BOOLEAN,
      sameQuestionCount: DataTypes.INTEGER,
      deleted: DataTypes.BOOLEAN,
      pinnedAt: DataTypes.DATE,
      locked: DataTypes.BOOLEAN,
    }),
    Comment: sequelize.define<CommentRecord>('comment', {
      ...authoredColumns,
      id: createIdColumn(),
      postId: DataTypes.UUID,
      endorsed: DataTypes.BOOLEAN,
      accepted: DataTypes.BOOLEAN,
      helpfulCount: DataTypes.INTEGER,
    }),
  };
}
