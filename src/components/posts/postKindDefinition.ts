import type { PostChanges } from '@quadside/rules/posts/schemas';
import type { Post, PostKind } from '@quadside/rules/posts/types';
import type { i18n as I18n } from 'i18next';
import type { ComponentType } from 'react';
import type { Form } from '../../hooks/useForm';
import type { ApiError } from '../../services/apiError';
import type { DraftAttachment } from '../../utils/draftAttachments';
import type { useConfirmation } from '../ui/Confirmation';

/**
 * The composer's form. Each kind adds one key, named after the kind, by declaration merging, so
 * that a field's name equals its path in the request: `assignment.title`.
 */
export interface ComposerValues {
  kind: PostKind;
  body: string;
  attachments: DraftAttachment[];
}

export interface ComposerFieldsProps {
  form: Form<ComposerValues>;
  forumId: string;
  /** Undefined for a new post. */
  editedPost?: Post;
}

interface RefusedEdit {
  error: ApiError;
  changes: PostChanges;
  confirm: ReturnType<typeof useConfirmation>;
  i18n: I18n;
}

/** What a kind adds to the composer, the feed and the post screen. */
export interface PostKindDefinition {
  /** Returns the kind's key of the form, filled from `editedPost` if that is of this kind. */
  getInitialValues?(editedPost?: Post): Partial<ComposerValues>;
  /**
   * Returns the kind's part of the request, before validation. Applied to the initial values of a
   * post, it must reproduce the request that created the post.
   */
  buildRequestPart?(values: ComposerValues): unknown;
  /** Whether the viewer may edit the kind's fields of a post that someone else wrote. */
  canManage?(post: Post): boolean;
  FieldsAboveBody?: ComponentType<ComposerFieldsProps>;
  FieldsBelowBody?: ComponentType<ComposerFieldsProps>;
  /**
   * Returns undefined to have the error shown. Otherwise resolves to the changes to send instead,
   * or to null if the user declines.
   */
  resolveRefusedEdit?(refusal: RefusedEdit): Promise<PostChanges | null> | undefined;

  // These components also receive removed posts.
  /** Under the text of a feed row. */
  FeedEmbed?: ComponentType<{ post: Post; onOpen: () => void }>;
  /** In the action strip, both in the feed and on the post screen. */
  StripActions?: ComponentType<{ post: Post }>;
  /** Replaces the author's tag on the post screen. */
  DetailStatus?: ComponentType<{ post: Post }>;
  /** Between the post and its comments, in a column that has the gutter and a gap. */
  DetailSection?: ComponentType<{ post: Post }>;
}
