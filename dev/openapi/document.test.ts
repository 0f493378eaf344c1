import { readFileSync } from 'node:fs';
import { Validator } from '@seriousme/openapi-schema-validator';
import { describe, expect, test } from 'vitest';
import { DOCUMENT_URL } from './document';

const document = JSON.parse(readFileSync(DOCUMENT_URL, 'utf8'));
const { paths, components } = document;

const getJsonSchema = ({ content }) => content['application/json'].schema;

describe('docs/openapi.json', () => {
  test('is valid OpenAPI', async () => {
    expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
  });

  test('states the length limits of text', () => {
    const { properties } = getJsonSchema(paths['/forums'].post.requestBody);
    expect(properties.name).toEqual({ type: 'string', minLength: 3, maxLength: 80 });
  });

  test('states the formats of ids and times', () => {
    const { properties } = getJsonSchema(paths['/forums/{id}/posts'].post.requestBody);
    expect(properties.clientId.format).toBe('uuid');
    expect(properties.assignment.properties.dueAt.format).toBe('date-time');
  });

  test('describes an upload as a multipart body that requires only the file', () => {
    const { schema } = paths['/attachments'].post.requestBody.content['multipart/form-data'];
    expect(schema.properties).toHaveProperty('fileName');
    expect(schema.required).toEqual(['file']);
  });

  test('requires a bearer token except on public routes', () => {
    expect(document.security).toEqual([{ bearerToken: [] }]);
    expect(paths['/me'].get.security).toBeUndefined();
    expect(paths['/auth/signin'].post.security).toEqual([]);
  });

  test('gives a handler that returns nothing the status 204', () => {
    expect(Object.keys(paths['/auth/signout'].post.responses)).toEqual(['204', 'default']);
  });

  test('references the item type of a list', () => {
    const { properties } = getJsonSchema(paths['/forums/{id}/posts'].get.responses[200]);
    expect(properties.items.items).toEqual({ $ref: '#/components/schemas/Post' });
  });

  test('distinguishes nullable fields from optional ones', () => {
    const { properties, required } = components.schemas.Post;
    expect(properties.editedAt.anyOf).toContainEqual({ type: 'null' });
    expect(required).toContain('editedAt');
    expect(required).not.toContain('survey');
  });
});
