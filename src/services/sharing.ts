export interface SharedLink {
  title: string;
  url: string;
}

export interface Sharing {
  /**
   * Opens the system's share sheet or, where there is none, copies the URL to the clipboard.
   * Dismissing the sheet is not a failure.
   */
  shareLink(link: SharedLink): Promise<'sheetOpened' | 'copied'>;
}
