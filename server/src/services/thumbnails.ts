import { copyFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

export const THUMBNAIL_MIME_TYPE = 'image/webp';

const SOURCE_MIME_TYPE_PATTERN = /^image\/(jpeg|a?png|gif|webp|avif)$/;
const MAX_EDGE_PIXELS = 800;
// The largest avatar is 96 points wide, on a screen with 3 pixels per point.
const AVATAR_EDGE_PIXELS = 288;

// A baseline JPEG is shrunk while it is decoded. Other encodings need far more memory per pixel.
const MAX_BASELINE_JPEG_PIXELS = 65_000_000;
const MAX_OTHER_PIXELS = 15_000_000;

const limitConcurrency = pLimit(2);

// Each file is decoded once, so libvips's cache would only retain memory and file descriptors.
sharp.cache(false);

export interface Thumbnail {
  content: Buffer;
  /** The upright pixel dimensions of the source. */
  originalSize: { width: number; height: number };
}

export function getThumbnailKey(attachmentId: string): string {
  return `${attachmentId}.thumbnail`;
}

function getPixelLimit({ format, isProgressive }: Metadata): number {
  return format === 'jpeg' && !isProgressive ? MAX_BASELINE_JPEG_PIXELS : MAX_OTHER_PIXELS;
}

async function renderThumbnail(filePath: string): Promise<Thumbnail> {
  const metadata = await sharp(filePath).metadata();
  const content = await sharp(filePath, {
    limitInputPixels: getPixelLimit(metadata),
    failOn: 'error',
  })
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .timeout({ seconds: 10 })
    .toBuffer();
  return { content, originalSize: metadata.autoOrient };
}

/** Writes an upright copy, in the same size and format, of an image that has a thumbnail. */
export function copyWithoutMetadata(sourcePath: string, outputPath: string): Promise<void> {
  return limitConcurrency(async () => {
    const { format, exif, xmp, iptc, comments } = await sharp(sourcePath).metadata();
    // sharp does not report a JPEG's comment segments.
    const mayHaveMetadata = format === 'jpeg' || Boolean(exif ?? xmp ?? iptc ?? comments);
    if (!mayHaveMetadata) return copyFile(sourcePath, outputPath);
    await sharp(sourcePath, { failOn: 'error' })
      .autoOrient()
      .timeout({ seconds: 10 })
      .toFile(outputPath);
  });
}

/** Returns an upright thumbnail without metadata, or null unless the file is a decodable image. */
export async function createThumbnail(
  filePath: string,
  detectedMimeType: string,
): Promise<Thumbnail | null> {
  if (!SOURCE_MIME_TYPE_PATTERN.test(detectedMimeType)) return null;
  return limitConcurrency(renderThumbnail, filePath).catch(() => null);
}

/** Writes the centre of the thumbnail at `sourcePath`, at the size of an avatar. */
export async function cropToAvatar(sourcePath: string, outputPath: string): Promise<void> {
  await sharp(sourcePath)
    .resize(AVATAR_EDGE_PIXELS, AVATAR_EDGE_PIXELS, { fit: 'cover', withoutEnlargement: true })
    .toFile(outputPath);
}
