export interface Attachment {
  id: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Lower-case hexadecimal. */
  sha256: string;
  /** Upright pixel dimensions. Null unless the file is a picture that has a thumbnail. */
  image: { width: number; height: number } | null;
}

/** Signed paths from the server's root, which need no bearer token until `expiresAt`. */
export interface SignedLink {
  /** Shows the file in the browser if its type is safe to show, and downloads it otherwise. */
  url: string;
  downloadUrl: string;
  expiresAt: string;
}

/** A signed path to a generated file, which needs no bearer token until `expiresAt`. */
export interface DownloadLink {
  url: string;
  fileName: string;
  mimeType: string;
  expiresAt: string;
}

/** The `details` of an `attachmentUnavailable` error. */
export interface UnavailableAttachments {
  attachmentIds: string[];
}
