import { Readable } from 'node:stream';
import type { UserContext } from '../../context';
import type { AttachmentOwnerType } from '../../db/models/files';
import { defineStatement } from '../../db/statements';
import { getTranslator } from '../../localization/translator';
import type { GeneratedFile } from '../../services/generatedFile';
import { createNameAllocator } from '../../services/portableNames';
import { createZipStream, type ZipEntry } from '../../services/zipStream';
import { openAttachment } from '../files/openAttachment';
import type { ExportRecord } from './exportSection';
import { exportSections } from './sections';

const FILE_DIRECTORIES: Record<AttachmentOwnerType, string> = {
  avatar: 'files/profile',
  post: 'files/posts',
  answerVersion: 'files/answers',
  message: 'files/messages',
};

interface FileRow {
  id: string;
  ownerType: AttachmentOwnerType;
  fileName: string;
  sizeBytes: number;
  createdAt: Date;
}

// Unclaimed uploads are left out: a filled-in campus gradebook is one, and holds others' scores.
const selectFilesStatement = defineStatement<FileRow>(`
  SELECT DISTINCT id, owner_type AS "ownerType", file_name AS "fileName",
         size_bytes AS "sizeBytes", created_at AS "createdAt"
  FROM attachments JOIN attachment_links ON attachment_id = id
  WHERE uploader_id = $1
  ORDER BY created_at, id`);

/** Returns the entries by attachment id. */
async function loadFileEntries(context: UserContext): Promise<Map<string, ZipEntry>> {
  const rows = await context.db.runStatement(selectFilesStatement, [context.viewer.id]);
  const allocateName = createNameAllocator();
  const entries = new Map<string, ZipEntry>();
  for (const { id, ownerType, fileName, sizeBytes, createdAt } of rows) {
    entries.set(id, {
      path: `${FILE_DIRECTORIES[ownerType]}/${allocateName(fileName)}`,
      sizeBytes,
      modifiedAt: createdAt,
      openContent: () => openAttachment(context, id),
    });
  }
  return entries;
}

/** Yields one JSON array in a chunk for each batch, since every chunk costs a socket write. */
async function* serializeBatches(
  batches: AsyncIterable<ExportRecord[]>,
  fileEntries: Map<string, ZipEntry>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const records of batches) {
    let chunk = '';
    for (const { attachmentIds, ...fields } of records) {
      const files = attachmentIds?.flatMap((id) => fileEntries.get(id)?.path ?? []);
      chunk += separator + JSON.stringify({ ...fields, files }, null, 2);
      separator = ', ';
    }
    yield chunk;
  }
  yield ']\n';
}

async function listEntries(context: UserContext): Promise<ZipEntry[]> {
  const fileEntries = await loadFileEntries(context);
  const createTextEntry = (path: string, text: string | AsyncIterable<string>): ZipEntry => ({
    path,
    modifiedAt: context.now,
    openContent: () => Promise.resolve(Readable.from(text, { objectMode: false })),
  });
  return [
    createTextEntry('README.txt', getTranslator(context.language)('dataExport.readme')),
    ...exportSections.map((section) =>
      createTextEntry(
        `${section.name}.json`,
        serializeBatches(section.readBatches(context), fileEntries),
      ),
    ),
    ...fileEntries.values(),
  ];
}

/** What is stored about the viewer: a JSON array for each section, and the files they attached. */
export function prepareDataExport(context: UserContext): GeneratedFile {
  return {
    fileName: `${getTranslator(context.language)('dataExport.fileName')}.zip`,
    mimeType: 'application/zip',
    generateContent: async () => createZipStream(await listEntries(context)),
  };
}
