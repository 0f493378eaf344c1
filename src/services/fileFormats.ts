export const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** 2,560 pixels along an A4 page is about 220 dpi, which keeps handwriting legible. */
export const PHOTO_FORMAT = { mimeType: 'image/jpeg', maxEdgePixels: 2560, quality: 0.8 } as const;
