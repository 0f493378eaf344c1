import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

/** Streaming storage for uploaded files, addressed by server-generated keys. */
export interface FileStore {
  /** A local directory that holds each upload while it arrives and is inspected. */
  stagingDirectory: string;
  /**
   * Stores the file at `stagedPath`, which must be inside `stagingDirectory` and may be moved.
   * Resolves once the content is durable. A failed write leaves no partial content under `key`.
   */
  writeFile(key: string, stagedPath: string): Promise<void>;
  readFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if `key` does not exist. */
  deleteFile(key: string): Promise<void>;
  /** Yields every stored file, in no particular order. Staged uploads are not included. */
  listFiles(): AsyncIterable<StoredFile>;
}
