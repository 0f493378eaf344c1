import { stripMarkup } from '@quadside/rules/markup/syntax';
import { replaceMentions } from '@quadside/rules/mentions/format';
import { getPostTitle } from '@quadside/rules/posts/content';
import type { Post } from '@quadside/rules/posts/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { extractSearchTerms } from '../../services/searchTerms';

const upsertPostDocumentStatement = defineStatement(`
  INSERT INTO search_documents (post_id, forum_id, created_at, title, details, file_names, terms)
  VALUES ($1, $2, $3, $4, $5, $6, build_search_vector($2, $7))
  ON CONFLICT (post_id) WHERE post_id IS NOT NULL DO UPDATE
  SET title = excluded.title, details = excluded.details, file_names = excluded.file_names,
      terms = excluded.terms`);

const deletePostDocumentStatement = defineStatement(
  'DELETE FROM search_documents WHERE post_id = $1',
);

/** Returns the terms to index for the body of a post or a comment. */
export function extractBodyTerms(body: string): string[] {
  // An indexed name would outlive a rename or an erasure.
  return extractSearchTerms(replaceMentions(stripMarkup(body), () => ' '));
}

function listDetails({ event, survey }: Post): string[] {
  if (event?.location) return [event.location];
  return survey?.options.map(({ label }) => label) ?? [];
}

/** Brings the search document of `post` up to date, in the caller's transaction. */
export async function indexPost({ db }: Context, post: Post): Promise<void> {
  if (post.deleted) {
    await db.runStatement(deletePostDocumentStatement, [post.id]);
    return;
  }
  const title = getPostTitle(post) ?? '';
  const details = listDetails(post);
  const fileNames = post.attachments.map(({ fileName }) => fileName);
  const fieldTerms = extractSearchTerms([title, ...details, ...fileNames].join(' '));
  await db.runStatement(upsertPostDocumentStatement, [
    post.id,
    post.forumId,
    post.createdAt,
    title,
    details,
    fileNames,
    [...fieldTerms, ...extractBodyTerms(post.body)],
  ]);
}

/**
 * SQL for a CTE that indexes the comment which the CTE `source` wrote. `termsSql` is the parameter
 * that holds the result of extractBodyTerms.
 */
export function buildIndexCommentSql(source: string, termsSql: string): string {
  return `
    INSERT INTO search_documents (comment_id, forum_id, created_at, terms)
    SELECT ${source}.id, posts.forum_id, ${source}.created_at,
           build_search_vector(posts.forum_id, ${termsSql})
    FROM ${source} JOIN posts ON posts.id = ${source}.post_id
    ON CONFLICT (comment_id) WHERE comment_id IS NOT NULL DO UPDATE SET terms = excluded.terms`;
}
