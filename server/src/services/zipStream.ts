import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { callbackify } from 'node:util';
import { ZipFile } from 'yazl';
import type { FileContent } from './generatedFile';

export interface ZipEntry {
  /** Must be unique: the format allows duplicates, which overwrite each other on extraction. */
  path: string;
  /** If given, content of another size fails the stream. */
  sizeBytes?: number;
  modifiedAt: Date;
  openContent(): Promise<Readable>;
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

  for (const { path, sizeBytes, modifiedAt, openContent } of entries) {
    const openEntry = async (): Promise<Readable> =>
      addAbortSignal(abortController.signal, await openContent()).on('error', failStream);
    const options = { size: sizeBytes, mtime: modifiedAt, compress: false };
    zipFile.addReadStreamLazy(path, options, callbackify(openEntry));
  }
  zipFile.end();
  // No sizeBytes: yazl's predicted size is too large once the central directory exceeds 64 KB.
  return { stream };
}
