import { VISIBLE_ACTIVITY } from '../../../access/activity';
import { defineExportSection } from '../exportSection';

export const activitySections = [
  defineExportSection({
    name: 'activity',
    columns: `kind, forum_id AS "forumId", post_id AS "postId", comment_id AS "commentId", seen,
      created_at AS "createdAt"`,
    // A hidden row could reveal that a held score was given.
    tables: `(SELECT activities.* FROM activities ${VISIBLE_ACTIVITY}) AS activities`,
    userColumn: 'activities.user_id',
    keyColumn: 'id',
    sortColumns: 'created_at',
  }),
];
