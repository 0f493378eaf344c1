import { promisify } from 'node:util';
import { MAX_ATTACHMENT_MEGABYTES } from '@quadside/rules/common/limits';
import { uploadFieldsSchema } from '@quadside/rules/files/schemas';
import { TRANSFER_IDLE_TIMEOUT_MS } from '@quadside/rules/files/timeouts';
import { MAX_SHEET_MEGABYTES } from '@quadside/rules/sheets/limits';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Context, UserContext } from '../context';
import { InvalidInputError, RequestError, throwServiceUnavailable } from '../errors';
import { parseInput } from '../parseInput';
import {
  createUploadDirectory,
  deleteUploadDirectory,
  type StagedUpload,
} from '../services/stagedUploads';

const MEGABYTE = 1024 * 1024;
// Room for the short text fields and the part headers.
const MULTIPART_OVERHEAD_BYTES = 256 * 1024;

interface UploadLimits {
  maxFileMegabytes: number;
  maxFieldBytes: number;
}

const ATTACHMENT_LIMITS: UploadLimits = {
  maxFileMegabytes: MAX_ATTACHMENT_MEGABYTES,
  maxFieldBytes: 4096,
};

export const SHEET_LIMITS: UploadLimits = {
  maxFileMegabytes: MAX_SHEET_MEGABYTES,
  maxFieldBytes: MEGABYTE,
};

export interface Exchange {
  request: Request;
  response: Response;
}

function createTooLargeError({ maxFileMegabytes }: UploadLimits): RequestError {
  const values = { maxMegabytes: maxFileMegabytes };
  return new RequestError(413, 'fileTooLarge', {
    values,
    fields: { file: { code: 'fileTooLarge', values } },
  });
}

function throwRequestError(error: Error, limits: UploadLimits): never {
  if ('syscall' in error) throwServiceUnavailable(error);
  if (!(error instanceof MulterError)) throw new RequestError(400, 'malformedRequest');
  if (error.code === 'LIMIT_FILE_SIZE') throw createTooLargeError(limits);
  if (error.code === 'LIMIT_UNEXPECTED_FILE') {
    throw new InvalidInputError({ file: { code: 'fileRequired' } });
  }
  const code = error.code === 'LIMIT_FIELD_VALUE' ? 'requestTooLarge' : 'invalidValue';
  throw new InvalidInputError({ [error.field ?? 'request']: { code } });
}

async function parseMultipart(
  { request, response }: Exchange,
  limits: UploadLimits,
  directory: string,
): Promise<void> {
  // multer would wait forever for the events of a request that has already been aborted.
  if (request.destroyed) throw new RequestError(400, 'malformedRequest');
  const parser = multer({
    dest: directory,
    defParamCharset: 'utf8',
    limits: {
      fileSize: limits.maxFileMegabytes * MEGABYTE,
      fieldSize: limits.maxFieldBytes,
      fields: 10,
      fieldNestingDepth: 0,
      parts: 11,
    },
  });
  request.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
  await promisify(parser.single('file'))(request, response).catch((error: Error) =>
    throwRequestError(error, limits),
  );
  request.setTimeout(0);
}

/** Returns the field `file` of a request that receiveMultipart has parsed. */
export function getStagedUpload(request: Request): StagedUpload {
  const { file } = request;
  if (!file) throw new InvalidInputError({ file: { code: 'fileRequired' } });
  // React Native percent-encodes the part's own name, so the fileName field takes precedence.
  const fields = parseInput(uploadFieldsSchema, { fileName: file.originalname, ...request.body });
  if (fields.sizeBytes !== undefined && Number(fields.sizeBytes) !== file.size) {
    throw new InvalidInputError({ file: { code: 'fileIncomplete' } });
  }
  return { ...fields, filePath: file.path, mimeType: file.mimetype, sizeBytes: file.size };
}

async function stageUpload<Result>(
  { clock, fileStore, now }: Context,
  { request, response }: Exchange,
  limits: UploadLimits,
  handleRequest: () => Promise<Result>,
): Promise<Result> {
  const maxRequestBytes = limits.maxFileMegabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES;
  // Without keep-alive, an early response closes the socket and the client sees a broken pipe.
  // The parser then reports the same error once it has discarded the body.
  if (Number(request.headers['content-length']) > maxRequestBytes && response.shouldKeepAlive) {
    throw createTooLargeError(limits);
  }
  const directory = await createUploadDirectory(fileStore.stagingDirectory, now).catch(
    (error: Error) => throwRequestError(error, limits),
  );
  try {
    await parseMultipart({ request, response }, limits, directory);
    return await handleRequest();
  } finally {
    await deleteUploadDirectory(directory);
    // A transfer can take minutes, by which the request's start time would skew the app's clock.
    response.setHeader('Date', clock.getCurrentTime().toUTCString());
  }
}

/** Parses a multipart body. Its `file` is a temporary file that exists while `handleRequest` runs. */
export function receiveMultipart<Result>(
  context: UserContext,
  exchange: Exchange,
  limits: UploadLimits,
  handleRequest: () => Promise<Result>,
): Promise<Result> {
  const { limiter, viewer } = context;
  return limiter.runUpload(viewer.id, () => stageUpload(context, exchange, limits, handleRequest));
}

/** Like receiveMultipart, for a request that must have a `file`. */
export function receiveUpload<Result>(
  context: UserContext,
  exchange: Exchange,
  handleUpload: (upload: StagedUpload) => Promise<Result>,
  limits = ATTACHMENT_LIMITS,
): Promise<Result> {
  return receiveMultipart(context, exchange, limits, () =>
    handleUpload(getStagedUpload(exchange.request)),
  );
}
