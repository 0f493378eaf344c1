import { createHash, randomUUID } from 'node:crypto';
import { getHandInRefusal, hasDeadlinePassed } from '@quadside/rules/assignments/permissions';
import type { HandIn } from '@quadside/rules/assignments/schemas';
import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import { isSealActive } from '@quadside/rules/seals/permissions';
import type { NewSeal, SealedFile } from '@quadside/rules/seals/schemas';
import { SEAL_LIFETIME_MINUTES } from '@quadside/rules/seals/types';
import { assertNoHandInRefusal, lockAssignmentForHandIn } from '../../access/handIns';
import type { UserContext } from '../../context';
import type { AnswerSealRecord } from '../../db/models/seals';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';

const selectLaterSubmissionStatement = defineStatement(`
  SELECT FROM answer_seals WHERE post_id = $1 AND student_id = $2 AND sealed_at > $3
  UNION ALL
  SELECT FROM answers JOIN answer_versions ON answer_versions.answer_id = answers.id
  WHERE post_id = $1 AND student_id = $2 AND answer_versions.submitted_at > $3`);

/** Covers the text and the files' bytes. Their names and order are not part of the content. */
function computeContentDigest(text: string, files: Omit<SealedFile, 'fileName'>[]): string {
  const fileKeys = files.map(({ sizeBytes, sha256 }) => `${sizeBytes}:${sha256.toLowerCase()}`);
  return createHash('sha256')
    .update(JSON.stringify([text, fileKeys.sort()]))
    .digest('hex');
}

function findLatestSeal(
  { db, viewer }: UserContext,
  postId: string,
): Promise<AnswerSealRecord | null> {
  return db.models.AnswerSeal.findOne({ where: { postId, studentId: viewer.id } });
}

/** A device that was offline must not replace what another device has submitted meanwhile. */
async function assertNoLaterSubmission(
  { db, viewer, now }: UserContext,
  postId: string,
  delayMs: number,
): Promise<void> {
  const parameters = [postId, viewer.id, addDuration(now, -delayMs)];
  const rows = await db.runStatement(selectLaterSubmissionStatement, parameters);
  if (rows.length > 0) throw new RequestError(409, 'sealSuperseded');
}

/** Replaces the viewer's seal for the assignment, unless the request repeats it. */
export function sealAnswer(
  context: UserContext,
  postId: string,
  { text = '', files, delayMs, clientId }: NewSeal,
): Promise<AnswerSealRecord> {
  const { db, viewer, now } = context;
  const contentDigest = computeContentDigest(text, files);
  return db.runTransaction(async () => {
    const { participation } = await lockAssignmentForHandIn(context, postId);
    const late = hasDeadlinePassed(participation, now);
    const latestSeal = await findLatestSeal(context, postId);
    if (latestSeal?.contentDigest === contentDigest) {
      const wouldLoseSecuredTime = late && isSealActive(latestSeal.expiresAt, now);
      if (latestSeal.clientId === clientId || wouldLoseSecuredTime) return latestSeal;
    }

    assertNoHandInRefusal(getHandInRefusal(participation, now));
    if (delayMs !== undefined) await assertNoLaterSubmission(context, postId, delayMs);
    const [seal] = await db.models.AnswerSeal.upsert({
      postId,
      studentId: viewer.id,
      sealId: randomUUID(),
      clientId: clientId ?? null,
      contentDigest,
      sealedAt: now,
      expiresAt: addDuration(now, SEAL_LIFETIME_MINUTES * MINUTE_MS),
      late,
    });
    return seal;
  });
}

/**
 * Returns the seal that dates the hand-in, or null if it names none or an expired one. Throws if
 * the seal was superseded or covers other content.
 */
export async function verifySeal(
  context: UserContext,
  postId: string,
  { sealId, text = '', attachmentIds = [] }: HandIn,
): Promise<AnswerSealRecord | null> {
  if (sealId === undefined) return null;
  const seal = await findLatestSeal(context, postId);
  if (seal?.sealId !== sealId) throw new RequestError(409, 'sealSuperseded');
  if (!isSealActive(seal.expiresAt, context.now)) return null;

  const files = await context.db.models.Attachment.findAll({
    attributes: ['sizeBytes', 'sha256'],
    where: { id: attachmentIds, uploaderId: context.viewer.id },
  });
  if (computeContentDigest(text, files) !== seal.contentDigest) {
    throw new RequestError(409, 'sealMismatch');
  }
  return seal;
}
