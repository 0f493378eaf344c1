import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { ReceiptRow } from '../../presenters/receiptMail';
import { buildAttachmentsSql } from '../files/attachmentsSql';

const selectReceiptStatement = defineStatement<ReceiptRow>(`
  SELECT users.email, users.language, users.time_zone AS "timeZone",
         posts.id AS "postId", assignments.title,
         forums.name AS "forumName", answer_versions.version_number AS "versionNumber",
         answer_versions.submitted_at AS "submittedAt", answer_versions.late,
         ${buildAttachmentsSql('answer_versions.id')} AS attachments
  FROM answer_versions
  JOIN answers ON answers.id = answer_versions.answer_id
  JOIN users ON users.id = answers.student_id AND users.deletion_requested_at IS NULL
  JOIN assignments ON assignments.post_id = answers.post_id
  JOIN posts ON posts.id = answers.post_id
  JOIN forums ON forums.id = posts.forum_id
  WHERE answer_versions.id = $1`);

/** Returns undefined if the version or its student has been deleted. */
export async function findReceipt(
  { db }: Context,
  versionId: string,
): Promise<ReceiptRow | undefined> {
  const [row] = await db.runStatement(selectReceiptStatement, [versionId]);
  return row;
}
