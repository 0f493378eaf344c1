import type { Comment, Post } from '@quadside/rules/posts/types';
import { canMarkContent } from '@quadside/rules/questions/permissions';
import { loadCommentAccess, loadPostAccess } from '../../access/posts';
import { assertLiveQuestion } from '../../access/questions';
import type { Context, UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { RequestError } from '../../errors';
import type { AuthoredTable } from '../../queries/posts/authors';
import { getComment } from '../../queries/posts/comments';
import { getPost } from '../../queries/posts/posts';
import { publishHelpfulCount, publishQuestionChange } from './questionEvents';

/** Each statement takes the user's id as `$1`, and a write takes the target's id as `$2`. */
type MarkStatements = Record<'insert' | 'delete' | 'selectTargets', Statement<{ id: string }>>;

function defineMarkStatements(
  table: string,
  targetColumn: string,
  targetTable: AuthoredTable,
): MarkStatements {
  const lockTargetSql = `SELECT id FROM ${targetTable} WHERE id = $2 FOR NO KEY UPDATE`;
  return {
    insert: defineStatement(`
      INSERT INTO ${table} (user_id, ${targetColumn})
      SELECT $1, id FROM (${lockTargetSql}) AS target
      ON CONFLICT DO NOTHING`),
    delete: defineStatement(`
      DELETE FROM ${table} WHERE user_id = $1 AND ${targetColumn} = (${lockTargetSql})`),
    selectTargets: defineStatement(`SELECT ${targetColumn} AS id FROM ${table} WHERE user_id = $1`),
  };
}

const sameQuestionStatements = defineMarkStatements('same_question_marks', 'post_id', 'posts');
const helpfulStatements = defineMarkStatements('helpful_marks', 'comment_id', 'comments');

async function setMark(
  { db, viewer }: UserContext,
  statements: MarkStatements,
  target: { id: string; authorId: string },
  isMarked: boolean,
): Promise<void> {
  if (!canMarkContent(viewer.id, target.authorId)) throw new RequestError(403, 'ownContentMark');
  await db.runStatement(isMarked ? statements.insert : statements.delete, [viewer.id, target.id]);
}

export async function setSameQuestion(
  context: UserContext,
  postId: string,
  isMarked: boolean,
): Promise<Post> {
  const { post } = await loadPostAccess(context, postId);
  assertLiveQuestion(post);
  await setMark(context, sameQuestionStatements, post, isMarked);
  publishQuestionChange(context, postId);
  return getPost(context, postId);
}

export async function setHelpful(
  context: UserContext,
  commentId: string,
  isMarked: boolean,
): Promise<Comment> {
  const { post, comment } = await loadCommentAccess(context, commentId);
  assertLiveQuestion(post);
  await setMark(context, helpfulStatements, comment, isMarked);
  publishHelpfulCount(context, post.forumId, commentId);
  return getComment(context, commentId);
}

/** Deletes one mark at a time, so that it never holds two locks. */
export async function eraseMarks({ db }: Context, user: { id: string }): Promise<void> {
  for (const statements of [sameQuestionStatements, helpfulStatements]) {
    const targets = await db.runStatement(statements.selectTargets, [user.id]);
    for (const { id } of targets) await db.runStatement(statements.delete, [user.id, id]);
  }
}
