import { defineExportSection } from '../exportSection';

const REPORT_COLUMNS = 'reason, note, created_at AS "createdAt"';

export const safetySections = [
  defineExportSection({
    name: 'blocked-people',
    columns: 'users.name, blocks.created_at AS "createdAt"',
    tables: 'blocks JOIN users ON users.id = blocked_id AND users.deletion_requested_at IS NULL',
    userColumn: 'blocks.blocker_id',
    keyColumn: 'blocked_id',
    sortColumns: 'blocks.created_at',
  }),
  defineExportSection({
    name: 'forum-reports',
    columns: `forum_id AS "forumId", post_id AS "postId", comment_id AS "commentId",
      ${REPORT_COLUMNS}`,
    tables: 'content_reports',
    userColumn: 'content_reports.reporter_id',
    keyColumn: 'content_id',
    sortColumns: 'created_at',
  }),
  defineExportSection({
    name: 'message-reports',
    columns: `message_id AS "messageId", ${REPORT_COLUMNS}`,
    tables: 'message_reports',
    userColumn: 'message_reports.reporter_id',
    keyColumn: 'message_id',
    sortColumns: 'created_at',
  }),
];
