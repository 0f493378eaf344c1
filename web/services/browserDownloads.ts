import type { Downloads } from '../../src/services/downloads';

export const browserDownloads: Downloads = {
  async openUrl(loadUrl) {
    // Opened before the first await, while the click still counts as a user gesture.
    const tab = window.open('', '_blank');
    if (tab) tab.opener = null;
    try {
      // A blocker that refuses every popup leaves only the current tab.
      (tab ?? window).location.href = await loadUrl();
    } catch (error) {
      tab?.close();
      throw error;
    }
  },

  async saveDownload({ url, fileName }) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
    return 'saved';
  },
};
