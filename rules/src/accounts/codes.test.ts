import { expect, test } from 'vitest';
import { isCompleteCode, normalizeCode } from './codes';

test.each([
  '012345',
  ' 012 345\n',
  '012-345',
  '012\u00a0345',
  '\u202a012345\u202c',
  '０１２３４５',
])('%j is normalised to its digits', (text) => {
  expect(normalizeCode(text)).toBe('012345');
});

test.each(['', '01234', '0123456', 'O12345'])('%j is not a complete code', (text) => {
  expect(isCompleteCode(text)).toBe(false);
});
