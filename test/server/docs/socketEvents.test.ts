import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const EVENT_TYPES_DIRECTORY = 'rules/src/realtime';

function findEventNames(filePath: string) {
  return readFileSync(filePath, 'utf8').match(/(?<=['`])[a-z]+:[\w-]+(?=['`])/g) ?? [];
}

test('docs/api.md names exactly the declared socket events', () => {
  const declaredNames = readdirSync(EVENT_TYPES_DIRECTORY).flatMap((fileName) =>
    findEventNames(path.join(EVENT_TYPES_DIRECTORY, fileName)),
  );

  expect(declaredNames).toContain('message:send');
  expect(new Set(findEventNames('docs/api.md'))).toEqual(new Set(declaredNames));
});
