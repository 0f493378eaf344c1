import { Readable } from 'node:stream';

export interface FileContent {
  stream: Readable;
  /** Omitted if not known in advance. */
  sizeBytes?: number;
}

/** A download that the viewer may have. Creating a link to it does not generate its content. */
export interface GeneratedFile {
  fileName: string;
  mimeType: string;
  generateContent(): Promise<FileContent>;
}

export function createBufferContent(buffer: Buffer): FileContent {
  return { stream: Readable.from(buffer), sizeBytes: buffer.length };
}
