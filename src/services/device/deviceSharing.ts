import { Platform, Share } from 'react-native';
import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    const content = Platform.OS === 'ios' ? { url } : { title, message: url };
    await Share.share(content, { subject: title });
    return 'sheetOpened';
  },
};
