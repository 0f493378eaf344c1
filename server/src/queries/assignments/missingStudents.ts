import type { MissingStudent, MissingStudentsQuery } from '@quadside/rules/assignments/grading';
import {
  getEffectiveExtension,
  getHandInRefusal,
  getStudentDeadline,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { Page } from '@quadside/rules/common/pagination';
import { selectIsGradingAuthor, selectParticipation } from '../../access/assignments';
import type { Context } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import type { ReminderRecipient } from '../../presenters/reminderMail';
import { presentUserSummary, type UserSummaryRow } from '../../presenters/users';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildContainsWordsSql } from '../wordFilterSql';

interface MissingStudentRow extends UserSummaryRow {
  sortName: string;
  participation: Participation;
  remindedAt: Date | null;
}

/**
 * The memberships that owe an answer to the assignment in `posts`, whose id is `$1`. NOT IN hashes
 * the answers once, whereas NOT EXISTS under a LIMIT probes their index for every member.
 */
export const MISSING_MEMBERSHIPS = `
  SELECT * FROM memberships
  WHERE forum_id = posts.forum_id AND status = 'active'
    AND NOT teaches AND NOT ${selectIsGradingAuthor('user_id')}
    AND user_id NOT IN (SELECT student_id FROM answers WHERE post_id = $1)`;

function definePageStatement(conditionSql: string): Statement<MissingStudentRow> {
  return defineStatement(`
    SELECT users.id, users.name, users.avatar_id AS "avatarId", missing.search_name AS "sortName",
           ${selectParticipation('missing')} AS participation,
           (SELECT reminded_at FROM answer_reminders WHERE post_id = posts.id AND user_id = users.id)
             AS "remindedAt"
    FROM assignments JOIN posts ON posts.id = assignments.post_id
    CROSS JOIN LATERAL (
      ${MISSING_MEMBERSHIPS} AND (search_name, user_id) > ($2, $3) AND ${conditionSql}
      ORDER BY search_name, user_id LIMIT $4
    ) AS missing
    JOIN users ON users.id = missing.user_id
    WHERE posts.id = $1
    ORDER BY missing.search_name, missing.user_id`);
}

const selectPageStatement = definePageStatement('true');
const searchPageStatement = definePageStatement(buildContainsWordsSql('search_name', '$5'));

const selectRecipientsStatement = defineStatement<ReminderRecipient>(`
  SELECT users.id, users.email, users.language, users.time_zone AS "timeZone",
         assignments.title, forums.name AS "forumName",
         ${selectParticipation('missing')} AS participation
  FROM assignments JOIN posts ON posts.id = assignments.post_id
  JOIN forums ON forums.id = posts.forum_id
  CROSS JOIN LATERAL (${MISSING_MEMBERSHIPS}) AS missing
  JOIN users ON users.id = missing.user_id
  WHERE posts.id = $1 AND users.suspended_at IS NULL`);

export async function listMissingStudents(
  context: Context,
  postId: string,
  { q: searchText, ...query }: MissingStudentsQuery,
): Promise<Page<MissingStudent>> {
  const pageRequest = parsePageRequest(query, ['text', 'uuid']);
  const statement = searchText ? searchPageStatement : selectPageStatement;
  const rows = await context.db.runStatement(statement, [
    postId,
    ...(pageRequest.afterKey ?? ['', KEY_BOUNDS.minUuid]),
    pageRequest.rowLimit,
    ...(searchText ? [searchText] : []),
  ]);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.sortName, row.id],
    (row) => ({
      ...presentUserSummary(context, row),
      extendedUntil:
        getEffectiveExtension(row.participation) &&
        getStudentDeadline(row.participation).toISOString(),
      remindedAt: row.remindedAt?.toISOString() ?? null,
    }),
  );
}

/** Lists the missing students who can still hand in. */
export async function listReminderRecipients(
  { db, now }: Context,
  postId: string,
): Promise<ReminderRecipient[]> {
  const students = await db.runStatement(selectRecipientsStatement, [postId]);
  return students.filter(({ participation }) => getHandInRefusal(participation, now) === null);
}
