import { readFile } from 'node:fs/promises';
import { rosterColumnsSchema, rosterFieldsSchema } from '@quadside/rules/sheets/schemas';
import type { RosterPreview } from '@quadside/rules/sheets/types';
import type { Request } from 'express';
import type { UserContext } from '../context';
import { InvalidInputError } from '../errors';
import { parseInput, parseJsonField } from '../parseInput';
import { readSheetFile, readSheetText } from '../sheets/readSheet';
import { buildRosterPreview } from '../sheets/roster';
import { SheetError, type Sheet } from '../sheets/sheet';
import { getStagedUpload, receiveMultipart, SHEET_LIMITS, type Exchange } from './receiveUpload';

async function readRequestSheet(request: Request, text: string | undefined): Promise<Sheet> {
  if (request.file && !text)
    return readSheetFile(await readFile(getStagedUpload(request).filePath));
  if (text && !request.file) return readSheetText(text);
  throw new SheetError('sheetRequired');
}

/** Reads a roster from the multipart field `file` or `text`, and stores nothing. */
export async function receiveRoster(
  context: UserContext,
  exchange: Exchange,
): Promise<RosterPreview> {
  const { language, limiter, settings, viewer } = context;
  await limiter.rates.sheetsByUser.consume(viewer.id);
  return receiveMultipart(context, exchange, SHEET_LIMITS, async () => {
    const { text, domain, columns } = parseInput(rosterFieldsSchema, { ...exchange.request.body });
    const columnOverrides = parseJsonField('columns', rosterColumnsSchema, columns || '{}');
    try {
      const sheet = await readRequestSheet(exchange.request, text);
      return buildRosterPreview(sheet, {
        language,
        domain,
        columnOverrides,
        signUpDomains: settings.SIGN_UP_EMAIL_DOMAINS,
      });
    } catch (error) {
      if (!(error instanceof SheetError) || text === undefined) throw error;
      throw new InvalidInputError({ text: { code: error.code, values: error.options.values } });
    }
  });
}
