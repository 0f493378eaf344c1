import type { UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';

const selectUsedBytesStatement = defineStatement<{ usedBytes: number | null }>(
  'SELECT sum(size_bytes)::float8 AS "usedBytes" FROM attachments WHERE uploader_id = $1',
);

/** Takes no lock, so uploads that finish together can exceed the quota by their own size. */
export async function assertWithinStorageQuota(
  { db, settings, viewer }: UserContext,
  addedBytes: number,
): Promise<void> {
  const quotaMegabytes = settings.STORAGE_QUOTA_MB;
  const [usage] = await db.runStatement(selectUsedBytesStatement, [viewer.id]);
  if ((usage?.usedBytes ?? 0) + addedBytes > quotaMegabytes * 1024 ** 2) {
    throw new RequestError(413, 'storageQuotaExceeded', { values: { quotaMegabytes } });
  }
}
