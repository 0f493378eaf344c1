import { Platform, Share } from 'react-native';
import { deviceSharing } from '../../../src/services/device/deviceSharing';

const LINK = { title: 'Join Algorithms', url: 'https://campus.example/app/join/K7QX4M' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { url: LINK.url }],
  ['android', { title: LINK.title, message: LINK.url }],
] as const)('the share sheet on %s receives the URL', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await deviceSharing.shareLink(LINK);

  expect(share).toHaveBeenCalledWith(expectedContent, { subject: LINK.title });
});
