import type { Context, UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';

/** A student may store this multiple of the quota, the excess being for answers only. */
const ANSWER_QUOTA_FACTOR = 2;

const selectUsedBytesStatement = defineStatement<{ usedBytes: number | null }>(
  'SELECT sum(size_bytes)::float8 AS "usedBytes" FROM attachments WHERE uploader_id = $1',
);

// Has no row unless one of the files is new, so that an edit which adds none always passes.
const selectClaimedBytesStatement = defineStatement<{ claimedBytes: number }>(`
  SELECT sum(size_bytes)::float8 AS "claimedBytes" FROM attachments
  WHERE uploader_id = $1 AND (is_claimed OR id = ANY ($2::uuid[]))
  HAVING NOT bool_and(is_claimed)`);

const selectStudentAssignmentStatement = defineStatement(`
  SELECT FROM memberships
  JOIN forums ON forums.id = memberships.forum_id AND forums.archived_at IS NULL
  JOIN posts ON posts.forum_id = forums.id AND posts.kind = 'assignment' AND NOT posts.deleted
  WHERE memberships.user_id = $1 AND memberships.status = 'active' AND NOT memberships.teaches
  LIMIT 1`);

function getQuotaBytes({ settings }: Context): number {
  return settings.STORAGE_QUOTA_MB * 1024 ** 2;
}

function createQuotaError({ settings }: Context): RequestError {
  const values = { quotaMegabytes: settings.STORAGE_QUOTA_MB };
  return new RequestError(413, 'storageQuotaExceeded', { values });
}

/** Takes no lock, so uploads that finish together can exceed the quota by their own size. */
export async function assertUploadWithinQuota(
  context: UserContext,
  addedBytes: number,
): Promise<void> {
  const { db, viewer } = context;
  const [usage] = await db.runStatement(selectUsedBytesStatement, [viewer.id]);
  const totalBytes = (usage?.usedBytes ?? 0) + addedBytes;
  if (totalBytes <= getQuotaBytes(context)) return;

  const assignments = await db.runStatement(selectStudentAssignmentStatement, [viewer.id]);
  if (assignments.length === 0 || totalBytes > ANSWER_QUOTA_FACTOR * getQuotaBytes(context)) {
    throw createQuotaError(context);
  }
}

/** An upload's purpose is unknown until it is claimed. Call for every owner but an answer. */
export async function assertClaimWithinQuota(
  context: UserContext,
  attachmentIds: string[],
): Promise<void> {
  const { db, viewer } = context;
  const [usage] = await db.runStatement(selectClaimedBytesStatement, [viewer.id, attachmentIds]);
  if (usage && usage.claimedBytes > getQuotaBytes(context)) throw createQuotaError(context);
}
