import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { requireSuccess, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** Builds a valid one-page PDF that shows `text`. */
function buildPdf(text: string) {
  const pageContent = `BT /F1 24 Tf 72 760 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

export interface SampleFile {
  fileName: string;
  mimeType: string;
  content: Buffer;
}

export const SAMPLE_PDF: SampleFile = {
  fileName: 'problem-set-4.pdf',
  mimeType: 'application/pdf',
  content: buildPdf('Problem set 4'),
};

/** Builds a JPEG as a phone camera saves it, with GPS tags. The left half of its pixels is blue. */
export async function createSamplePhoto({ width = 800, height = 600, orientation = 1 } = {}) {
  const content = await sharp({
    create: { width: width / 2, height, channels: 3, background: '#2060e0' },
  })
    .extend({ right: width / 2, background: '#e0a020' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { fileName: 'whiteboard.jpg', mimeType: 'image/jpeg', content };
}

type FileOverrides = Partial<Omit<SampleFile, 'content'> & { content: Buffer | string }>;

export function buildUploadForm(file: FileOverrides = {}, fields: Record<string, string> = {}) {
  const { fileName, mimeType, content } = { ...SAMPLE_PDF, ...file };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(content)], { type: mimeType }), fileName);
  return form;
}

/** Uploads `file`, by default the sample PDF, and returns the unclaimed attachment. */
export function uploadFile(user: ApiClient, file: FileOverrides = {}) {
  return requireSuccess(user.post('/attachments', buildUploadForm(file)));
}

/** Returns the name of every file in the server's files directory, including partial uploads. */
export async function listStoredFiles(server: TestServer) {
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}
