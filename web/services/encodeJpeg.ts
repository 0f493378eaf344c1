import { PHOTO_FORMAT } from '../../src/services/fileFormats';

/** Decoding applies the EXIF orientation, and encoding from a canvas drops all metadata. */
export async function encodeJpeg(photo: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, PHOTO_FORMAT.maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel, so transparent pixels would otherwise become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  return canvas.convertToBlob({ type: PHOTO_FORMAT.mimeType, quality: PHOTO_FORMAT.quality });
}
