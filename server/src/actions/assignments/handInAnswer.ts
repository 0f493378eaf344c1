import { getHandInRefusal, hasDeadlinePassed } from '@quadside/rules/assignments/permissions';
import type { HandIn } from '@quadside/rules/assignments/schemas';
import type { VisibleAnswer } from '@quadside/rules/assignments/types';
import type { AssignmentAccess } from '../../access/assignments';
import { assertNoHandInRefusal, lockAssignmentForHandIn } from '../../access/handIns';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { getAnswer } from '../../queries/assignments/answers';
import { claimAttachments } from '../files/claimAttachments';
import { publishAnswerRevision, publishAnswersChange } from './answerEvents';
import { enqueueReceipt } from './receipts';
import { verifySeal } from './seals';

interface EarlierVersion {
  id: string;
  clientId: string | null;
}

const selectVersionsStatement = defineStatement<EarlierVersion>(`
  SELECT answer_versions.id, answer_versions.client_id AS "clientId"
  FROM answers JOIN answer_versions ON answer_versions.answer_id = answers.id
  WHERE answers.post_id = $1 AND answers.student_id = $2`);

const upsertAnswerStatement = defineStatement<{
  answerId: string;
  versionNumber: number;
  revision: number;
}>(`
  INSERT INTO answers (id, post_id, student_id, latest_version_number, revision)
  VALUES (gen_random_uuid(), $1, $2, 1, 1)
  ON CONFLICT (post_id, student_id) DO UPDATE
    SET latest_version_number = answers.latest_version_number + 1, revision = answers.revision + 1
  RETURNING id AS "answerId", latest_version_number AS "versionNumber", revision`);

async function addVersion(
  context: UserContext,
  { postId, participation, hasSeenOthers }: AssignmentAccess,
  input: HandIn,
  earlierVersions: EarlierVersion[],
): Promise<void> {
  const { db, viewer, now } = context;
  const { text = '', attachmentIds = [], clientId } = input;
  const seal = await verifySeal(context, postId, input);
  const refusal = getHandInRefusal(participation, now);
  assertNoHandInRefusal(seal && refusal === 'assignmentEnded' ? null : refusal);
  const submittedAt = seal?.sealedAt ?? now;
  const wasSealedOnTime = seal !== null && !seal.late;

  if (participation.sealExpiresAt !== null) {
    await db.models.AnswerSeal.destroy({ where: { postId, studentId: viewer.id } });
  }

  const [answer] = await db.runStatement(upsertAnswerStatement, [postId, viewer.id]);
  if (!answer) throw new Error(`The answer upsert returned no row for postId ${postId}`);
  const { answerId, versionNumber, revision } = answer;
  const version = await db.models.AnswerVersion.create({
    answerId,
    versionNumber,
    clientId,
    text,
    attachmentCount: new Set(attachmentIds).size,
    submittedAt,
    late: !wasSealedOnTime && hasDeadlinePassed(participation, submittedAt),
    writtenAfterSeeingOthers: hasSeenOthers,
  });
  if (versionNumber > 1) publishAnswerRevision(context, { postId, answerId, revision });
  context.events.emitToUsers([context.viewer.id], 'ownAnswer:changed', { postId });
  publishAnswersChange(context, postId);
  await enqueueReceipt(context, version.id);
  if (attachmentIds.length === 0) return;
  await claimAttachments(
    context,
    { type: 'answerVersion', id: version.id },
    attachmentIds,
    earlierVersions.map(({ id }) => id),
  );
}

/** Stores a new version of the viewer's answer. A repeated `clientId` stores nothing. */
export function handInAnswer(
  context: UserContext,
  postId: string,
  input: HandIn,
): Promise<VisibleAnswer> {
  const { db, viewer } = context;
  return db.runTransaction(async () => {
    const access = await lockAssignmentForHandIn(context, postId);
    const versions = await db.runStatement(selectVersionsStatement, [postId, viewer.id]);
    const isRetry = versions.some(({ clientId }) => clientId === input.clientId);
    if (!isRetry) await addVersion(context, access, input, versions);
    return getAnswer(context, access, viewer.id);
  });
}
