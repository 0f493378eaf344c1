import { cacheDirectory, imagePickerModule, listFiles, writeCacheFile } from './nativeModules';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { deviceLocalFiles } from '../../../src/services/device/deviceLocalFiles';
import { pickPhotos } from '../../../src/services/device/pickPhotos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

const image = {
  saveAsync: async ({ format }) => ({ uri: writeCacheFile('output', `encoded as ${format}`) }),
  release: jest.fn(),
};
const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(context);
});

function createAsset(fileName: string) {
  return { uri: writeCacheFile(fileName, 'original with GPS tags'), fileName };
}

function pickWithResponse(response) {
  imagePickerModule.launchImageLibrary.mockImplementationOnce((_options, callback) =>
    callback(response),
  );
  return pickPhotos({ maxCount: 3 });
}

test('asks for downscaled photos without the option that needs library permission', async () => {
  await pickWithResponse({ didCancel: true });
  expect(imagePickerModule.launchImageLibrary.mock.calls[0][0]).toMatchObject({
    selectionLimit: 3,
    maxWidth: 2560,
    maxHeight: 2560,
    includeExtra: false,
  });
});

test('stores the re-encoded JPEG instead of the original bytes', async () => {
  const { files } = await pickWithResponse({ assets: [createAsset('a.heic')] });
  const copyPath = fileURLToPath(await deviceLocalFiles.getPreviewUri(files[0]));
  expect(fs.readFileSync(copyPath, 'utf8')).toBe('encoded as jpeg');
});

test('names the photos as JPEGs in selection order', async () => {
  const assets = [createAsset('a.heic'), createAsset('b.png')];
  expect((await pickWithResponse({ assets })).files).toMatchObject([
    { fileName: expect.stringMatching(/^IMG_\d{8}_\d{6}_1\.jpg$/), mimeType: 'image/jpeg' },
    { fileName: expect.stringMatching(/^IMG_\d{8}_\d{6}_2\.jpg$/), mimeType: 'image/jpeg' },
  ]);
});

test.each([
  ['android', 0.5, 'image/webp'],
  ['android', 1, 'image/jpeg'],
  ['ios', 0.5, 'image/jpeg'],
] as const)('on %s, encodes a PNG of opacity %d as %s', async (platformName, alpha, mimeType) => {
  const background = { r: 0, g: 0, b: 0, alpha };
  // sharp encodes with libwebp, as Android does. The profile gives an opaque file a VP8X chunk too.
  const pixels = sharp({ create: { width: 8, height: 8, channels: 4, background } }).withIccProfile(
    'srgb',
  );
  context.renderAsync.mockResolvedValueOnce({
    ...image,
    saveAsync: async ({ format }) => ({
      uri: writeCacheFile(format, await pixels.toFormat(format).toBuffer()),
    }),
  });
  const platform = jest.replaceProperty(Platform, 'OS', platformName);

  const { files } = await pickWithResponse({
    assets: [{ ...createAsset('a'), type: 'image/png' }],
  });
  platform.restore();

  const copyPath = fileURLToPath(await deviceLocalFiles.getPreviewUri(files[0]));
  expect(files).toMatchObject([{ mimeType }]);
  expect(`image/${(await sharp(copyPath).metadata()).format}`).toBe(mimeType);
  expect(listFiles(cacheDirectory)).toEqual([]);
});

test('deletes the temporary copy of a photo beyond maxCount', async () => {
  const result = await pickWithResponse({ assets: ['a', 'b', 'c', 'd'].map(createAsset) });
  expect(result.rejectedFiles).toMatchObject([{ reason: 'tooMany' }]);
  expect(listFiles(cacheDirectory)).toEqual([]);
});

test('releases the temporary files and bitmaps', async () => {
  await pickWithResponse({ assets: [createAsset('a.jpg')] });
  expect(listFiles(cacheDirectory)).toEqual([]);
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('rejects a photo that cannot be decoded and keeps the others', async () => {
  context.renderAsync.mockRejectedValueOnce(new Error('Loading bitmap failed'));
  const result = await pickWithResponse({ assets: [createAsset('a.jpg'), createAsset('b.jpg')] });
  expect(result.rejectedFiles).toMatchObject([{ reason: 'unreadable' }]);
  expect(result.files).toHaveLength(1);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
])('reports %j as %s', async (response, status) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

test('rejects on any other picker error', async () => {
  const response = { errorCode: 'others', errorMessage: 'Activity error' };
  await expect(pickWithResponse(response)).rejects.toThrow('Activity error');
});
