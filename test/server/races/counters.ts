import type { TestServer } from '../../support/testServer';

/** For each stored counter, the query that recounts it for the row `stored`. */
export const RECOUNTS: Record<string, string> = {
  'forums.member_count': `
    SELECT count(*) FROM memberships WHERE forum_id = stored.id AND status = 'active'`,
  'forums.request_count': `
    SELECT count(*) FROM memberships WHERE forum_id = stored.id AND status = 'pending'`,
  'forums.last_post_sequence': 'SELECT count(*) FROM posts WHERE forum_id = stored.id',
  'posts.comment_count': 'SELECT count(*) FROM comments WHERE post_id = stored.id',
  'posts.same_question_count': 'SELECT count(*) FROM same_question_marks WHERE post_id = stored.id',
  'comments.helpful_count': 'SELECT count(*) FROM helpful_marks WHERE comment_id = stored.id',
  'events.going_count': 'SELECT count(*) FROM rsvps WHERE post_id = stored.post_id AND going',
  'surveys.voter_count': 'SELECT count(*) FROM votes WHERE post_id = stored.post_id',
  'survey_options.vote_count': `
    SELECT count(*) FROM votes WHERE post_id = stored.post_id AND stored.id = ANY (option_ids)`,
  'answers.latest_version_number': `
    SELECT count(*) FROM answer_versions WHERE answer_id = stored.id`,
  'answer_versions.attachment_count': `
    SELECT count(*) FROM attachment_links WHERE owner_id = stored.id`,
  'conversations.last_change_number': `
    SELECT count(*) + count(deletion_number) FROM messages WHERE conversation_id = stored.id`,
  'conversation_members.unread_count': `
    SELECT count(*) FROM messages
    WHERE conversation_id = stored.conversation_id AND sender_id <> stored.user_id
      AND sequence > stored.last_read_sequence AND deletion_number IS NULL`,
};

/** Returns each stored counter that differs from its recount, with both values. */
export function findCounterMismatches(server: TestServer) {
  const queries = Object.entries(RECOUNTS).map(([counter, recountSql]) => {
    const [table, column] = counter.split('.');
    return `
      SELECT '${counter}' AS counter, stored.${column} AS actual, expected
      FROM ${table} AS stored, LATERAL (${recountSql}) AS recount (expected)
      WHERE stored.${column} <> expected`;
  });
  return server.selectRows(queries.join(' UNION ALL '));
}
