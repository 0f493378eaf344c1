import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const BYTE_ORDER_MARK = '\uFEFF';

const EXCLUDED_ENCODINGS = [
  // Such files are then reported as UTF-8, UTF-16LE or UTF-16BE, the names that iconv-lite needs.
  'utf-8-sig',
  'utf-16',
  // Spanish names in Windows-1252 score higher as this encoding, where ñ reads as ń.
  'cp1250',
];

export interface DecodedText {
  /** Without the byte order mark. */
  text: string;
  encoding: string;
  hasByteOrderMark: boolean;
}

/** Returns null if `content` is not text. */
export function decodeText(content: Buffer): DecodedText | null {
  const { encoding } = chardet.detect(content, {
    maxBytes: content.length,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    excludeEncodings: EXCLUDED_ENCODINGS,
  });
  if (!encoding || !iconv.encodingExists(encoding)) return null;
  const text = iconv.decode(content, encoding, { stripBOM: false });
  if (text.includes('\0')) return null;
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  return { text: text.replace(/^\uFEFF+/, ''), encoding, hasByteOrderMark };
}

export function encodeText({ text, encoding, hasByteOrderMark }: DecodedText): Buffer {
  return Buffer.from(iconv.encode(text, encoding, { addBOM: hasByteOrderMark }));
}
