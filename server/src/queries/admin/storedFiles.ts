import type { Context } from '../../context';
import type { AttachmentRecord } from '../../db/models/files';
import { computeSha256 } from '../../services/checksums';
import { getThumbnailKey } from '../../services/thumbnails';

type AttachmentRow = Pick<
  AttachmentRecord,
  'id' | 'uploaderId' | 'fileName' | 'sizeBytes' | 'sha256' | 'image'
>;

interface FileProblem extends AttachmentRow {
  status: 'missing' | 'corrupt';
  key: string;
}

interface StoredFilesReport {
  attachmentCount: number;
  problems: FileProblem[];
  /** Not a fault: an upload in progress and a file that awaits its deletion job have no row. */
  unreferencedKeys: string[];
}

async function loadAttachmentsByKey({ db }: Context): Promise<Map<string, AttachmentRow>> {
  const rows = await db.models.Attachment.findAll({
    attributes: ['id', 'uploaderId', 'fileName', 'sizeBytes', 'sha256', 'image'],
    raw: true,
  });
  const rowsByKey = new Map<string, AttachmentRow>();
  for (const row of rows) {
    rowsByKey.set(row.id, row);
    if (row.image) rowsByKey.set(getThumbnailKey(row.id), row);
  }
  return rowsByKey;
}

async function isDeleted({ db }: Context, { id }: AttachmentRow): Promise<boolean> {
  return (await db.models.Attachment.count({ where: { id } })) === 0;
}

async function hasWrongHash(context: Context, row: AttachmentRow): Promise<boolean> {
  try {
    return (await computeSha256(await context.fileStore.readFile(row.id))) !== row.sha256;
  } catch (error) {
    if (await isDeleted(context, row)) return false;
    throw new Error(`Could not read key ${row.id}: ${(error as Error).message}`, { cause: error });
  }
}

/** Changes nothing, and is safe while the server runs. */
export async function checkStoredFiles(
  context: Context,
  { verifyHashes }: { verifyHashes: boolean },
): Promise<StoredFilesReport> {
  // Content is stored before its row, so the rows are read first.
  const rowsByKey = await loadAttachmentsByKey(context);
  const sizesByKey = new Map<string, number>();
  for await (const file of context.fileStore.listFiles()) sizesByKey.set(file.key, file.sizeBytes);

  const problems: FileProblem[] = [];
  for (const [key, row] of rowsByKey) {
    if (!sizesByKey.has(key)) {
      if (!(await isDeleted(context, row))) problems.push({ ...row, key, status: 'missing' });
    } else if (key === row.id) {
      const isCorrupt =
        sizesByKey.get(key) !== row.sizeBytes ||
        (verifyHashes && (await hasWrongHash(context, row)));
      if (isCorrupt) problems.push({ ...row, key, status: 'corrupt' });
    }
  }
  return {
    attachmentCount: new Set(rowsByKey.values()).size,
    problems,
    unreferencedKeys: [...sizesByKey.keys()].filter((key) => !rowsByKey.has(key)),
  };
}
