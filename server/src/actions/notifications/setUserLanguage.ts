import type { Language } from '@quadside/rules/common/languages';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';

const updateLanguageStatement = defineStatement(`
  UPDATE users SET language = $2
  WHERE id = $1 AND language <> $2 AND deletion_requested_at IS NULL`);

export async function setUserLanguage(
  { db, viewer }: UserContext,
  language: Language,
): Promise<void> {
  await db.runStatement(updateLanguageStatement, [viewer.id, language]);
}
