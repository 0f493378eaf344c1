import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { TestProject } from 'vitest/node';
import which from 'which';
import { findFreePort } from '../../dev/freePort';
import { loadEnvironment } from '../../server/src/settings';
import { createS3Bucket, S3_CREDENTIALS } from '../support/s3Bucket';
import { waitUntil } from '../support/waitUntil';

const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];
const START_TIMEOUT_MS = 90_000;

function findSeaweedFs() {
  const executablePath = loadEnvironment().WEED_PATH || which.sync('weed', { nothrow: true });
  if (!executablePath) throw new Error("SeaweedFS's weed command is not on PATH. Set WEED_PATH.");
  return path.resolve(executablePath);
}

/** Global setup: runs SeaweedFS on loopback, provides `s3Endpoint`, and returns its teardown. */
export default async function startS3Server(project: TestProject) {
  const executablePath = findSeaweedFs();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'quadside-s3-'));
  const s3Port = await findFreePort();
  const internalPorts = await Promise.all(INTERNAL_PORT_FLAGS.map(findFreePort));
  const flags = [
    // By default SeaweedFS listens on the machine's network address.
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    `-dir=${dataDirectory}`,
    // Each bucket takes several volumes, and each test file has its own bucket.
    '-volume.max=500',
    '-master.volumeSizeLimitMB=128',
    `-filer.localSocket=${dataDirectory}/filer.sock`,
    '-s3',
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    `-s3.localSocket=${dataDirectory}/s3.sock`,
    ...INTERNAL_PORT_FLAGS.map((flag, index) => `-${flag}=${internalPorts[index]}`),
  ];
  const child = spawn(executablePath, [`-logdir=${dataDirectory}`, 'server', ...flags], {
    cwd: dataDirectory,
    env: {
      AWS_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const pendingLog = text(child.stderr);
  // An interrupted run exits without calling the teardown.
  process.once('exit', () => child.kill('SIGKILL'));

  async function stopS3Server() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
    await rm(dataDirectory, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${s3Port}`;
  try {
    await once(child, 'spawn');
    await waitUntil(
      'SeaweedFS stores an object',
      async () => {
        if (child.exitCode !== null) throw new Error(`SeaweedFS exited:\n${await pendingLog}`);
        return createS3Bucket(endpoint).catch(() => null);
      },
      START_TIMEOUT_MS,
    );
  } catch (error) {
    await stopS3Server();
    throw error;
  }
  project.provide('s3Endpoint', endpoint);
  return stopS3Server;
}
