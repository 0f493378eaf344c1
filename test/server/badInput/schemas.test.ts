import { validateInput } from '@quadside/rules/common/validation';
import { expect, test } from 'vitest';
import { inputEndpoints, multipartEndpoints } from './endpoints';
import { applyMutation, listFields } from './mutations';
import { MALFORMED_VALUES, serializeJson } from './values';

const namedSchemas = [
  ...inputEndpoints.flatMap(({ name, schemas }) =>
    schemas.map(({ location, schema }) => ({ name: `${name} ${location}`, schema })),
  ),
  ...multipartEndpoints,
];
const distinctSchemas = [...new Map(namedSchemas.map((entry) => [entry.schema, entry])).values()];

test.each(distinctSchemas)('validating $name throws on no value in any field', ({ schema }) => {
  for (const { path } of listFields(schema.describe())) {
    for (const value of MALFORMED_VALUES) {
      const { input } = JSON.parse(serializeJson({ input: applyMutation({}, { path, value }) }));
      const description = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`;
      expect.soft(() => validateInput(schema, input), description).not.toThrow();
    }
  }
});

test.each(distinctSchemas)(
  '$name refuses NUL and lone surrogates in every string',
  ({ schema }) => {
    const stringFields = listFields(schema.describe()).filter(
      ({ description }) => description.type === 'string',
    );
    for (const { path } of stringFields) {
      for (const value of ['abcd\0efgh', 'abcd\ud800efgh']) {
        const { fieldErrors = {} } = validateInput(schema, applyMutation({}, { path, value }));
        expect(Object.keys(fieldErrors)).toContain(path.join('.').replaceAll('.0', '[0]'));
      }
    }
  },
);
