import { defineExportSection, POST_REFERENCE_COLUMNS } from '../exportSection';

export const questionSections = [
  defineExportSection({
    name: 'same-question-marks',
    columns: POST_REFERENCE_COLUMNS,
    tables: 'same_question_marks JOIN posts ON posts.id = post_id',
    userColumn: 'same_question_marks.user_id',
    keyColumn: 'post_id',
  }),
  defineExportSection({
    name: 'helpful-marks',
    columns: `${POST_REFERENCE_COLUMNS}, comment_id AS "commentId"`,
    tables: `helpful_marks JOIN comments ON comments.id = comment_id
      JOIN posts ON posts.id = comments.post_id`,
    userColumn: 'helpful_marks.user_id',
    keyColumn: 'comment_id',
  }),
];
