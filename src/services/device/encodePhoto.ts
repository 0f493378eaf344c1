import { read } from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { PHOTO_FORMAT } from '../fileFormats';
import { convertUriToPath, deleteTemporaryFiles } from './fileSystem';

const JPEG_TYPE = { mimeType: PHOTO_FORMAT.mimeType, extension: 'jpg' };
const WEBP_TYPE = { mimeType: 'image/webp', extension: 'webp' };
const ALPHA_MIME_TYPE_PATTERN = /^image\/(png|gif|webp)$/;

// The first chunk of a WebP file: a 4-byte name, a 4-byte size and, in a VP8X chunk, the flags.
const WEBP_CHUNK_OFFSET = 12;
const WEBP_FLAGS_INDEX = 8;
const WEBP_ALPHA_FLAG = 0x10;

interface EncodedPhoto {
  /** A temporary file, which the caller deletes. */
  uri: string;
  mimeType: string;
  extension: string;
}

/** The lossy WebP encoder sets the alpha flag only if some pixel is not opaque. */
async function hasTransparentPixels(webpUri: string): Promise<boolean> {
  const path = convertUriToPath(webpUri);
  const chunk = await read(path, WEBP_FLAGS_INDEX + 1, WEBP_CHUNK_OFFSET, 'ascii');
  return chunk.startsWith('VP8X') && (chunk.charCodeAt(WEBP_FLAGS_INDEX) & WEBP_ALPHA_FLAG) !== 0;
}

async function saveImage(image: ImageRef, format: SaveFormat): Promise<string> {
  return (await image.saveAsync({ format, compress: PHOTO_FORMAT.quality })).uri;
}

/**
 * Android's JPEG encoder turns transparent pixels black, which hides a diagram's black lines, and
 * the library can neither draw a background nor read pixels. Such an image stays a WebP.
 */
async function encodeImage(image: ImageRef, sourceMimeType: string): Promise<EncodedPhoto> {
  if (Platform.OS === 'android' && ALPHA_MIME_TYPE_PATTERN.test(sourceMimeType)) {
    const webpUri = await saveImage(image, SaveFormat.WEBP);
    if (await hasTransparentPixels(webpUri)) return { uri: webpUri, ...WEBP_TYPE };
    await deleteTemporaryFiles([webpUri]);
  }
  return { uri: await saveImage(image, SaveFormat.JPEG), ...JPEG_TYPE };
}

/**
 * Writes upright pixels with no metadata. The picker alone is not enough: when it doesn't resize,
 * it returns the original bytes with their GPS tags (on iOS even HEIC, labelled as JPEG), and on
 * Android it keeps the rotation as an EXIF tag.
 */
export async function encodePhoto(
  sourceUri: string,
  sourceMimeType: string,
): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await encodeImage(image, sourceMimeType);
  } finally {
    image?.release();
    context.release();
  }
}
