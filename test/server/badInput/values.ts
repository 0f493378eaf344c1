import fc from 'fast-check';

const NESTING_DEPTH = 8_000;

/** JSON that JSON.stringify cannot produce, by the placeholder that stands for it in a request. */
const JSON_BY_PLACEHOLDER: Record<string, string> = {
  '<deepArray>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<deepObject>': '{"a":'.repeat(NESTING_DEPTH) + '0' + '}'.repeat(NESTING_DEPTH),
  '<infinity>': '1e999',
};

export function serializeJson(value: unknown) {
  return JSON.stringify(value)?.replace(
    /"(<\w+>)"/g,
    (match, placeholder) => JSON_BY_PLACEHOLDER[placeholder] ?? match,
  );
}

export const UNDECLARED_KEYS = [
  '__proto__',
  'constructor',
  'toString',
  'length',
  '',
  'a\0b',
  '$ne',
  'id',
  'a[b]',
];

export const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 1e21, 1e308];

export const MALFORMED_VALUES: unknown[] = [
  ...[undefined, null, true, [], [[]], [null], ['a', 'b'], {}],
  ...['', ' ', 'a\0b', '\ud800', '%', '%E0%A4%A', 'x'.repeat(30_000)],
  ...['2027-02-30T00:00Z', '2027-13-01T00:00Z', '2027-01-01T00:00+99:99', '0000-01-01T00:00Z'],
  ...UNDECLARED_KEYS.map((key) => ({ [key]: 1 })),
  ...EXTREME_NUMBERS,
  ...Object.keys(JSON_BY_PLACEHOLDER),
];

export const EXTREME_TIMESTAMPS = [
  '1000-01-01T00:00Z',
  '1000-01-01T00:00+23:59',
  '1970-01-01T00:00:00.000Z',
  '2999-12-31T23:59:59.999999999Z',
  '2999-12-31T23:59-23:59',
];

/** Storable text with a meaning in SQL, LIKE, templates, headers or Unicode normalisation. */
export const SPECIAL_TEXTS = [
  ...["'", '"', '\\', '$1', '$$', '$name', ':name', '?', '%_', '{a,b}', 'NULL', '&|!:*()'],
  ...['{{count}}', '$t(a)', '<b>', 'a\r\nb', '\u202e', '\u0301', '\ufdfa', 'İ', '한', '😀'],
  ...['0', '1', '999999999', '2147483648'],
];

export const malformedValueArbitrary = fc.constantFrom(...MALFORMED_VALUES);

export const headerArbitrary = fc.constantFrom(
  ['accept-language', ';q=,*;q=x'],
  ['authorization', 'Bearer \u00ff%00'],
  ['content-encoding', 'gzip'],
  ['content-encoding', 'constructor'],
  ['content-type', 'application/json; charset=utf-16'],
  ['content-type', 'application/json; charset=utf-99'],
  ['content-type', 'multipart/form-data'],
  ['content-type', ';;'],
  ['range', 'bytes=99999999999999999999-'],
  ['range', 'bytes=5-1,-0,x'],
);

const UUID = '00000000-0000-4000-8000-000000000000';
const TIMESTAMP = '2027-01-01T00:00Z';
const SORT_VALUES = [null, -1, 0.5, 2 ** 31, 'a\0b', '2027-02-30T00:00Z', '1000-01-01T00:00Z'];

/** Correctly encoded cursors whose sort key the server never issued. */
export const FORGED_CURSORS = [
  ...SORT_VALUES.flatMap((value) => [[value], [value, UUID], [value, TIMESTAMP, UUID]]),
  [TIMESTAMP, 'not a uuid'],
  [0, 'a\0b', UUID],
  {},
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));
