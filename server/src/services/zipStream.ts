import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { FileContent } from './generatedFile';

export interface ZipEntry {
  /** Must be unique: the format allows duplicates, which overwrite each other on extraction. */
  path: string;
  /** If given, content of another size fails the stream. */
  sizeBytes?: number;
  modifiedAt: Date;
  /** Resolves to null if the content has been deleted, which omits the entry. */
  openContent(): Promise<Readable | null>;
}

async function writeEntries(
  zipFile: ZipFile,
  entries: ZipEntry[],
  signal: AbortSignal,
): Promise<void> {
  for (const { path, sizeBytes, modifiedAt, openContent } of entries) {
    const content = await openContent();
    if (!content) continue;
    const options = { size: sizeBytes, mtime: modifiedAt, compress: false };
    zipFile.addReadStream(addAbortSignal(signal, content), path, options);
    await finished(content);
  }
  zipFile.end();
}

/**
 * Opens one entry at a time, as the stream is read. Entries are not compressed, because most
 * uploads already are.
 */
export function createZipStream(entries: ZipEntry[]): FileContent {
  const zipFile = new ZipFile();
  const stream = zipFile.outputStream as PassThrough;
  const failStream = (error: Error): void => void stream.destroy(error);
  // yazl neither forwards an entry's error nor closes the entry when its output is destroyed.
  const abortController = new AbortController();
  stream.on('close', () => abortController.abort());
  zipFile.on('error', failStream);

  writeEntries(zipFile, entries, abortController.signal).catch(failStream);
  // No sizeBytes: yazl's predicted size is too large once the central directory exceeds 64 KB.
  return { stream };
}
