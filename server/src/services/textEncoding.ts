import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const BYTE_ORDER_MARK = '\uFEFF';
const SWAPPED_BYTE_ORDER_MARK = '\uFFFE';

// jschardet reads a leading "BM" or "MZ" as a binary signature. Two bytes keep UTF-16 aligned.
const DETECTION_PADDING = Buffer.from('  ');

const CANDIDATE_ENCODINGS = [
  // Without utf-8-sig and utf-16, such files are reported by the names that iconv-lite needs.
  ...['ascii', 'utf-8', 'utf-16-le', 'utf-16-be'],
  // What Excel saves as "CSV". Baltic cp1257 is omitted, because Western names often match it.
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256'],
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs'],
];

export interface DecodedText {
  /** Without the byte order mark. */
  text: string;
  encoding: string;
  hasByteOrderMark: boolean;
}

/** Returns null if `content` cannot be decoded as text. */
export function decodeText(content: Buffer): DecodedText | null {
  const paddedContent = Buffer.concat([DETECTION_PADDING, content]);
  const { encoding } = chardet.detect(paddedContent, {
    maxBytes: paddedContent.length,
    includeEncodings: CANDIDATE_ENCODINGS,
  });
  if (!encoding || !iconv.encodingExists(encoding)) return null;
  const text = iconv.decode(content, encoding, { stripBOM: false });
  if (text.includes('\0') || text.startsWith(SWAPPED_BYTE_ORDER_MARK)) return null;
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  return { text: text.replace(/^\uFEFF+/, ''), encoding, hasByteOrderMark };
}

export function encodeText({ text, encoding, hasByteOrderMark }: DecodedText): Buffer {
  return Buffer.from(iconv.encode(text, encoding, { addBOM: hasByteOrderMark }));
}

/** Bytes do not identify a legacy encoding, so it is inferred from letter frequencies. */
export function isGuessedEncoding(encoding: string): boolean {
  return !/^(ascii|utf-)/i.test(encoding);
}
