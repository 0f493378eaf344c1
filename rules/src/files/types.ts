export interface Attachment {
  id: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Upright pixel dimensions. Null unless the file is a picture that has a thumbnail. */
  image: { width: number; height: number } | null;
}
