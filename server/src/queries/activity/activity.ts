import {
  MAX_UNSEEN_ACTIVITY_COUNT,
  type Activity,
  type UnseenActivity,
} from '@quadside/rules/activity/types';
import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import { VISIBLE_ACTIVITY } from '../../access/activity';
import { selectParticipation } from '../../access/assignments';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import {
  getActivityPath,
  presentActivity,
  type ActivityRow,
  type ActivityTarget,
} from '../../presenters/activity';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { joinAuthor, selectAuthorColumns, type AuthoredTable } from '../posts/authors';

const TARGET_COLUMNS = `
  activities.id, activities.kind, activities.forum_id AS "forumId", activities.post_id AS "postId"`;

const NEWEST_FIRST = 'ORDER BY activities.created_at DESC, activities.id DESC';

function selectContent(table: AuthoredTable, idSql: string): string {
  return `(
    SELECT to_json(content) FROM (
      SELECT expand_mentions(${table}.body) AS body, ${selectAuthorColumns(table)}
      FROM ${table} ${joinAuthor(table)} WHERE ${table}.id = ${idSql}
    ) AS content
  )`;
}

/** SQL for the visible rows of `source` as ActivityRow. Further conditions follow with AND. */
export function selectActivity(source: string): string {
  return `
    SELECT ${TARGET_COLUMNS}, activities.user_id AS "userId", activities.seen,
           activities.created_at AS "createdAt", actor.name AS "actorName",
           expand_mentions(posts.preview) AS "postPreview", activities.comment_id AS "commentId",
           (SELECT name FROM forums WHERE id = activities.forum_id) AS "forumName",
           (SELECT language FROM users WHERE id = activities.user_id) AS language,
           (SELECT time_zone FROM users WHERE id = activities.user_id) AS "timeZone",
           (SELECT ARRAY[starts_at, ends_at] FROM events WHERE post_id = posts.id) AS "eventTimes",
           CASE WHEN assignments.post_id IS NOT NULL
             THEN ${selectParticipation('viewer_membership')} END AS participation,
           CASE WHEN activities.comment_id IS NOT NULL
             THEN ${selectContent('comments', 'activities.comment_id')}
             WHEN activities.kind = 'mention' THEN ${selectContent('posts', 'activities.post_id')}
           END AS content
    FROM ${source} AS activities ${VISIBLE_ACTIVITY}`;
}

const selectPageStatement = defineStatement<ActivityRow>(`
  ${selectActivity('activities')}
    AND activities.user_id = $1 AND (activities.created_at, activities.id) < ($2, $3)
  ${NEWEST_FIRST} LIMIT $4`);

const selectUnseenStatement = defineStatement<ActivityTarget>(`
  SELECT ${TARGET_COLUMNS} FROM activities ${VISIBLE_ACTIVITY}
    AND activities.user_id = $1 AND NOT activities.seen
  ${NEWEST_FIRST} LIMIT ${MAX_UNSEEN_ACTIVITY_COUNT}`);

const selectUnseenAfterStatement = defineStatement<ActivityRow>(`
  ${selectActivity('activities')}
    AND activities.user_id = $1 AND NOT activities.seen AND activities.created_at > $2
  ${NEWEST_FIRST} LIMIT ${MAX_UNSEEN_ACTIVITY_COUNT}`);

export async function listActivity(
  context: UserContext,
  query: PageQuery,
): Promise<Page<Activity>> {
  const request = parsePageRequest(query, ['timestamp', 'uuid']);
  const afterKey = request.afterKey ?? [KEY_BOUNDS.maxTimestamp, KEY_BOUNDS.minUuid];
  const values = [context.viewer.id, ...afterKey, request.rowLimit];
  return buildPage(
    await context.db.runStatement(selectPageStatement, values),
    request,
    (row) => [row.createdAt, row.id],
    (row) => presentActivity(context, row),
  );
}

export async function getUnseenActivity({ db, viewer }: UserContext): Promise<UnseenActivity> {
  const rows = await db.runStatement(selectUnseenStatement, [viewer.id]);
  return { items: rows.map((row) => ({ id: row.id, path: getActivityPath(row) })) };
}

export async function listUnseenActivityAfter(
  context: UserContext,
  after: string,
): Promise<Activity[]> {
  const rows = await context.db.runStatement(selectUnseenAfterStatement, [
    context.viewer.id,
    after,
  ]);
  return rows.map((row) => presentActivity(context, row));
}
