import { expect, test } from 'vitest';
import {
  createIntegerSchema,
  createObjectSchema,
  createTextSchema,
  createTimestampSchema,
} from './schemas';
import { validateInput } from './validation';

const schema = createObjectSchema({
  title: createTextSchema(1, 3),
  score: createIntegerSchema(0, 10).optional(),
  dueAt: createTimestampSchema().nullable().optional(),
  location: createObjectSchema({ room: createTextSchema(1, 10) }).optional(),
});

test.each([
  [{}, 'title', 'required'],
  [{ title: '  ' }, 'title', 'required'],
  [{ title: 5 }, 'title', 'invalidValue'],
  [{ title: '😀😀😀😀' }, 'title', 'tooLong'],
  [{ title: 'a\0' }, 'title', 'invalidCharacters'],
  [{ title: '\ud83d' }, 'title', 'invalidCharacters'],
  [{ title: 'a', score: '7' }, 'score', 'integerOutOfRange'],
  [{ title: 'a', dueAt: '2027-02-30T10:00:00Z' }, 'dueAt', 'invalidTimestamp'],
  [{ title: 'a', dueAt: '2027-02-10T10:00:00' }, 'dueAt', 'invalidTimestamp'],
  [{ title: 'a', location: {} }, 'location.room', 'required'],
  [[], 'request', 'invalidValue'],
])('%j is rejected at %s with %s', (input, field, code) => {
  expect(validateInput(schema, input)).toMatchObject({ fieldErrors: { [field]: { code } } });
});

test('text is trimmed and counted in code points', () => {
  expect(validateInput(schema, { title: ' 😀😀😀 ' })).toEqual({
    isValid: true,
    value: { title: '😀😀😀' },
  });
});

test('a timestamp is normalised to UTC', () => {
  expect(validateInput(schema, { title: 'a', dueAt: '2027-03-29T18:00+02:00' })).toMatchObject({
    value: { dueAt: '2027-03-29T16:00:00.000Z' },
  });
});

test('undeclared keys are dropped, including those of Object.prototype', () => {
  const input = JSON.parse('{"title":"a","constructor":1,"__proto__":{"score":99},"extra":2}');
  expect(validateInput(schema, input)).toEqual({ isValid: true, value: { title: 'a' } });
});
