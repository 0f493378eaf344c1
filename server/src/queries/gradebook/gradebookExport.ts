import { authorizeGradebookRead } from '../../access/gradebook';
import type { UserContext } from '../../context';
import { RequestError } from '../../errors';
import { getTranslator } from '../../localization/translator';
import { presentGradebookTable } from '../../presenters/gradebook';
import { createBufferContent, type GeneratedFile } from '../../services/generatedFile';
import { buildPortableName } from '../../services/portableNames';
import type { TableFormat } from '../../sheets/encodeTable';
import { getClassScores } from './gradebook';

export const TABLE_MIME_TYPES: Record<TableFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export async function prepareGradebookExport(
  context: UserContext,
  forumId: string,
  format: TableFormat,
): Promise<GeneratedFile> {
  await authorizeGradebookRead(context, forumId);
  const forum = await context.db.models.Forum.findByPk(forumId);
  if (!forum) throw new RequestError(404, 'notFound');
  const t = getTranslator(context.language);
  return {
    fileName: buildPortableName(`${t('gradebook.fileName', { className: forum.name })}.${format}`),
    mimeType: TABLE_MIME_TYPES[format],
    async generateContent() {
      const table = presentGradebookTable(context, await getClassScores(context, forumId));
      const content = await context.sheetProcessor.runTask('encodeTable', { table, format });
      return createBufferContent(Buffer.from(content));
    },
  };
}
