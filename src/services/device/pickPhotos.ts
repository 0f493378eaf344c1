import { format } from 'date-fns/format';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PHOTO_FORMAT } from '../fileFormats';
import { importFiles, type SelectedFile } from '../importFiles';
import type { LocalFile } from '../localFiles';
import type { PickOptions, PickResult } from '../pickers';
import { copyToLocalFile, deviceLocalFiles } from './deviceLocalFiles';
import { deleteTemporaryFiles } from './fileSystem';

interface Encoding {
  format: SaveFormat;
  mimeType: string;
  extension: string;
}

const JPEG: Encoding = {
  format: SaveFormat.JPEG,
  mimeType: PHOTO_FORMAT.mimeType,
  extension: 'jpg',
};
const WEBP: Encoding = { format: SaveFormat.WEBP, mimeType: 'image/webp', extension: 'webp' };

const ALPHA_MIME_TYPE_PATTERN = /^image\/(png|gif|webp)$/;

export async function pickPhotos({ maxCount }: PickOptions): Promise<PickResult> {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    maxWidth: PHOTO_FORMAT.maxEdgePixels,
    maxHeight: PHOTO_FORMAT.maxEdgePixels,
  });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'permissionDenied' };
  if (!assets) throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`);
  const result = await importFiles(assets.map(describePhoto), maxCount, deviceLocalFiles);
  await deleteTemporaryFiles(assets.flatMap(({ uri }) => uri ?? []));
  return result;
}

/** Android's JPEG encoder turns transparent pixels black, which hides a diagram's black lines. */
function selectEncoding({ type = '' }: Asset): Encoding {
  return Platform.OS === 'android' && ALPHA_MIME_TYPE_PATTERN.test(type) ? WEBP : JPEG;
}

function describePhoto(asset: Asset, index: number): SelectedFile {
  const encoding = selectEncoding(asset);
  // The picker's own names are a UUID on iOS and a media id on Android.
  const fileName = `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}_${index + 1}.${encoding.extension}`;
  return { fileName, expectedBytes: null, createCopy: () => copyPhoto(asset, fileName, encoding) };
}

async function copyPhoto({ uri }: Asset, fileName: string, encoding: Encoding): Promise<LocalFile> {
  if (!uri) throw new Error('launchImageLibrary returned an asset without a uri');
  const encodedUri = await encodeImage(uri, encoding.format);
  try {
    return await copyToLocalFile(encodedUri, { fileName, mimeType: encoding.mimeType });
  } finally {
    await deleteTemporaryFiles([encodedUri]);
  }
}

/**
 * Writes upright pixels with no metadata. The picker alone is not enough: when it doesn't resize,
 * it returns the original bytes with their GPS tags (on iOS even HEIC, labelled as JPEG), and on
 * Android it keeps the rotation as an EXIF tag.
 */
async function encodeImage(sourceUri: string, saveFormat: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const output = await image.saveAsync({ format: saveFormat, compress: PHOTO_FORMAT.quality });
    return output.uri;
  } finally {
    image?.release();
    context.release();
  }
}
