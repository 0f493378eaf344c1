import type { LocalFile } from './localFiles';

/** A selected file that was not copied into the app's storage. */
export interface RejectedFile {
  fileName: string;
  /**
   * `tooLarge`: over `MAX_ATTACHMENT_BYTES`. `tooMany`: beyond `maxCount`.
   * `unreadable`: the copy failed or was incomplete, or a photo could not be decoded.
   */
  reason: 'tooLarge' | 'tooMany' | 'unreadable';
}

export type PickResult =
  | { status: 'picked'; files: LocalFile[]; rejectedFiles: RejectedFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PickOptions {
  /** The maximum number of files to accept; at least 1. */
  maxCount: number;
}

/**
 * The system's pickers. Call them synchronously from a press handler, as browsers require. The
 * caller owns the returned files and deletes them through `LocalFiles`. Both methods reject if the
 * picker itself fails.
 */
export interface Pickers {
  /** Picks files of any type and copies them byte for byte. */
  pickFiles(options: PickOptions): Promise<PickResult>;
  /**
   * Picks photos and re-encodes them as upright JPEGs without metadata. On Android, an image with
   * transparent pixels becomes a WebP instead.
   */
  pickPhotos(options: PickOptions): Promise<PickResult>;
}
