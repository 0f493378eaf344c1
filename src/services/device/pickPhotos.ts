import { format } from 'date-fns/format';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PHOTO_FORMAT } from '../fileFormats';
import { importFiles, type SelectedFile } from '../importFiles';
import type { LocalFile } from '../localFiles';
import type { PickOptions, PickResult } from '../pickers';
import { copyToLocalFile, deviceLocalFiles } from './deviceLocalFiles';
import { encodePhoto } from './encodePhoto';
import { deleteTemporaryFiles } from './fileSystem';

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

function describePhoto(asset: Asset, index: number): SelectedFile {
  // The picker's own names are a UUID on iOS and a media id on Android.
  const baseName = `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}_${index + 1}`;
  return { fileName: baseName, expectedBytes: null, createCopy: () => copyPhoto(asset, baseName) };
}

async function copyPhoto(
  { uri: sourceUri, type = '' }: Asset,
  baseName: string,
): Promise<LocalFile> {
  if (!sourceUri) throw new Error('launchImageLibrary returned an asset without a uri');
  const { uri, mimeType, extension } = await encodePhoto(sourceUri, type);
  try {
    return await copyToLocalFile(uri, { fileName: `${baseName}.${extension}`, mimeType });
  } finally {
    await deleteTemporaryFiles([uri]);
  }
}
