import { promisify } from 'node:util';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_MEGABYTES } from '@quadside/rules/common/limits';
import { uploadFieldsSchema } from '@quadside/rules/files/schemas';
import { TRANSFER_IDLE_TIMEOUT_MS } from '@quadside/rules/files/timeouts';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Context, UserContext } from '../context';
import { InvalidInputError, RequestError } from '../errors';
import { parseInput } from '../parseInput';
import {
  createUploadDirectory,
  deleteUploadDirectory,
  type StagedUpload,
} from '../services/stagedUploads';

const MULTIPART_LIMITS = {
  fileSize: MAX_ATTACHMENT_BYTES,
  fields: 10,
  fieldSize: 4096,
  fieldNestingDepth: 0,
  parts: 11,
};

// Leaves room for the text fields and the part headers.
const MAX_REQUEST_BYTES = MAX_ATTACHMENT_BYTES + 256 * 1024;

interface Exchange {
  request: Request;
  response: Response;
}

function createTooLargeError(): RequestError {
  const values = { maxMegabytes: MAX_ATTACHMENT_MEGABYTES };
  return new RequestError(413, 'fileTooLarge', {
    values,
    fields: { file: { code: 'fileTooLarge', values } },
  });
}

function throwRequestError(error: Error): never {
  if ('syscall' in error) throw new RequestError(503, 'serviceUnavailable', { cause: error });
  if (!(error instanceof MulterError)) throw new RequestError(400, 'malformedRequest');
  if (error.code === 'LIMIT_FILE_SIZE') throw createTooLargeError();
  if (error.code === 'LIMIT_UNEXPECTED_FILE') {
    throw new InvalidInputError({ file: { code: 'fileRequired' } });
  }
  throw new InvalidInputError({ [error.field ?? 'request']: { code: 'invalidValue' } });
}

async function parseMultipart(
  request: Request,
  response: Response,
  directory: string,
): Promise<StagedUpload> {
  const parser = multer({ dest: directory, defParamCharset: 'utf8', limits: MULTIPART_LIMITS });
  request.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
  await promisify(parser.single('file'))(request, response).catch(throwRequestError);
  request.setTimeout(0);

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
  handleUpload: (upload: StagedUpload) => Promise<Result>,
): Promise<Result> {
  // Without keep-alive, an early response closes the socket and the client sees a broken pipe.
  // The parser then reports the same error once it has discarded the body.
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES && response.shouldKeepAlive) {
    throw createTooLargeError();
  }
  const directory = await createUploadDirectory(fileStore.stagingDirectory, now).catch(
    throwRequestError,
  );
  try {
    return await handleUpload(await parseMultipart(request, response, directory));
  } finally {
    await deleteUploadDirectory(directory);
    // A transfer can take minutes, by which the request's start time would skew the app's clock.
    response.setHeader('Date', clock.getCurrentTime().toUTCString());
  }
}

/** Streams the multipart field `file` to a temporary file that exists while `handleUpload` runs. */
export function receiveUpload<Result>(
  context: UserContext,
  exchange: Exchange,
  handleUpload: (upload: StagedUpload) => Promise<Result>,
): Promise<Result> {
  const { limiter, viewer } = context;
  return limiter.runUpload(viewer.id, () => stageUpload(context, exchange, handleUpload));
}
