import { selectIsGradingAuthor } from './assignments';
import { joinViewerMembership } from './forums';

/**
 * SQL that follows `FROM activities`, and ends in a WHERE clause that keeps the rows which their
 * recipient may still read. The LIMITs keep each join an index lookup per row.
 */
export const VISIBLE_ACTIVITY = `
  CROSS JOIN LATERAL (
    SELECT viewer_membership.* FROM (SELECT) AS empty_row
    ${joinViewerMembership('activities.forum_id', 'activities.user_id')}
    LIMIT 1
  ) AS viewer_membership
  LEFT JOIN LATERAL (SELECT * FROM posts WHERE id = activities.post_id LIMIT 1) AS posts ON true
  LEFT JOIN LATERAL (
    SELECT * FROM assignments WHERE post_id = activities.post_id LIMIT 1
  ) AS assignments ON true
  LEFT JOIN LATERAL (
    SELECT users.name, memberships.status
    FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE memberships.forum_id = activities.forum_id AND memberships.user_id = activities.actor_id
    LIMIT 1
  ) AS actor ON true
  WHERE CASE activities.kind
    WHEN 'joinRequest' THEN actor.status = 'pending'
      AND (viewer_membership.teaches OR viewer_membership.role = 'owner')
    WHEN 'report' THEN (viewer_membership.teaches OR viewer_membership.role = 'owner')
      AND (SELECT true FROM content_reports WHERE forum_id = activities.forum_id LIMIT 1)
    WHEN 'lecturerJoined' THEN actor.status = 'active' AND viewer_membership.teaches
    WHEN 'extensionRequest' THEN actor.status = 'active' AND NOT posts.deleted
      AND (viewer_membership.teaches OR ${selectIsGradingAuthor('activities.user_id')})
    WHEN 'grade' THEN NOT assignments.hold_scores
    ELSE posts.deleted IS NOT TRUE
  END`;
