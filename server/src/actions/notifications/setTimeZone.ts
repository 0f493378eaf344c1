import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';

const updateTimeZoneStatement = defineStatement(`
  UPDATE users SET time_zone = $2
  WHERE id = $1 AND time_zone <> $2 AND deletion_requested_at IS NULL`);

export async function setTimeZone({ db, viewer }: UserContext, timeZone: string): Promise<void> {
  // Zone names ignore case and have aliases. Digest runs and cached formatters are keyed by name.
  const canonicalName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  await db.runStatement(updateTimeZoneStatement, [viewer.id, canonicalName]);
}
