import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument, DOCUMENT_URL } from './document';

const options = { ...(await resolveConfig(DOCUMENT_URL)), parser: 'json' };
await writeFile(DOCUMENT_URL, await format(JSON.stringify(buildOpenApiDocument()), options));
