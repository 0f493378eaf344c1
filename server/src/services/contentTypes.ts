import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { getFileExtension, isDeclaredExecutable } from '@quadside/rules/files/executables';
import { fileTypeFromFile, type FileTypeResult } from 'file-type';
import type { StagedUpload } from './stagedUploads';

const HEADER_BYTES = 4096;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const INLINE_MIME_TYPE_PATTERN =
  /^(image\/(jpeg|a?png|gif|webp|avif|heic|bmp)$|audio\/|video\/|application\/pdf$)/;

// file-type's format names. Its "dmg" is omitted because that signature matches any zlib stream.
const EXECUTABLE_FORMATS = ['exe', 'elf', 'macho', 'msi', 'lnk', 'deb', 'rpm'];
const ZIP_BASED_EXECUTABLE_FORMATS = ['jar', 'apk'];

const MSI_CLASS_ID = Buffer.from('84100c0000000000c000000000000046', 'hex');

interface Classification {
  mimeType: string;
  isInline: boolean;
  isExecutable: boolean;
}

function readBytes(filePath: string, start: number, length: number): Promise<Buffer> {
  return buffer(createReadStream(filePath, { start, end: start + length - 1 }));
}

function isText(header: Buffer): boolean {
  const hasUtf16ByteOrderMark = ['fffe', 'feff'].includes(header.toString('hex', 0, 2));
  const horizontalTab = 0x09;
  return hasUtf16ByteOrderMark || header.every((byte) => byte >= horizontalTab);
}

/** Installers and old Office documents are both compound files, and differ in the root class id. */
async function isWindowsInstaller(filePath: string, header: Buffer): Promise<boolean> {
  if (header.length < 512) return false;
  const sectorBytes = header.readUInt16LE(30) === 12 ? 4096 : 512;
  const rootEntryOffset = (header.readUInt32LE(48) + 1) * sectorBytes;
  return MSI_CLASS_ID.equals(await readBytes(filePath, rootEntryOffset + 80, MSI_CLASS_ID.length));
}

async function detectFormat(filePath: string): Promise<FileTypeResult | undefined> {
  const header = await readBytes(filePath, 0, HEADER_BYTES);
  // Signatures are as short as "MZ" or "BM", which ordinary text can start with.
  if (isText(header) && header.toString('latin1', 0, 5) !== '%PDF-') return undefined;

  // file-type throws on some corrupt containers, which are still valid attachments.
  const format = await fileTypeFromFile(filePath).catch(() => undefined);
  const isInstaller = format?.ext === 'cfb' && (await isWindowsInstaller(filePath, header));
  return isInstaller ? { ext: 'msi', mime: 'application/x-msi' } : format;
}

function isExecutableFormat({ ext }: FileTypeResult, fileName: string): boolean {
  // A zipped Java or Android project matches these formats through its manifest or build output.
  if (ZIP_BASED_EXECUTABLE_FORMATS.includes(ext)) return getFileExtension(fileName) !== 'zip';
  return EXECUTABLE_FORMATS.includes(ext);
}

/** Only the content can make a file inline; content, name or declared type can make it executable. */
export async function classifyUpload(upload: StagedUpload): Promise<Classification> {
  const format = await detectFormat(upload.filePath);
  if (!format) {
    return {
      mimeType: upload.mimeType,
      isInline: false,
      isExecutable: isDeclaredExecutable(upload),
    };
  }
  const isInline = INLINE_MIME_TYPE_PATTERN.test(format.mime);
  return {
    mimeType: isInline || upload.mimeType === UNKNOWN_MIME_TYPE ? format.mime : upload.mimeType,
    isInline,
    isExecutable: isDeclaredExecutable(upload) || isExecutableFormat(format, upload.fileName),
  };
}
