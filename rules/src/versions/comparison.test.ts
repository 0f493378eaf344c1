import { expect, test } from 'vitest';
import { isOlderVersion } from './comparison';

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.0', false],
  ['1.2.3', '1.2.3', false],
  ['1.2.3', '1.2.4', true],
  ['2.0.0', '1.9.9', false],
  ['1.2.3-beta.1', '1.2.3', false],
])('%s is older than %s: %s', (version, otherVersion, expected) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expected);
});
