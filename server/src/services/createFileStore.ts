import type { Settings } from '../settings';
import { createDirectoryFileStore } from './directoryFileStore';
import type { FileStore } from './fileStore';
import { createS3FileStore } from './s3FileStore';
import { getStagingDirectory } from './stagedUploads';

/** Returns the S3 store if its settings are given, and otherwise the store in FILES_DIR. */
export function createFileStore(settings: Settings): FileStore {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) {
    return createDirectoryFileStore(settings.FILES_DIR);
  }
  return createS3FileStore({
    endpoint,
    bucket,
    credentials: { accessKeyId, secretAccessKey },
    region: settings.S3_REGION,
    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
    stagingDirectory: getStagingDirectory(settings.FILES_DIR),
  });
}
