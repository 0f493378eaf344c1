import { format } from 'date-fns/format';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PHOTO_FORMAT } from '../fileFormats';
import { importFiles, type SelectedFile } from '../importFiles';
import type { LocalFile } from '../localFiles';
import type { PickOptions, PickResult } from '../pickers';
import { copyToLocalFile, deviceLocalFiles } from './deviceLocalFiles';
import { convertUriToPath, deletePath } from './fileSystem';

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
  return importFiles(assets.map(describePhoto), maxCount, deviceLocalFiles);
}

function describePhoto(asset: Asset, index: number): SelectedFile {
  // The picker's own names are a UUID on iOS and a media id on Android.
  const fileName = `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}_${index + 1}.jpg`;
  return { fileName, expectedBytes: null, createCopy: () => copyPhoto(asset, fileName) };
}

async function copyPhoto({ uri }: Asset, fileName: string): Promise<LocalFile> {
  if (!uri) throw new Error('launchImageLibrary returned an asset without a uri');
  const jpegUri = await encodeJpeg(uri).finally(() => deletePath(convertUriToPath(uri)));
  try {
    return await copyToLocalFile(jpegUri, { fileName, mimeType: PHOTO_FORMAT.mimeType });
  } finally {
    await deletePath(convertUriToPath(jpegUri));
  }
}

/**
 * Writes upright pixels with no metadata. The picker alone is not enough: when it doesn't resize,
 * it returns the original bytes with their GPS tags (on iOS even HEIC, labelled as JPEG), and on
 * Android it keeps the rotation as an EXIF tag.
 */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_FORMAT.quality });
    return jpeg.uri;
  } finally {
    image?.release();
    context.release();
  }
}
