/** A JSON-serialisable handle to a file in the app's own storage. It survives a restart. */
export interface LocalFile {
  /** A UUID. */
  id: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** The app's own copies of picked files. `Pickers` creates them. */
export interface LocalFiles {
  /** Appends the file as a multipart part. Rejects if the copy no longer exists. */
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Returns a URI that `Images.Image` can show. Rejects if the copy no longer exists. */
  getPreviewUri(file: LocalFile): Promise<string>;
  /** Returns lower-case hexadecimal. Rejects if the copy no longer exists. */
  computeSha256(file: LocalFile): Promise<string>;
  /** Does nothing if the copy no longer exists. */
  deleteFile(file: LocalFile): Promise<void>;
  deleteFilesExcept(retainedFileIds: string[]): Promise<void>;
}
