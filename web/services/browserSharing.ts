import type { Sharing } from '../../src/services/sharing';

export const browserSharing: Sharing = {
  async shareLink(link) {
    if (navigator.share === undefined) {
      await navigator.clipboard.writeText(link.url);
      return 'copied';
    }
    await navigator.share(link).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'sheetOpened';
  },
};
