import { decodeText, isGuessedEncoding, type DecodedText } from '../services/textEncoding';
import { isAddressList, parseAddressList } from './addressList';
import { chooseDelimiter, parseDelimitedText } from './delimitedText';
import { splitAtHeader } from './headers';
import { SheetError, type Sheet } from './sheet';
import { parseWorkbook } from './workbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const PDF_SIGNATURE = '%PDF';

/** Decides by content, because Blackboard names its tab-separated files .xls. */
export function getSheetFormat(content: Buffer): 'workbook' | 'text' {
  const signature = content.toString('latin1', 0, 4);
  if (signature === '') throw new SheetError('sheetEmpty');
  if (signature === COMPOUND_FILE_SIGNATURE) throw new SheetError('sheetLegacyFormat');
  if (signature === PDF_SIGNATURE) throw new SheetError('sheetUnreadable');
  return signature === ZIP_SIGNATURE ? 'workbook' : 'text';
}

export function decodeSheet(content: Buffer): DecodedText {
  const decodedText = decodeText(content);
  if (!decodedText) throw new SheetError('sheetUnreadable');
  return decodedText;
}

export function readSheetText(text: string): Sheet {
  const { delimiter, hasHeader } = chooseDelimiter(text);
  if (!hasHeader && isAddressList(text, delimiter)) return parseAddressList(text);
  return splitAtHeader(parseDelimitedText(text, delimiter));
}

export async function readSheetFile(content: Buffer): Promise<Sheet> {
  if (getSheetFormat(content) === 'workbook') return splitAtHeader(await parseWorkbook(content));
  const { text, encoding } = decodeSheet(content);
  const sheet = readSheetText(text);
  return isGuessedEncoding(encoding) ? { ...sheet, guessedEncoding: encoding } : sheet;
}
