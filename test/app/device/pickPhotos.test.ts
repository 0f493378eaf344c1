import { cacheDirectory, imagePickerModule, listFiles, writeCacheFile } from './nativeModules';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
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
  ['android', 'image/png', 'image/webp'],
  ['android', 'image/jpeg', 'image/jpeg'],
  ['ios', 'image/png', 'image/jpeg'],
] as const)('on %s, encodes %s as %s', async (platformName, type, mimeType) => {
  const platform = jest.replaceProperty(Platform, 'OS', platformName);
  const { files } = await pickWithResponse({ assets: [{ ...createAsset('a'), type }] });
  platform.restore();
  const copyPath = fileURLToPath(await deviceLocalFiles.getPreviewUri(files[0]));
  expect(files).toMatchObject([{ mimeType }]);
  expect(fs.readFileSync(copyPath, 'utf8')).toBe(mimeType.replace('image/', 'encoded as '));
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
