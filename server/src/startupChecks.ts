import type { ServerServices } from './context';
import { defineStatement } from './db/statements';
import { createUploadDirectory, deleteUploadDirectory } from './services/stagedUploads';

const selectEncodingStatement = defineStatement<{ encoding: string }>(
  `SELECT current_setting('server_encoding') AS encoding`,
);

function throwSettingError(name: string, cause: Error): never {
  throw new Error(`${name} is not usable: ${cause.message || cause.name}`, { cause });
}

/** Throws unless DATABASE_URL names a reachable UTF-8 database. */
export async function checkDatabase({ db }: ServerServices): Promise<void> {
  const [row] = await db
    .runStatement(selectEncodingStatement, [])
    .catch((error) => throwSettingError('DATABASE_URL', error));
  // The migrations succeed in any encoding, but normalize_search_text then fails at each call.
  if (row?.encoding !== 'UTF8') {
    throw new Error(`DATABASE_URL must name a UTF8 database, not a ${row?.encoding} one`);
  }
}

/** Throws unless an upload can be staged in FILES_DIR, which is created if it is missing. */
export async function checkFilesDirectory({ fileStore, clock }: ServerServices): Promise<void> {
  await createUploadDirectory(fileStore.stagingDirectory, clock.getCurrentTime())
    .then(deleteUploadDirectory)
    .catch((error) => throwSettingError('FILES_DIR', error));
}
