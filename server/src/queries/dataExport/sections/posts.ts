import {
  defineExportSection,
  POST_REFERENCE_COLUMNS,
  restrictToMember,
  selectAttachmentIds,
} from '../exportSection';

function selectOptionLabels(condition = 'true'): string {
  return `ARRAY(
    SELECT label FROM survey_options WHERE post_id = posts.id AND ${condition} ORDER BY position
  )`;
}

const POST_DETAILS = `coalesce(
  (SELECT json_build_object('title', title, 'startsAt', starts_at, 'endsAt', ends_at,
                            'location', location)
   FROM events WHERE post_id = posts.id),
  (SELECT json_build_object('question', question, 'options', ${selectOptionLabels()},
                            'multiple', multiple, 'closesAt', closes_at)
   FROM surveys WHERE post_id = posts.id),
  (SELECT json_build_object('title', title, 'dueAt', due_at, 'maxScore', max_score)
   FROM assignments WHERE post_id = posts.id)
)`;

export const postSections = [
  defineExportSection({
    name: 'posts',
    columns: `${POST_REFERENCE_COLUMNS}, kind, expand_mentions(body) AS body,
      ${POST_DETAILS} AS details, anonymous, created_at AS "createdAt", edited_at AS "editedAt",
      ${selectAttachmentIds('posts.id')}`,
    tables: 'posts',
    userColumn: 'posts.author_id',
    condition: 'NOT deleted',
    keyColumn: 'id',
    sortColumns: 'created_at',
  }),
  defineExportSection({
    name: 'comments',
    columns: `${POST_REFERENCE_COLUMNS}, comments.id AS "commentId",
      expand_mentions(comments.body) AS body, comments.anonymous,
      comments.created_at AS "createdAt", comments.edited_at AS "editedAt"`,
    tables: 'comments JOIN posts ON posts.id = comments.post_id',
    userColumn: 'comments.author_id',
    keyColumn: 'comments.id',
    sortColumns: 'comments.created_at, comments.sequence',
  }),
  defineExportSection({
    name: 'event-replies',
    columns: `${POST_REFERENCE_COLUMNS}, ${restrictToMember('events.title')} AS title, going,
      responded_at AS "respondedAt"`,
    tables: 'rsvps JOIN events USING (post_id) JOIN posts ON posts.id = post_id',
    userColumn: 'rsvps.user_id',
    keyColumn: 'post_id',
    sortColumns: 'responded_at',
  }),
  defineExportSection({
    name: 'votes',
    columns: `${POST_REFERENCE_COLUMNS}, ${restrictToMember('surveys.question')} AS question,
      ${selectOptionLabels('survey_options.id = ANY (votes.option_ids)')} AS choices`,
    tables: 'votes JOIN surveys USING (post_id) JOIN posts ON posts.id = post_id',
    userColumn: 'votes.user_id',
    keyColumn: 'post_id',
    sortColumns: 'posts.created_at',
  }),
];
