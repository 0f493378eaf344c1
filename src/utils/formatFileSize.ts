import type { TFunction } from 'i18next';

const BYTES_PER_KILOBYTE = 1024;

/** Returns "12 bytes", "412 KB" or "1.2 MB", in the binary units of the attachment limit. */
export function formatFileSize(sizeBytes: number, t: TFunction): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) return t('fileSize.bytes', { count: sizeBytes });
  const kilobytes = Math.round(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return t('fileSize.kilobytes', { size: kilobytes });
  const megabytes = Math.round((sizeBytes / BYTES_PER_KILOBYTE ** 2) * 10) / 10;
  return t('fileSize.megabytes', { size: megabytes });
}
