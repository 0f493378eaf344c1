import { readFile } from 'node:fs/promises';
import { buildOpenApiDocument, DOCUMENT_URL } from './document';

const committedDocument: unknown = JSON.parse(await readFile(DOCUMENT_URL, 'utf8'));
if (JSON.stringify(committedDocument) !== JSON.stringify(buildOpenApiDocument())) {
  throw new Error('docs/openapi.json is out of date. Run `npm run docs:api`.');
}
