import { randomUUID } from 'node:crypto';

export const S3_CREDENTIALS = {
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
};

/** Creates an empty bucket on the test run's S3 server, and returns the settings that select it. */
export async function createS3Bucket(endpoint: string) {
  const { S3 } = await import('@aws-sdk/client-s3');
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    credentials: { ...S3_CREDENTIALS },
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  const bucket = `quadside-${randomUUID()}`;
  const probeObject = { Bucket: bucket, Key: 'probe' };
  try {
    await client.createBucket({ Bucket: bucket });
    // SeaweedFS accepts a bucket before it has a volume to store that bucket's objects in.
    await client.putObject({ ...probeObject, Body: Buffer.alloc(64 * 1024) });
    await client.deleteObject(probeObject);
  } finally {
    client.destroy();
  }
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
  };
}
