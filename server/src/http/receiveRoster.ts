import { rosterColumnsSchema, rosterFieldsSchema } from '@quadside/rules/sheets/schemas';
import type { RosterPreview } from '@quadside/rules/sheets/types';
import type { Request } from 'express';
import type { UserContext } from '../context';
import { InvalidInputError } from '../errors';
import { parseInput, parseJsonField } from '../parseInput';
import type { RosterSource } from '../sheets/previewRoster';
import { getStagedUpload, receiveMultipart, SHEET_LIMITS, type Exchange } from './receiveUpload';

function getRosterSource(request: Request, text: string | undefined): RosterSource {
  if (request.file && !text) return { filePath: getStagedUpload(request).filePath };
  if (text && !request.file) return { text };
  const fieldName = text === undefined ? 'file' : 'text';
  throw new InvalidInputError({ [fieldName]: { code: 'sheetRequired' } });
}

/** Reads a roster from the multipart field `file` or `text`, and stores nothing. */
export async function receiveRoster(
  context: UserContext,
  exchange: Exchange,
): Promise<RosterPreview> {
  const { language, limiter, settings, sheetProcessor, viewer } = context;
  await limiter.rates.sheetsByUser.consume(viewer.id);
  return receiveMultipart(context, exchange, SHEET_LIMITS, () => {
    const { text, domain, columns } = parseInput(rosterFieldsSchema, { ...exchange.request.body });
    return sheetProcessor.runTask('previewRoster', {
      columnOverrides: parseJsonField('columns', rosterColumnsSchema, columns || '{}'),
      source: getRosterSource(exchange.request, text),
      language,
      domain,
      signUpDomains: settings.SIGN_UP_EMAIL_DOMAINS,
    });
  });
}
