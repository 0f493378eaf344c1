import { getHandInRefusal, hasDeadlinePassed } from '@quadside/rules/assignments/permissions';
import type { HandIn } from '@quadside/rules/assignments/schemas';
import type { VisibleAnswer } from '@quadside/rules/assignments/types';
import {
  loadAssignmentAccess,
  lockAssignmentShared,
  type AssignmentAccess,
} from '../../access/assignments';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { getAnswer } from '../../queries/assignments/answers';
import { claimAttachments } from '../files/claimAttachments';
import { publishAnswerRevision, publishAnswersChange } from './answerEvents';

interface EarlierVersion {
  id: string;
  clientId: string | null;
}

const lockMembershipStatement = defineStatement(`
  SELECT FROM memberships JOIN posts ON posts.forum_id = memberships.forum_id
  WHERE posts.id = $1 AND memberships.user_id = $2
  FOR NO KEY UPDATE OF memberships`);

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
  { text = '', attachmentIds = [], clientId }: HandIn,
  earlierVersions: EarlierVersion[],
): Promise<void> {
  const { db, viewer, now } = context;
  const refusal = getHandInRefusal(participation, now);
  if (refusal) throw new RequestError(refusal === 'gradersDoNotHandIn' ? 403 : 409, refusal);

  const [answer] = await db.runStatement(upsertAnswerStatement, [postId, viewer.id]);
  if (!answer) throw new Error(`The answer upsert returned no row for postId ${postId}`);
  const { answerId, versionNumber, revision } = answer;
  const version = await db.models.AnswerVersion.create({
    answerId,
    versionNumber,
    clientId,
    text,
    attachmentCount: new Set(attachmentIds).size,
    submittedAt: now,
    late: hasDeadlinePassed(participation, now),
    writtenAfterSeeingOthers: hasSeenOthers,
  });
  if (versionNumber > 1) publishAnswerRevision(context, { postId, answerId, revision });
  publishAnswersChange(context, postId);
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
    // Serialises one student's hand-ins, including the first, when no answer row exists to lock.
    await db.runStatement(lockMembershipStatement, [postId, viewer.id]);
    await lockAssignmentShared(context, postId);
    const access = await loadAssignmentAccess(context, postId);

    const versions = await db.runStatement(selectVersionsStatement, [postId, viewer.id]);
    const isRetry = versions.some(({ clientId }) => clientId === input.clientId);
    if (!isRetry) await addVersion(context, access, input, versions);
    return getAnswer(context, access, viewer.id);
  });
}
