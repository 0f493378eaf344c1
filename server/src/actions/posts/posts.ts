import { canModerate } from '@quadside/rules/forums/permissions';
import { hasRequiredAttachments, hasRequiredContent } from '@quadside/rules/posts/content';
import { canCreatePost, canDeleteContent, canEditContent } from '@quadside/rules/posts/permissions';
import type { NewPost, PostChanges } from '@quadside/rules/posts/schemas';
import { POST_KINDS, type Post } from '@quadside/rules/posts/types';
import { lockForumAsMember } from '../../access/forums';
import { loadPostAccess, lockPost, type PostAccess } from '../../access/posts';
import type { UserContext } from '../../context';
import type { PostRecord } from '../../db/models/posts';
import { InvalidInputError, RequestError } from '../../errors';
import { getPost } from '../../queries/posts/posts';
import { claimAttachments } from '../files/claimAttachments';
import { buildStoredBody, buildStoredPreview } from '../mentions/storedText';
import { indexPost } from '../search/indexDocuments';
import { assertAnonymityAllowed } from '../questions/anonymity';
import {
  replaceFileNames,
  replaceImages,
  runWithStrippedImages,
  type StrippedImage,
} from '../questions/anonymousFiles';
import { recordMentions, recordNewPost } from '../activity/recordActivity';
import { publishNewPost, publishPostChange } from './postEvents';
import { postKindActions } from './postKinds';

/** Reads the written post back, and stores the preview and search terms of its new content. */
async function updateDerivedContent(context: UserContext, record: PostRecord): Promise<Post> {
  const post = await getPost(context, record.id);
  await record.update({ preview: buildStoredPreview(post) });
  await indexPost(context, post);
  return post;
}

async function finishChange(context: UserContext, record: PostRecord): Promise<Post> {
  const post = await updateDerivedContent(context, record);
  await publishPostChange(context, post.id);
  return post;
}

async function setAttachments(
  context: UserContext,
  record: PostRecord,
  attachmentIds: string[],
  strippedImages: StrippedImage[] = [],
): Promise<void> {
  await claimAttachments(context, { type: 'post', id: record.id }, attachmentIds);
  await replaceImages(context, strippedImages);
  if (record.anonymous) await replaceFileNames(context, attachmentIds);
  await record.update({ hasAttachments: attachmentIds.length > 0 });
}

export async function createPost(
  context: UserContext,
  forumId: string,
  input: NewPost,
): Promise<Post> {
  const { db, now, viewer } = context;
  const { kind, body = '', attachmentIds = [], clientId = null, anonymous = false } = input;
  return runWithStrippedImages(context, anonymous ? attachmentIds : [], async (images) => {
    // The lock makes posts commit in sequence order, with no gaps; unread counts rely on both.
    const { forum, membership } = await lockForumAsMember(context, forumId);
    if (!canCreatePost(kind, viewer.role, forum.type)) {
      throw new RequestError(403, 'postKindNotAllowed');
    }
    const identity = { forumId, authorId: viewer.id, clientId };
    const existingRecord = clientId && (await db.models.Post.findOne({ where: identity }));
    if (existingRecord) return getPost(context, existingRecord.id);
    if (anonymous) assertAnonymityAllowed(forum, kind);

    const sequence = forum.lastPostSequence + 1;
    await forum.update({ lastPostSequence: sequence });
    const record = await db.models.Post.create({
      ...identity,
      sequence,
      kind,
      anonymous,
      body: await buildStoredBody(context, forumId, body),
      createdAt: now,
    });
    await postKindActions[kind]?.insert(context, { post: record, membership }, input);
    if (attachmentIds.length > 0) await setAttachments(context, record, attachmentIds, images);
    await recordNewPost(context, record);
    await publishNewPost(context, record.id, forum.name);
    return updateDerivedContent(context, record);
  });
}

function canApplyChanges(
  { viewer }: UserContext,
  access: PostAccess,
  changes: PostChanges,
): boolean {
  if (canEditContent(viewer.id, access.post.authorId)) return true;
  if (changes.body !== undefined || changes.attachmentIds !== undefined) return false;
  return postKindActions[access.post.kind]?.canManage?.(access) ?? false;
}

function assertValidChanges(record: PostRecord, changes: PostChanges): void {
  const otherKind = POST_KINDS.find((kind) => kind !== record.kind && kind in changes);
  if (otherKind) throw new InvalidInputError({ [otherKind]: { code: 'wrongPostKind' } });

  const { body = record.body, attachmentIds } = changes;
  const hasAttachments = attachmentIds ? attachmentIds.length > 0 : record.hasAttachments;
  if (!hasRequiredContent(record.kind, body, hasAttachments)) {
    throw new InvalidInputError({ body: { code: 'postEmpty' } });
  }
  if (!hasRequiredAttachments(record.kind, hasAttachments)) {
    throw new InvalidInputError({ attachmentIds: { code: 'mediaEmpty' } });
  }
}

export async function updatePost(
  context: UserContext,
  postId: string,
  changes: PostChanges,
): Promise<Post> {
  const access = await loadPostAccess(context, postId);
  if (!canApplyChanges(context, access, changes)) throw new RequestError(403, 'forbidden');
  const anonymousFileIds = access.post.anonymous ? (changes.attachmentIds ?? []) : [];

  return runWithStrippedImages(context, anonymousFileIds, async (images) => {
    const record = await lockPost(context, postId);
    if (record.deleted) throw new RequestError(409, 'postRemoved');
    assertValidChanges(record, changes);

    if (Object.keys(changes).length > 0) {
      const newBody = changes.body ?? record.body;
      const body = await buildStoredBody(context, record.forumId, newBody, record.body);
      await record.update({ body, editedAt: context.now });
    }
    if (record.kind in changes) {
      await postKindActions[record.kind]?.update(context, access, changes);
    }
    if (changes.attachmentIds) await setAttachments(context, record, changes.attachmentIds, images);
    if (changes.body)
      await recordMentions(context, { forumId: record.forumId, postId }, record.body);
    return finishChange(context, record);
  });
}

/** Erases a post's text, files and comments. The row stays, to be shown as "Post removed". */
export async function removePost(context: UserContext, postId: string): Promise<Post> {
  const { db, viewer } = context;
  const access = await loadPostAccess(context, postId);
  if (!canDeleteContent(viewer.id, access.post.authorId, canModerate(access.membership))) {
    throw new RequestError(403, 'forbidden');
  }

  return db.runTransaction(async () => {
    const record = await lockPost(context, postId);
    if (record.deleted) return getPost(context, postId);

    await record.update({
      deleted: true,
      body: '',
      commentCount: 0,
      pinnedAt: null,
      locked: false,
      editedAt: null,
    });
    await db.models.Comment.destroy({ where: { postId } });
    await postKindActions[record.kind]?.remove(context, access);
    await setAttachments(context, record, []);
    return finishChange(context, record);
  });
}
