import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { S3, S3ClientConfig } from '@aws-sdk/client-s3';
import { SECOND_MS } from '@quadside/rules/common/durations';
import type { FileStore } from './fileStore';

// Below the app's own transfer timeout, so that an upload to a silent store ends in a 503.
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface S3FileStoreOptions {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
  forcePathStyle: boolean;
  stagingDirectory: string;
  timeoutMs?: number;
}

async function createClient(
  { endpoint, region, credentials, forcePathStyle }: S3FileStoreOptions,
  requestHandler: S3ClientConfig['requestHandler'],
): Promise<S3> {
  // Imported on demand, so that a server that stores files in a directory never loads the SDK.
  const sdk = await import('@aws-sdk/client-s3');
  return new sdk.S3({
    // With these four given, the SDK never queries an instance metadata service.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    forcePathStyle,
    // Many S3-compatible stores reject the checksum trailers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler,
  });
}

export function createS3FileStore(options: S3FileStoreOptions): FileStore {
  const { bucket, stagingDirectory, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const pendingClient = createClient(options, {
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  // A download holds its socket for as long as its reader pauses. So only the wait for the
  // response headers is timed, and slow readers cannot exhaust a socket pool.
  const pendingDownloadClient = createClient(options, {
    requestTimeout: timeoutMs,
    throwOnRequestTimeout: true,
    socketTimeout: 0,
    httpAgent: { maxSockets: Infinity },
    httpsAgent: { maxSockets: Infinity },
  });

  return {
    stagingDirectory,
    async writeFile(key, stagedPath) {
      const client = await pendingClient;
      const file = await open(stagedPath);
      try {
        const { size } = await file.stat();
        await client.putObject({
          Bucket: bucket,
          Key: key,
          Body: file.createReadStream(),
          ContentLength: size,
        });
      } finally {
        await file.close();
      }
    },
    async readFile(key, range) {
      const client = await pendingDownloadClient;
      const response = await client.getObject({
        Bucket: bucket,
        Key: key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      return response.Body as Readable;
    },
    async deleteFile(key) {
      const client = await pendingClient;
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
    async *listFiles() {
      const { paginateListObjectsV2 } = await import('@aws-sdk/client-s3');
      const client = await pendingClient;
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket })) {
        for (const { Key: key, Size: sizeBytes = 0 } of page.Contents ?? []) {
          if (key) yield { key, sizeBytes };
        }
      }
    },
  };
}
