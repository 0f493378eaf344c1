import { defineExportSection } from '../exportSection';

export const forumSections = [
  defineExportSection({
    name: 'memberships',
    columns: `forum_id AS "forumId", CASE WHEN status <> 'removed' THEN name END AS "forumName",
      status, role, teaches, muted, joined_at AS "joinedAt", last_read_at AS "lastReadAt"`,
    tables: 'memberships JOIN forums ON forums.id = memberships.forum_id',
    userColumn: 'memberships.user_id',
    keyColumn: 'forum_id',
    sortColumns: 'joined_at',
  }),
  defineExportSection({
    name: 'roster-entries',
    columns: `forum_id AS "forumId", email, name, student_id AS "studentId",
      invitation_state AS "invitationState", created_at AS "createdAt"`,
    tables: 'roster_entries',
    userColumn: 'roster_entries.email',
    userValue: '(SELECT email FROM users WHERE id = $1)',
    keyColumn: 'id',
    sortColumns: 'created_at',
  }),
];
