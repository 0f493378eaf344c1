export interface Download {
  /** An absolute URL that needs no `Authorization` header, such as a signed link. */
  url: string;
  fileName: string;
  mimeType: string;
}

/** Hands remote files to the system. */
export interface Downloads {
  /**
   * Opens the absolute URL that `loadUrl` resolves to outside the app, and rejects if `loadUrl`
   * does. Call it synchronously from a press handler: popup blockers only allow a new tab then.
   */
  openUrl(loadUrl: () => Promise<string>): Promise<void>;
  /** Saves a file under `fileName`: where the user chooses on a phone, as a download in a browser. */
  saveDownload(download: Download): Promise<'saved' | 'cancelled'>;
}
