import { MAX_ATTACHMENT_BYTES } from '@quadside/rules/common/limits';
import type { LocalFile, LocalFiles } from './localFiles';
import type { PickResult, RejectedFile } from './pickers';

export interface SelectedFile {
  fileName: string;
  /** The size that the copy must have. Null if the picker reports none, or the file is re-encoded. */
  expectedBytes: number | null;
  createCopy(): Promise<LocalFile>;
}

/** Copies a picker's selection into the app's storage, one file at a time to bound memory use. */
export async function importFiles(
  selection: SelectedFile[],
  maxCount: number,
  localFiles: LocalFiles,
): Promise<PickResult> {
  const files: LocalFile[] = [];
  const rejectedFiles: RejectedFile[] = [];
  for (const selected of selection) {
    const result = files.length < maxCount ? await importFile(selected, localFiles) : 'tooMany';
    if (typeof result === 'string') {
      rejectedFiles.push({ fileName: selected.fileName, reason: result });
    } else {
      files.push(result);
    }
  }
  return { status: 'picked', files, rejectedFiles };
}

async function importFile(
  { expectedBytes, createCopy }: SelectedFile,
  localFiles: LocalFiles,
): Promise<LocalFile | RejectedFile['reason']> {
  if (expectedBytes !== null && expectedBytes > MAX_ATTACHMENT_BYTES) return 'tooLarge';

  const copy = await createCopy().catch(() => null);
  if (!copy) return 'unreadable';

  const isTooLarge = copy.sizeBytes > MAX_ATTACHMENT_BYTES;
  // A cloud provider can deliver a truncated or empty stream without reporting an error.
  const isComplete = expectedBytes === null || copy.sizeBytes === expectedBytes;
  if (isComplete && !isTooLarge) return copy;

  await localFiles.deleteFile(copy);
  return isTooLarge ? 'tooLarge' : 'unreadable';
}
